import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import type { Scan } from '@/domain/codes';
import { useCompany } from '@/hooks/data/useRecords';
import { useSampleLabels } from '@/hooks/useSampleLabels';

function SampleLabelSheet({ onScan, onClose }: { onScan(scan: Scan): void; onClose(): void }) {
  const { t } = useTranslation();
  const options = useSampleLabels().map(({ url, label, detail }) => ({ id: url, label, detail }));
  return (
    <PickerSheet
      title={t('demo.sampleLabels')}
      options={options}
      onSelect={(text) => onScan({ text, format: 'qr' })}
      onClose={onClose}
    />
  );
}

/** Lets a demo visitor, who has no printed labels, pick one as if it were scanned. Renders nothing otherwise. */
export function SampleLabelButton({ onScan }: { onScan(scan: Scan): void }) {
  const { t } = useTranslation();
  const { isDemo } = useCompany();
  const [isOpen, setIsOpen] = useState(false);
  if (!isDemo) return null;
  return (
    <>
      <Button variant="accent" isCompact label={t('demo.samples')} onPress={() => setIsOpen(true)} />
      {isOpen && <SampleLabelSheet onScan={onScan} onClose={() => setIsOpen(false)} />}
    </>
  );
}
