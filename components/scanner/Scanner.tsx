import { useIsFocused } from '@react-navigation/native';
import type { BarcodeScanningResult } from 'expo-camera';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Sheet } from '@/components/sheets/Sheet';
import { colors, spacing } from '@/components/theme/tokens';
import type { Scan } from '@/domain/codes';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { CameraDeniedPanel } from './CameraDeniedPanel';
import { CameraPanel } from './CameraPanel';
import { KeyboardScannerInput } from './KeyboardScannerInput';
import { ManualCodeForm, type ManualCodeFormProps } from './ManualCodeForm';
import { ScanDeduplicator } from './ScanDeduplicator';
import { ScanMessageCapsule, type ScanMessage } from './ScanMessageCapsule';
import { useCameraAccess } from './useCameraAccess';

/** A scanner up to this height puts its controls beside the viewfinder instead of below it. */
const MAX_COMPACT_HEIGHT = 340;

export interface ScannerProps extends PropsWithChildren, Pick<ManualCodeFormProps, 'renderUnmatchedCode'> {
  hint: string;
  /** Each new object is shown over the camera for a few seconds. */
  message?: ScanMessage | null;
  /** Ignores the camera and handheld scanners, for example while a sheet is open. */
  isPaused?: boolean;
  /** Ignores the camera only. A handheld scanner reads only when its user means it to. */
  isCameraPaused?: boolean;
  /** Must give the scanner a height. */
  style: StyleProp<ViewStyle>;
  onScan(scan: Scan): void;
  /** Replaces `onScan` for manual entry. Returning false keeps the entry open with `renderUnmatchedCode`. */
  onTypedCode?(scan: Scan): boolean;
}

/** Reads codes from the camera, a handheld scanner or manual entry. A label that stays in view counts once. */
export function Scanner({
  hint,
  message,
  isPaused = false,
  isCameraPaused = false,
  style,
  onScan,
  onTypedCode,
  renderUnmatchedCode,
  children,
}: ScannerProps) {
  const { t } = useTranslation();
  const { permission, allowCamera } = useCameraAccess();
  const isFocused = useIsFocused();
  const isActive = useIsForeground() && isFocused;
  const [isCompact, setIsCompact] = useState(true);
  const [isTyping, setIsTyping] = useState(false);
  const [dismissedMessage, setDismissedMessage] = useState<ScanMessage | null>(null);
  const [deduplicator] = useState(() => new ScanDeduplicator());
  const isMessageVisible = !!message && message !== dismissedMessage;

  useEffect(() => {
    if (isActive) deduplicator.restartTimeouts(performance.now());
  }, [deduplicator, isActive]);

  const handleBarcode = useLatestCallback(({ raw, data, type }: BarcodeScanningResult) => {
    const text = raw ?? data;
    const isIgnored = isPaused || isCameraPaused || isTyping;
    if (isActive && deduplicator.recordFrame(text, performance.now(), isIgnored))
      onScan({ text, format: type });
  });

  function submitTypedCode(text: string): boolean {
    const scan = { text, format: null };
    if (onTypedCode) return onTypedCode(scan);
    onScan(scan);
    return true;
  }

  return (
    <View
      style={[styles.scanner, style]}
      onLayout={({ nativeEvent }) => setIsCompact(nativeEvent.layout.height <= MAX_COMPACT_HEIGHT)}
    >
      {isActive && !isPaused && !isTyping && (
        <KeyboardScannerInput onCode={(text) => onScan({ text, format: null })} />
      )}
      {permission?.granted !== false && isActive && (
        <CameraPanel
          hint={hint}
          isHintHidden={isMessageVisible}
          isCompact={isCompact}
          hasPermission={permission !== null}
          onBarcode={handleBarcode}
          onTypeCode={() => setIsTyping(true)}
        >
          {children}
        </CameraPanel>
      )}
      {permission?.granted === false && (
        <CameraDeniedPanel
          isCompact={isCompact}
          onAllowCamera={allowCamera}
          onTypeCode={() => setIsTyping(true)}
        >
          {children}
        </CameraDeniedPanel>
      )}
      {isMessageVisible && <ScanMessageCapsule message={message} onDismiss={setDismissedMessage} />}
      {isTyping && (
        <Sheet title={t('scan.typeCode')} icon={Keyboard} onClose={() => setIsTyping(false)}>
          <ManualCodeForm
            onSubmit={submitTypedCode}
            renderUnmatchedCode={renderUnmatchedCode}
            onClose={() => setIsTyping(false)}
          />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { justifyContent: 'space-between', padding: spacing.md, backgroundColor: colors.navy },
});
