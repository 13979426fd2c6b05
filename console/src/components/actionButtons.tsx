import { Button } from '@mantine/core';
import { FileUp, Plus, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';
import type { LabelType } from '@/domain/codes/labelCodes';

export function AddButton({ label, onClick }: { label: string; onClick(): void }) {
  return (
    <Button leftSection={<Plus size={16} />} onClick={onClick}>
      {label}
    </Button>
  );
}

export function ImportButton({ type }: { type: ImportRecordType }) {
  const { t } = useTranslation();
  return (
    <Button component={Link} to={`/import?type=${type}`} variant="default" leftSection={<FileUp size={16} />}>
      {t('console.common.importSpreadsheet')}
    </Button>
  );
}

/** Opens the Labels page for the records with `ids`, or for all of the type. */
export function PrintLabelsButton({ type, ids }: { type: LabelType; ids?: string[] }) {
  const { t } = useTranslation();
  return (
    <Button component={Link} to={`/labels?type=${type}`} state={ids} leftSection={<QrCode size={16} />}>
      {t(type === 'user' ? 'console.labels.printBadges' : 'console.labels.print')}
    </Button>
  );
}
