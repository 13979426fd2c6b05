import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { Photo } from '@/components/cards/Photo';
import { AppText } from '@/components/layout/AppText';
import { Column, Row } from '@/components/layout/Stack';
import { Touchable } from '@/components/layout/Touchable';
import type { Certification } from '@/domain/certifications/types';
import { listPhotoSources } from '@/domain/photos/photos';
import { useRecord } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatExpiry } from '@/lib/formatCards';

import { CertificationPills } from './CertificationPills';

/** The proportions of an ID-1 card. */
const CARD_ASPECT_RATIO = 85.6 / 54;

interface CertificationFaceProps {
  card: Certification;
  showsHolder?: boolean;
  onPressPhoto(card: Certification): void;
}

/** A card's details above its photo, so that they can be compared. The children are buttons. */
export function CertificationFace({
  card,
  showsHolder,
  onPressPhoto,
  children,
}: PropsWithChildren<CertificationFaceProps>) {
  const { t } = useTranslation();
  const today = useToday();
  const holder = useRecord('users', card.userId);
  const [source] = listPhotoSources(card);
  const photoLabel = t('certifications.photoOf', { type: card.type });
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="headline">{card.type}</AppText>
        {showsHolder && <AppText variant="label">{holder?.displayName}</AppText>}
        {!!card.number && <AppText>{t('certifications.numberValue', { number: card.number })}</AppText>}
        <AppText>{formatExpiry(t, card, today)}</AppText>
        <Row gap="xs" isWrapping>
          <CertificationPills card={card} />
        </Row>
      </Column>
      {source && (
        <Touchable aria-label={photoLabel} onPress={() => onPressPhoto(card)}>
          <Photo
            source={source}
            variant="original"
            label={photoLabel}
            contentFit="contain"
            style={styles.photo}
          />
        </Touchable>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: CARD_ASPECT_RATIO } });
