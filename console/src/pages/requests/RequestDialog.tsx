import { Button, Group, Radio } from '@mantine/core';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { Notice } from '@/console/src/components/Notice';
import { TextAreaField } from '@/console/src/forms/fields';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { FactList } from '@/console/src/records/RecordPage';
import { requestAnswerSchema } from '@/domain/requests/operations';
import {
  canAnswerRequest,
  canChangeAnswer,
  isRequestApproved,
  canFulfillRequest,
} from '@/domain/requests/requestRules';
import { ANSWER_STATES, type EquipmentRequest } from '@/domain/requests/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import { formatCalendarDate } from '@/lib/formatTime';

import { listLineTexts, listSentToolTexts } from './requestTexts';

interface RequestDialogProps extends DialogProps {
  /** As it was when the dialog opened. An answer is refused if it has changed since. */
  request: EquipmentRequest;
}

function RequestFacts({ request }: { request: EquipmentRequest }) {
  const { t } = useTranslation();
  const facts = useRecordSelector((view) => {
    const answererName = view.getRecord('users', request.answeredByUserId)?.displayName;
    return [
      { label: t('projects.project'), value: view.getRecord('projects', request.projectId)?.name },
      { label: t('requests.requestedBy'), value: view.getRecord('users', request.requesterId)?.displayName },
      { label: t('requests.neededBy'), value: formatCalendarDate(t, request.neededBy) },
      { label: t('requests.lines'), value: listLineTexts(view, request).join('\n'), isWide: true },
      { label: t('common.note'), value: request.note, isWide: true },
      { label: t('console.fields.status'), value: t(`requests.states.${request.state}`) },
      request.answer
        ? { label: t('requests.answerFrom', { name: answererName }), value: request.answer }
        : { label: t('requests.approvedBy'), value: answererName },
      { label: t('requests.sent'), value: listSentToolTexts(view, request).join('\n'), isWide: true },
    ];
  });
  return <FactList facts={facts} />;
}

function AnswerDialog({ request, onClose }: RequestDialogProps) {
  const { t } = useTranslation();
  const form = useValidatedForm(requestAnswerSchema, { state: 'approved', answer: '' });
  const { field } = useController({ control: form.control, name: 'state' });
  const [answerRequest] = useOperation('answerRequest');
  return (
    <FormDialog
      title={t('requests.answerRequest')}
      size="lg"
      form={form}
      submitLabel={t('requests.sendAnswer')}
      onSave={(answer, options) =>
        answerRequest(
          {
            requestId: request.id,
            seenEditCount: request.editCount,
            replacesApproval: isRequestApproved(request),
            ...answer,
          },
          options,
        )
      }
      onClose={onClose}
    >
      <RequestFacts request={request} />
      <Radio.Group label={t('requests.decision')} {...field}>
        <Group mt="xs">
          {ANSWER_STATES.map((state) => (
            <Radio key={state} value={state} label={t(`requests.decisions.${state}`)} />
          ))}
        </Group>
      </Radio.Group>
      <TextAreaField
        control={form.control}
        name="answer"
        label={t('requests.answer')}
        isOptional={field.value === 'approved'}
      />
    </FormDialog>
  );
}

export function RequestDialog({ request, onClose }: RequestDialogProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const requester = useRecord('users', request.requesterId);
  const [fulfillRequest] = useOperation('fulfillRequest');
  const [isChangingAnswer, setIsChangingAnswer] = useState(false);
  if (isChangingAnswer || canAnswerRequest(user, request))
    return <AnswerDialog request={request} onClose={onClose} />;
  const markFulfilled = async () => (await fulfillRequest({ requestId: request.id })) && onClose();
  return (
    <Dialog title={t('requests.request')} size="lg" onClose={onClose}>
      <RequestFacts request={request} />
      {canFulfillRequest(user, request) && (
        <Notice
          tone="info"
          text={`${t('requests.fulfillTitle')} ${t('requests.fulfillHint', { name: requester?.displayName })}`}
          action={<Button onClick={markFulfilled}>{t('requests.markFulfilled')}</Button>}
        />
      )}
      {canChangeAnswer(user, request) && (
        <DialogFooter>
          <Button variant="default" onClick={() => setIsChangingAnswer(true)}>
            {t('requests.changeAnswer')}
          </Button>
        </DialogFooter>
      )}
    </Dialog>
  );
}
