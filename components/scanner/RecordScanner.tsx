import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { PickerSheet } from '@/components/sheets/PickerSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { resolveCode, type CodeMatch, type Scan } from '@/domain/codes';
import { getToolLocationName } from '@/domain/custody/destinations';
import { useRecordView } from '@/hooks/data/useRecords';
import { useToaster } from '@/hooks/data/useToaster';
import { getCodeIndex } from '@/sync/view/codeIndexCache';

import { Scanner, type ScannerProps } from './Scanner';

export type ScanOutcome = 'added' | 'duplicate' | 'refused';

export interface RecordScannerProps extends Omit<ScannerProps, 'onScan'> {
  /** Returns what the screen did with the record, which selects the sound and vibration. */
  onMatch(match: CodeMatch): ScanOutcome;
}

/** A scanner that resolves each code from local data, and handles unknown and ambiguous ones itself. */
export function RecordScanner({ onMatch, isPaused, ...scannerProps }: RecordScannerProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const pushToast = useToaster();
  const [unresolved, setUnresolved] = useState<{ scan: Scan; matches: CodeMatch[] } | null>(null);

  function handleScan(scan: Scan): void {
    const matches = resolveCode(getCodeIndex(view), scan);
    if (matches[0] && matches.length === 1) onMatch(matches[0]);
    else setUnresolved({ scan, matches });
  }

  async function copyCode(text: string): Promise<void> {
    await setStringAsync(text);
    pushToast({ tone: 'success', text: t('scan.codeCopied') });
  }

  const tools = unresolved?.matches.flatMap((match) => view.getRecord('tools', match.id) ?? []) ?? [];
  return (
    <>
      <Scanner {...scannerProps} isPaused={isPaused || unresolved !== null} onScan={handleScan} />
      {tools.length > 0 && (
        <PickerSheet
          title={t('scan.chooseTool')}
          options={tools.map((tool) => ({
            id: tool.id,
            label: `${tool.assetNo} · ${tool.name}`,
            detail: getToolLocationName(view, tool),
          }))}
          onSelect={(id) => onMatch({ type: 'tool', id })}
          onClose={() => setUnresolved(null)}
        />
      )}
      {unresolved && tools.length === 0 && (
        <Sheet
          title={t('scan.notRegistered')}
          subtitle={unresolved.scan.text}
          icon={SearchX}
          tone="warning"
          onClose={() => setUnresolved(null)}
        >
          <Button
            variant="secondary"
            icon={Copy}
            label={t('scan.copyCode')}
            onPress={() => copyCode(unresolved.scan.text)}
          />
        </Sheet>
      )}
    </>
  );
}
