import { Button } from '@mantine/core';
import { FileUp, Plus, QrCode } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import type { ImportRecordType } from '@/console/src/import/columns/columnNames';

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

const PRINT_TEXT_KEYS = {
  tool: 'console.labels.print',
  bin: 'console.labels.print',
  kit: 'console.labels.print',
  pool: 'console.labels.printShelfLabels',
  user: 'console.labels.printBadges',
} as const;

/** Opens the Labels page for the records with `ids`, or for all of the type. */
export function PrintLabelsButton({ type, ids }: { type: keyof typeof PRINT_TEXT_KEYS; ids?: string[] }) {
  const { t } = useTranslation();
  return (
    <Button
      component={Link}
      to={`/labels?type=${type}`}
      state={ids}
      variant="default"
      leftSection={<QrCode size={16} />}
    >
      {t(PRINT_TEXT_KEYS[type])}
    </Button>
  );
}
