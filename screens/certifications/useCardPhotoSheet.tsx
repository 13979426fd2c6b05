import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Photo } from '@/components/cards/Photo';
import { Sheet } from '@/components/sheets/Sheet';
import type { Certification } from '@/domain/certifications/types';
import { listPhotoSources } from '@/domain/photos/photos';

/** Enlarges a card's photo. The screen renders `photoSheet`, because recycled rows can hold no state. */
export function useCardPhotoSheet() {
  const { t } = useTranslation();
  const [card, setCard] = useState<Certification | null>(null);
  const source = card && listPhotoSources(card)[0];
  const photoSheet = card && source && (
    <Sheet title={card.type} isFullHeight onClose={() => setCard(null)}>
      <Photo
        source={source}
        variant="original"
        label={t('certifications.photoOf', { type: card.type })}
        contentFit="contain"
        style={styles.photo}
      />
    </Sheet>
  );
  return { photoSheet, enlargePhoto: setCard };
}

const styles = StyleSheet.create({ photo: { flex: 1, borderRadius: 0 } });
