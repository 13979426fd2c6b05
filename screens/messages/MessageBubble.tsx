import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/cards/Card';
import { PhotoStrip } from '@/components/cards/PhotoStrip';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { AppText } from '@/components/layout/AppText';
import { Row } from '@/components/layout/Stack';
import { spacing } from '@/components/theme/tokens';
import type { Message } from '@/domain/messages/types';
import { listPhotoSources } from '@/domain/photos/photos';
import { useCurrentUser } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';

const PHOTO_SIZE = 200;

export function MessageBubble({ message }: { message: Message }) {
  const { t } = useTranslation();
  const isOwn = useCurrentUser().id === message.senderId;
  const time = formatDateTime(t, message.occurredAt ?? message.at);
  return (
    <Card testID="message" isSelected={isOwn} style={[styles.bubble, isOwn ? styles.own : styles.received]}>
      <PhotoStrip record={message} size={PHOTO_SIZE} />
      {!!message.body && <AppText selectable>{message.body}</AppText>}
      {!message.body && listPhotoSources(message).length === 0 && (
        <AppText variant="caption">{t('messages.photoNotSent')}</AppText>
      )}
      <Row gap="sm" isWrapping>
        <AppText variant="caption">{isOwn ? t('messages.ownTime', { time }) : time}</AppText>
        <UnsyncedMark collection="messages" id={message.id} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '85%', padding: spacing.md, gap: spacing.xs },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs },
  received: { alignSelf: 'flex-start', borderBottomLeftRadius: spacing.xs },
});
