import Camera from 'lucide-react-native/icons/camera';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';

import { useFormRecovery } from '@/components/forms/formRecovery';
import { IconButton } from '@/components/forms/IconButton';
import { PhotoField } from '@/components/forms/PhotoField';
import { useIsPhotoLoading } from '@/components/forms/photoLoading';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { colors, radii, sizes, spacing } from '@/components/theme/tokens';
import { MAX_NOTE_LENGTH, noteSchema } from '@/domain/schemas';
import { useOperation } from '@/hooks/data/useOperation';
import type { PickedPhoto } from '@/services/media/pickPhoto';

export function MessageComposer({ toUserId }: { toUserId: string }) {
  const { t } = useTranslation();
  const [sendMessage, isSending] = useOperation('sendMessage');
  const [body, setBody] = useState('');
  const [photos, setPhotos] = useState<PickedPhoto[]>([]);
  const [isAddingPhoto, setIsAddingPhoto] = useState(false);
  const isPhotoLoading = useIsPhotoLoading();
  const hasDraft = body.trim() !== '' || photos.length > 0 || isPhotoLoading;
  const isTooLong = !noteSchema.safeParse(body).success;
  const { discardSheet } = useDiscardGuard(hasDraft);
  const { trackCapture } = useFormRecovery(setPhotos, {
    getValues: () => body,
    setValues: (text: string) => setBody(text),
  });

  async function sendDraft(): Promise<void> {
    if (!(await sendMessage({ toUserId, body, photoId: photos[0]?.photoId }, { photos }))) return;
    // What was typed while the message was being stored starts the next one.
    setBody((currentBody) => (currentBody.startsWith(body) ? currentBody.slice(body.length) : currentBody));
    setPhotos([]);
    setIsAddingPhoto(false);
  }

  return (
    <>
      {(isAddingPhoto || photos.length > 0) && (
        <PhotoField
          label={t('photos.photo')}
          photos={photos}
          maxCount={1}
          onChange={setPhotos}
          onPickerToggle={trackCapture}
        />
      )}
      <Row gap="sm" style={styles.row}>
        <IconButton
          icon={Camera}
          label={t('messages.addPhoto')}
          isDisabled={photos.length > 0}
          onPress={() => setIsAddingPhoto(!isAddingPhoto)}
        />
        <TextInput
          multiline
          aria-label={t('messages.inputLabel')}
          placeholder={t('messages.inputLabel')}
          placeholderTextColor={colors.placeholder}
          value={body}
          onChangeText={setBody}
          style={styles.input}
        />
        <IconButton
          variant="accent"
          icon={SendHorizontal}
          label={t('messages.send')}
          isDisabled={!hasDraft || isTooLong || isSending}
          onPress={sendDraft}
        />
      </Row>
      {isTooLong && (
        <AppText variant="captionStrong" role="alert" color={colors.danger}>
          {t('validation.tooLong', { maximum: MAX_NOTE_LENGTH })}
        </AppText>
      )}
      {discardSheet}
    </>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 120,
    padding: spacing.md,
    fontSize: 16,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.card,
  },
});
