import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Photo } from '@/components/cards/Photo';
import { Column, Grid, Row } from '@/components/layout/Stack';
import { radii } from '@/components/theme/tokens';
import type { PhotoSource } from '@/domain/photos/photos';
import { useLatestCallback } from '@/hooks/useLatestCallback';
import { pickPhoto, type PickedPhoto } from '@/services/media/pickPhoto';

import { Button } from './Button';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { IconButton } from './IconButton';
import { useReportPhotoLoad } from './photoLoading';

const PICKERS = [
  { source: 'camera', icon: Camera, labelKey: 'photos.take' },
  { source: 'library', icon: Images, labelKey: 'photos.choose' },
] as const;

type PickerSource = (typeof PICKERS)[number]['source'];

function RemovablePreview({
  index,
  onRemove,
  children,
}: PropsWithChildren<{ index: number; onRemove(): void }>) {
  const { t } = useTranslation();
  return (
    <View>
      {children}
      <View style={styles.removeButton}>
        <IconButton
          variant="onCamera"
          icon={X}
          label={t('photos.remove', { number: index + 1 })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}

interface PhotoFieldProps extends FieldProps {
  photos: readonly PickedPhoto[];
  /** The record's one present photo, which a new photo replaces. Removing it calls `onChange` with no photos. */
  storedPhoto?: PhotoSource;
  maxCount: number;
  onChange(photos: PickedPhoto[]): void;
  onPickerToggle?(isPickerOpen: boolean): void;
}

export function PhotoField({
  photos,
  storedPhoto,
  maxCount,
  onChange,
  onPickerToggle,
  error,
  ...fieldProps
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const [pickerError, setPickerError] = useState<string>();
  const [activeSource, setActiveSource] = useState<PickerSource | null>(null);
  const reportPhotoLoad = useReportPhotoLoad();
  // The user can remove a photo while the new one is being encoded.
  const appendPhoto = useLatestCallback((photo: PickedPhoto) => onChange([...photos, photo]));

  async function addPhoto(source: PickerSource): Promise<void> {
    setActiveSource(source);
    onPickerToggle?.(true);
    reportPhotoLoad('loading');
    const result = await pickPhoto(source).catch(() => 'failed' as const);
    const messages = { denied: t('photos.cameraDenied'), failed: t('photos.failed'), cancelled: undefined };
    onPickerToggle?.(false);
    setActiveSource(null);
    setPickerError(typeof result === 'string' ? messages[result] : undefined);
    if (typeof result !== 'string') appendPhoto(result);
    reportPhotoLoad(typeof result === 'string' ? 'failed' : 'loaded');
  }

  return (
    <FieldFrame {...fieldProps} error={pickerError ?? error}>
      <Column gap="sm">
        {(storedPhoto || photos.length > 0) && (
          <Row gap="sm" isWrapping>
            {storedPhoto && (
              <RemovablePreview index={0} onRemove={() => onChange([])}>
                <Photo source={storedPhoto} label={t('photos.photo')} style={styles.preview} />
              </RemovablePreview>
            )}
            {photos.map((photo, index) => (
              <RemovablePreview
                key={photo.photoId}
                index={index}
                onRemove={() => onChange(photos.filter((other) => other !== photo))}
              >
                <Image
                  source={{ uri: photo.previewUri }}
                  accessibilityLabel={t('photos.photo')}
                  style={styles.preview}
                />
              </RemovablePreview>
            ))}
          </Row>
        )}
        {photos.length < maxCount && (
          <Grid>
            {PICKERS.map(({ source, icon, labelKey }) => (
              <Button
                key={source}
                variant="secondary"
                icon={icon}
                label={t(labelKey)}
                isLoading={activeSource === source}
                isDisabled={activeSource !== null}
                onPress={() => addPhoto(source)}
              />
            ))}
          </Grid>
        )}
      </Column>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  preview: { width: 156, height: 120, borderRadius: radii.card },
  removeButton: { position: 'absolute', top: 0, right: 0 },
});
