import { Center, Image, Text, UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { colors } from '@/components/theme/tokens';
import { Dialog } from '@/console/src/components/Dialog';
import { useDialog } from '@/console/src/hooks/useDialog';
import type { Certification } from '@/domain/certifications/types';
import { listPhotoSources, type PhotoSource } from '@/domain/photos/photos';
import { usePhotoUri } from '@/hooks/data/usePhotoUri';

const CARD_PHOTO_HEIGHT = 160;

function StoredPhoto({ source, label }: { source: PhotoSource; label: string }) {
  const { t } = useTranslation();
  const [dialog, openDialog] = useDialog();
  const { uri, status } = usePhotoUri(source, 'original');
  const missingText = t(source.url ? 'photos.unavailable' : 'photos.pending');
  if (!uri) return <Text size="sm">{status === 'loading' ? t('common.loading') : missingText}</Text>;
  const enlargePhoto = () =>
    openDialog((props) => (
      <Dialog title={label} size="xl" {...props}>
        <Image src={uri} alt={label} />
      </Dialog>
    ));
  return (
    <>
      <UnstyledButton w="100%" style={{ cursor: 'zoom-in' }} onClick={enlargePhoto}>
        <Image src={uri} alt={label} h={CARD_PHOTO_HEIGHT} fit="contain" />
      </UnstyledButton>
      {dialog}
    </>
  );
}

export function CardPhoto({ card }: { card: Certification }) {
  const { t } = useTranslation();
  const [source] = listPhotoSources(card);
  return (
    <Center h={CARD_PHOTO_HEIGHT} bg={colors.page} bdrs="sm" ta="center">
      {source ? (
        <StoredPhoto source={source} label={t('certifications.photoOf', { type: card.type })} />
      ) : (
        <Text size="sm">{t('console.pdf.noPhoto')}</Text>
      )}
    </Center>
  );
}
