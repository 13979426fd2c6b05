import { Anchor, Image, Skeleton, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/domain/photos/photos';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';

/** A thumbnail that downloads the photo. */
export function PhotoLink({
  source,
  label,
  size = 56,
}: {
  source: PhotoSource;
  label: string;
  size?: number;
}) {
  const { t } = useTranslation();
  const { uri, status } = usePhotoUri(source, 'original');
  const missingText = t(source.url ? 'photos.unavailable' : 'photos.pending');
  if (!uri && status === 'loading') return <Skeleton w={size} h={size} radius="sm" flex="none" />;
  if (!uri)
    return (
      <Text size="sm" c="dimmed">
        {missingText}
      </Text>
    );
  return (
    <Anchor href={uri} download={`${label}.jpg`}>
      <Image src={uri} alt={label} w={size} h={size} radius="sm" />
    </Anchor>
  );
}
