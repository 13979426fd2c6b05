import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RecordScanner, type ScanMessage, type ScanOutcome } from '@/components/scanner/RecordScanner';
import { radii } from '@/components/theme/tokens';
import type { CodeMatch } from '@/domain/codes';
import type { Bin } from '@/domain/materials/types';
import { useRecordView } from '@/hooks/data/useRecords';

const BIN_SUGGESTED_TYPES = ['bin'] as const;

interface BinScannerProps {
  hint: string;
  isPaused?: boolean;
  /** Returns the message that explains why `bin` cannot be used, or null. */
  getErrorText?(bin: Bin): string | null;
  onBin(bin: Bin): void;
  /** Without it, an item's barcode or SKU is refused. */
  onItem?(itemId: string): void;
}

/** A camera panel that accepts bin labels. */
export function BinScanner({ getErrorText, onBin, onItem, ...scannerProps }: BinScannerProps) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [message, setMessage] = useState<ScanMessage | null>(null);

  function handleMatch({ type, id }: CodeMatch): ScanOutcome {
    if (type === 'item' && onItem) {
      setMessage(null);
      onItem(id);
      return 'added';
    }
    const bin = type === 'bin' ? view.getRecord('bins', id) : undefined;
    const errorText = bin && getErrorText?.(bin);
    if (!bin || errorText) {
      setMessage({ outcome: 'refused', text: errorText ?? t('materials.notABin') });
      return 'refused';
    }
    setMessage(null);
    onBin(bin);
    return 'added';
  }

  return (
    <RecordScanner
      {...scannerProps}
      suggestedTypes={BIN_SUGGESTED_TYPES}
      message={message}
      style={styles.scanner}
      onMatch={handleMatch}
    />
  );
}

const styles = StyleSheet.create({
  scanner: { minHeight: 220, borderRadius: radii.card, overflow: 'hidden' },
});
