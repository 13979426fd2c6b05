import { sortBy } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/cards/Card';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { AppText } from '@/components/layout/AppText';
import { Section } from '@/components/layout/Section';
import { Column } from '@/components/layout/Stack';
import { commentSchema } from '@/domain/projects/tasks';
import type { Comment } from '@/domain/projects/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord, useRecordQuery } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatDateTime } from '@/lib/formatTime';

const PAGE_SIZE = 20;

function CommentCard({ comment }: { comment: Comment }) {
  const { t } = useTranslation();
  const author = useRecord('users', comment.userId);
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="caption">
          <AppText variant="captionStrong">{author?.displayName}</AppText>
          {` · ${formatDateTime(t, comment.occurredAt)}`}
        </AppText>
        <AppText selectable>{comment.body}</AppText>
        {comment.sequenceNumber === undefined && <UnsyncedMark collection="comments" id={comment.id} />}
      </Column>
    </Card>
  );
}

function CommentForm({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const { control, handleSubmit, reset, formState } = useValidatedForm(commentSchema, { body: '' });
  const { discardSheet } = useDiscardGuard(formState.isDirty);
  const [addComment, isSubmitting] = useOperation('addComment');
  const submitComment = handleSubmit(async ({ body }) => {
    if (await addComment({ taskId, body })) reset();
  });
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

export function TaskComments({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const comments = useRecordQuery('comments', 'taskId', taskId);
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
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
      {canComment && <CommentForm taskId={taskId} />}
      {!canComment && comments.length === 0 && <AppText variant="caption">{t('tasks.noComments')}</AppText>}
    </Section>
  );
}
