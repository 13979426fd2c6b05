import { sortBy } from 'es-toolkit';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cards/Card';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { IconButton } from '@/components/forms/IconButton';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { AppText } from '@/components/layout/AppText';
import { Section } from '@/components/layout/Section';
import { Column, Row } from '@/components/layout/Stack';
import { commentSchema } from '@/domain/projects/taskContent';
import type { Comment } from '@/domain/projects/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatDateTime } from '@/lib/formatTime';

import { RemovalSheet } from './RemovalSheet';

const PAGE_SIZE = 20;

function CommentCard({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const author = useRecord('users', comment.userId);
  const user = useCurrentUser();
  const canRemove = useCanSubmit('removeComment') && comment.userId === user.id;
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeComment] = useOperation('removeComment');
  return (
    <Card>
      <Row>
        <Column gap="xs" isFlexible>
          <AppText variant="caption">
            <AppText variant="captionStrong">{author?.displayName}</AppText>
            {` · ${formatDateTime(t, comment.occurredAt)}`}
          </AppText>
          <AppText selectable>{comment.body}</AppText>
          {comment.sequenceNumber === undefined && <UnsyncedMark collection="comments" id={comment.id} />}
        </Column>
        {canRemove && (
          <IconButton
            variant="plain"
            icon={Trash}
            label={t('operations.removeComment')}
            onPress={() => setIsConfirming(true)}
          />
        )}
      </Row>
      {isConfirming && (
        <RemovalSheet
          title={t('tasks.removeCommentTitle')}
          onConfirm={() => removeComment({ commentId: comment.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}

interface TaskCommentsProps {
  taskId: string;
  isTaskDeleted: boolean;
}

function CommentForm({ taskId, isTaskDeleted }: TaskCommentsProps) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useValidatedForm(commentSchema, { body: '' });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const [addComment, isSubmitting] = useOperation('addComment');
  const submitComment = handleSubmit(async ({ body }) => {
    if (await addComment({ taskId, body })) reset();
  });
  // A comment that was being typed when the task was deleted can still be posted.
  if (isTaskDeleted && !formState.isDirty) return null;
  return (
    <>
      <FormTextField control={control} name="body" label={t('tasks.addComment')} multiline />
      <Button
        variant="secondary"
        isCompact
        label={t('tasks.postComment')}
        isDisabled={!formState.isDirty}
        isLoading={isSubmitting}
        onPress={submitComment}
      />
      {discardSheet}
    </>
  );
}

export function TaskComments({ taskId, isTaskDeleted }: TaskCommentsProps) {
  const { t } = useTranslation();
  const comments = useRecordQuery('comments', 'taskId', taskId);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const pendingText = usePendingText(useHistoryLoad().status);
  const canComment = useCanSubmit('addComment');
  return (
    <Section title={t('tasks.comments')} count={comments.length}>
      {comments.length > shownCount && (
        <Button
          variant="text"
          isCompact
          label={t('tasks.earlierComments')}
          onPress={() => setShownCount(shownCount + PAGE_SIZE)}
        />
      )}
      {sortBy(comments, ['occurredAt'])
        .slice(-shownCount)
        .map((comment) => (
          <CommentCard key={comment.id} comment={comment} />
        ))}
      {canComment && <CommentForm taskId={taskId} isTaskDeleted={isTaskDeleted} />}
      {(!canComment || isTaskDeleted) && comments.length === 0 && (
        <AppText variant="caption">{pendingText ?? t('tasks.noComments')}</AppText>
      )}
    </Section>
  );
}
