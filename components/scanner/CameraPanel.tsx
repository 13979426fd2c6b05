import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useKeepAwake } from 'expo-keep-awake';
import Flashlight from 'lucide-react-native/icons/flashlight';
import Keyboard from 'lucide-react-native/icons/keyboard';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { colors, radii, spacing } from '@/components/theme/tokens';

import { Viewfinder } from './Viewfinder';

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'ean13', 'ean8', 'upc_a', 'upc_e', 'code128', 'code39', 'datamatrix'],
};

interface CameraPanelProps {
  hint: string;
  /** A long hint would show around the scan message that lies over it. */
  isHintHidden: boolean;
  isCompact: boolean;
  /** False while the permission prompt is open, when only the controls are shown. */
  hasPermission: boolean;
  /** Must keep its identity: in a browser, the camera keeps the first function that it was given. */
  onBarcode(result: BarcodeScanningResult): void;
  onTypeCode(): void;
}

/** The running camera with its controls. Unmounting it releases the camera and resets the torch. */
export function CameraPanel({
  hint,
  isHintHidden,
  isCompact,
  hasPermission,
  onBarcode,
  onTypeCode,
  children,
}: PropsWithChildren<CameraPanelProps>) {
  const { t } = useTranslation();
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Continuous scanning involves no touch, so the phone would lock in the middle of it.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const typeCodeProps = { icon: Keyboard, label: t('scan.typeCode'), onPress: onTypeCode };
  return (
    <>
      {hasPermission && (
        <CameraView
          style={StyleSheet.absoluteFill}
          facing="back"
          enableTorch={isTorchOn}
          barcodeScannerSettings={BARCODE_SETTINGS}
          onBarcodeScanned={onBarcode}
        />
      )}
      <Viewfinder isCompact={isCompact} />
      <AppText
        variant={isCompact ? 'captionStrong' : 'label'}
        color={colors.onBrand}
        isCentered
        maxFontSizeMultiplier={1.2}
        style={[styles.hint, isHintHidden && styles.hidden]}
      >
        {hint}
      </AppText>
      <Row style={styles.controls}>
        <IconButton
          variant={isTorchOn ? 'accent' : 'onCamera'}
          icon={Flashlight}
          label={t(isTorchOn ? 'scan.torchOff' : 'scan.torchOn')}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
        {children}
        {isCompact ? (
          <IconButton variant="onCamera" {...typeCodeProps} />
        ) : (
          <Button variant="secondary" isCompact {...typeCodeProps} />
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  // An opaque fill keeps the text's contrast whatever the camera sees.
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.card,
    overflow: 'hidden',
    backgroundColor: colors.navy,
  },
  hidden: { opacity: 0 },
  controls: { justifyContent: 'space-between' },
});
