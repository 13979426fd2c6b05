import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Grid, Row } from '@/components/layout/Stack';
import { radii } from '@/components/theme/tokens';
import { pickPhoto, type PickedPhoto } from '@/services/media/pickPhoto';

import { Button } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';

interface PhotoFieldProps extends FieldProps {
  photos: readonly PickedPhoto[];
  maxCount: number;
  onChange(photos: PickedPhoto[]): void;
}

export function PhotoField({ photos, maxCount, onChange, error, ...fieldProps }: PhotoFieldProps) {
  const { t } = useTranslation();
  const [pickerError, setPickerError] = useState<string>();

  async function addPhoto(source: 'camera' | 'library'): Promise<void> {
    const result = await pickPhoto(source).catch(() => 'failed' as const);
    const messages = { denied: t('photos.cameraDenied'), failed: t('photos.failed'), cancelled: undefined };
    setPickerError(typeof result === 'string' ? messages[result] : undefined);
    if (typeof result !== 'string') onChange([...photos, result]);
  }

  return (
    <FieldFrame {...fieldProps} error={pickerError ?? error}>
      <Row gap="sm" isWrapping>
        {photos.map((photo, index) => (
          <View key={photo.photoId}>
            <Image
              source={{ uri: photo.previewUri }}
              accessibilityLabel={t('photos.photo')}
              style={styles.preview}
            />
            <View style={styles.removeButton}>
              <IconButton
                variant="onCamera"
                icon={X}
                label={t('photos.remove', { number: index + 1 })}
                onPress={() => onChange(photos.filter((other) => other !== photo))}
              />
            </View>
          </View>
        ))}
      </Row>
      {photos.length < maxCount && (
        <Grid>
          <Button
            variant="secondary"
            icon={Camera}
            label={t('photos.take')}
            onPress={() => addPhoto('camera')}
          />
          <Button
            variant="secondary"
            icon={Images}
            label={t('photos.choose')}
            onPress={() => addPhoto('library')}
          />
        </Grid>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: 156, height: 120, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
