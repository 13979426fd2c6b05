import { useIsFocused } from '@react-navigation/native';
import {
  CameraView,
  useCameraPermissions,
  type BarcodeScanningResult,
  type BarcodeSettings,
} from 'expo-camera';
import { openSettings } from 'expo-linking';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { Sheet } from '@/components/sheets/Sheet';
import { colors, spacing } from '@/components/theme/tokens';
import type { Scan } from '@/domain/codes';
import { useIsForeground } from '@/hooks/useIsForeground';
import { useLatestCallback } from '@/hooks/useLatestCallback';

import { ManualCodeForm } from './ManualCodeForm';
import { Viewfinder } from './Viewfinder';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'datamatrix'],
};
/** A code counts again only after it was out of view for this long. */
const OUT_OF_VIEW_MS = 2500;

export interface ScannerProps {
  hint: string;
  /** Ignores the camera, for example while a sheet is open. */
  isPaused?: boolean;
  /** Must give the scanner a height. */
  style: StyleProp<ViewStyle>;
  onScan(scan: Scan): void;
}

/** The camera with its torch and manual entry. A label that stays in view is reported once. */
export function Scanner({ hint, isPaused, style, onScan }: ScannerProps) {
  const { t } = useTranslation();
  const [permission, requestPermission] = useCameraPermissions({ request: true });
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isTyping, setIsTyping] = useState(false);
  const lastSeenTimesRef = useRef(new Map<string, number>());
  const isDenied = permission?.granted === false;

  const handleBarcode = useLatestCallback(({ raw, data, type }: BarcodeScanningResult) => {
    const text = raw ?? data;
    const now = performance.now();
    const isStillInView = now - (lastSeenTimesRef.current.get(text) ?? -Infinity) < OUT_OF_VIEW_MS;
    if (!isStillInView && (isPaused || isTyping)) return;
    lastSeenTimesRef.current.set(text, now);
    if (!isStillInView) onScan({ text, format: type });
  });

  function handleTypedCode(text: string): void {
    setIsTyping(false);
    onScan({ text, format: null });
  }

  return (
    <View style={[styles.scanner, style]}>
      {permission?.granted && isFocused && isForeground && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={handleBarcode}
        />
      )}
      {!isDenied && <Viewfinder />}
      <AppText variant="label" color={colors.onBrand} isCentered>
        {isDenied ? `${t('scan.cameraOff')}. ${t('scan.cameraOffHint')}` : hint}
      </AppText>
      <Row isWrapping style={styles.controls}>
        {isDenied ? (
          <Button
            variant="accent"
            isCompact
            label={t('scan.allowCamera')}
            onPress={permission.canAskAgain ? requestPermission : openSettings}
          />
        ) : (
          <IconButton
            variant={isTorchOn ? 'accent' : 'onCamera'}
            icon={Flashlight}
            label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        )}
        <Button
          variant="secondary"
          isCompact
          icon={Keyboard}
          label={t('scan.typeCode')}
          onPress={() => setIsTyping(true)}
        />
      </Row>
      {isTyping && (
        <Sheet title={t('scan.typeCode')} icon={Keyboard} onClose={() => setIsTyping(false)}>
          <ManualCodeForm onSubmit={handleTypedCode} />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  scanner: { justifyContent: 'space-between', padding: spacing.md, backgroundColor: colors.navy },
  controls: { justifyContent: 'space-between' },
});
