import { Image, type ImageContentFit } from 'expo-image';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { AppText } from '@/components/layout/AppText';
import { colors, radii, spacing, tones } from '@/components/theme/tokens';
import type { PhotoVariant } from '@/domain/photos/mediaProtocol';
import type { PhotoSource } from '@/domain/photos/photos';
import { usePhotoWithPreview } from '@/hooks/data/usePhotoUri';

interface PhotoProps {
  source: PhotoSource;
  /** Lists and strips show thumbnails. An original shows its thumbnail until it has loaded. */
  variant?: PhotoVariant;
  label: string;
  contentFit?: ImageContentFit;
  /** Must give the photo a size. */
  style: StyleProp<ViewStyle>;
}

/** A record's photo, with its loading, offline and pending states. */
export function Photo({ source, variant = 'thumbnail', label, contentFit = 'cover', style }: PhotoProps) {
  const { t } = useTranslation();
  const { uri, status } = usePhotoWithPreview(source, variant);
  const PlaceholderIcon = source.url ? ImageOff : CloudUpload;
  return (
    <View style={[styles.frame, style]}>
      {!!uri && (
        <Image
          source={{ uri }}
          recyclingKey={source.photoId}
          accessibilityLabel={label}
          contentFit={contentFit}
          style={StyleSheet.absoluteFill}
        />
      )}
      {status === 'loading' && <ActivityIndicator aria-label={t('common.loading')} />}
      {!uri && status !== 'loading' && <PlaceholderIcon size={24} color={colors.placeholder} />}
      {(!source.url || status === 'offline') && (
        <AppText variant="captionStrong" color={tones.warning.text} isCentered style={styles.caption}>
          {t(source.url ? 'photos.unavailable' : 'photos.pending')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.tile,
    backgroundColor: colors.track,
  },
  caption: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    padding: spacing.xs / 2,
    backgroundColor: tones.warning.fill,
  },
});
