import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { ScanMessage } from '@/components/scanner/ScanMessageCapsule';
import { Scanner } from '@/components/scanner/Scanner';
import { Sheet } from '@/components/sheets/Sheet';
import { radii } from '@/components/theme/tokens';
import type { Scan } from '@/domain/codes';
import { listGarbledLabels } from '@/domain/codes/keyboardLayouts';
import { parseLabelUrl } from '@/domain/codes/labelCodes';
import { normalizeCode, trimCode } from '@/domain/codes/normalizeCode';
import { playFeedback } from '@/services/feedback/playFeedback';

interface ManufacturerCodeSheetProps {
  title: string;
  onCode(text: string): void;
  onClose(): void;
}

/** Reads one barcode or serial number. The company's own label is often beside it, and is refused. */
export function ManufacturerCodeSheet({ title, onCode, onClose }: ManufacturerCodeSheetProps) {
  const { t } = useTranslation();
  const [message, setMessage] = useState<ScanMessage | null>(null);

  function handleScan(scan: Scan): void {
    const text = trimCode(scan.text);
    const isOwnLabel = !!parseLabelUrl(text) || listGarbledLabels(normalizeCode(text)).length > 0;
    const outcome = isOwnLabel ? 'refused' : 'added';
    playFeedback(outcome);
    if (outcome === 'refused') return setMessage({ outcome, text: t('toolForm.ownLabel') });
    onCode(text);
    onClose();
  }

  return (
    <Sheet title={title} icon={ScanBarcode} onClose={onClose}>
      <Scanner hint={t('toolForm.scanHint')} message={message} style={styles.scanner} onScan={handleScan} />
    </Sheet>
  );
}

const styles = StyleSheet.create({ scanner: { height: 380, borderRadius: radii.card, overflow: 'hidden' } });
