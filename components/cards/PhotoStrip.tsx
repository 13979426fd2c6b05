import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/forms/Button';
import { Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import { Sheet } from '@/components/sheets/Sheet';
import { listPhotoSources, type PhotoRecord } from '@/domain/photos/photos';

import { Photo } from './Photo';

interface PhotoStripProps {
  record: PhotoRecord;
  size?: number;
  removal?: { isRemovable(photoId: string): boolean; onRemove(photoId: string): void };
}

/** Thumbnails of a record's photos. A tap enlarges one. */
export function PhotoStrip({ record, size = 104, removal }: PhotoStripProps) {
  const { t } = useTranslation();
  const [openPhotoId, setOpenPhotoId] = useState<string | null>(null);
  const sources = listPhotoSources(record);
  const openSource = sources.find((source) => source.photoId === openPhotoId);
  if (sources.length === 0) return null;
  return (
    <Row gap="sm" isWrapping>
      {sources.map((source, index) => (
        <Touchable
          key={source.photoId}
          aria-label={`${t('photos.photo')} ${index + 1}`}
          onPress={() => setOpenPhotoId(source.photoId)}
        >
          <Photo source={source} label={t('photos.photo')} style={{ width: size, height: size }} />
        </Touchable>
      ))}
      {openSource && (
        <Sheet title={t('photos.photo')} isFullHeight onClose={() => setOpenPhotoId(null)}>
          <Photo
            source={openSource}
            variant="original"
            label={t('photos.photo')}
            contentFit="contain"
            style={styles.enlarged}
          />
          {removal?.isRemovable(openSource.photoId) && (
            <Button
              variant="text"
              icon={Trash}
              label={t('operations.removeTaskPhoto')}
              onPress={() => {
                setOpenPhotoId(null);
                removal.onRemove(openSource.photoId);
              }}
            />
          )}
        </Sheet>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ enlarged: { flex: 1, borderRadius: 0 } });
