import { pick } from 'es-toolkit';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/feedback/Notice';
import { Button } from '@/components/forms/Button';
import { ChoiceGroup } from '@/components/forms/Choice';
import { FieldFrame } from '@/components/forms/FieldFrame';
import { FormDateField } from '@/components/forms/FormDateField';
import { FormTextField } from '@/components/forms/TextField';
import { useDiscardGuard } from '@/components/forms/useDiscardGuard';
import { Screen } from '@/components/layout/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { pickEditedFields } from '@/domain/editedFields';
import { taskDetailsSchema, type TaskDetails } from '@/domain/projects/tasks';
import { TASK_PRIORITIES } from '@/domain/projects/types';
import { useAcceptsUserContent } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordEdit } from '@/hooks/data/useRecordEdit';
import { useRecord } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { useValidatedForm } from '@/hooks/interface/useValidatedForm';
import type { ScreenProps } from '@/screens/routes';

import { AssignmentFields } from './AssignmentFields';
import { useCertificationWarning } from './useAssignees';

export function TaskFormScreen({ navigation, route: { params } }: ScreenProps<'TaskForm'>) {
  const { t } = useTranslation();
  const today = useToday();
  const acceptsUserContent = useAcceptsUserContent();
  const task = useRecord('tasks', 'taskId' in params ? params.taskId : null);
  const sheet = useRecord('planSheets', 'sheetId' in params ? params.sheetId : task?.sheetId);
  const [initialDetails] = useState<TaskDetails>(
    task
      ? pick(task, taskDetailsSchema.keyof().options)
      : { title: '', dueDate: today, priority: 'normal', assigneeId: null, requiredCertTypes: [] },
  );
  const { control, handleSubmit, setValue, formState } = useValidatedForm(taskDetailsSchema, initialDetails);
  const [priority, assigneeId, requiredCertTypes, dueDate] = useWatch({
    control,
    name: ['priority', 'assigneeId', 'requiredCertTypes', 'dueDate'],
  });
  const warning = useCertificationWarning({ assigneeId, requiredCertTypes, dueDate });
  const [unconfirmedDetails, setUnconfirmedDetails] = useState<TaskDetails | null>(null);
  const { discardSheet, allowLeaving } = useDiscardGuard(formState.isDirty);
  const prepareEdit = useRecordEdit('tasks', task);
  const [createTask, isCreating] = useOperation('createTask');
  const [updateTask, isUpdating] = useOperation('updateTask');

  async function saveTask(details: TaskDetails): Promise<void> {
    const edit = prepareEdit(details);
    if (!edit) return;
    const options = { successText: t('tasks.saved') };
    const submission = await ('taskId' in params
      ? updateTask({ ...params, ...edit }, options)
      : createTask({ ...params, ...details }, options));
    if (!submission) return;
    allowLeaving();
    navigation.goBack();
  }

  const submitForm = handleSubmit(async (details) => {
    const changes = pickEditedFields(details, initialDetails);
    if (warning && (changes.assigneeId || changes.requiredCertTypes || changes.dueDate))
      setUnconfirmedDetails(details);
    else await saveTask(details);
  });

  return (
    <Screen
      title={t(task ? 'tasks.editTask' : 'tasks.newTask')}
      subtitle={sheet?.title}
      footer={<Button label={t('common.save')} isLoading={isCreating || isUpdating} onPress={submitForm} />}
    >
      <FormTextField control={control} name="title" label={t('tasks.title')} readOnly={!acceptsUserContent} />
      <FormDateField control={control} name="dueDate" label={t('tasks.dueDate')} />
      <FieldFrame label={t('tasks.priority')}>
        <ChoiceGroup
          layout="chip"
          label={t('tasks.priority')}
          options={TASK_PRIORITIES.map((id) => ({ id, label: t(`tasks.priorities.${id}`) }))}
          value={priority}
          onChange={(id) => setValue('priority', id, { shouldDirty: true })}
        />
      </FieldFrame>
      <AssignmentFields control={control} />
      {warning && <Notice tone="warning" {...warning} />}
      {warning && unconfirmedDetails && (
        <ConfirmSheet
          {...warning}
          icon={TriangleAlert}
          tone="warning"
          confirmLabel={t('tasks.assignAnyway')}
          onConfirm={() => saveTask(unconfirmedDetails)}
          onClose={() => setUnconfirmedDetails(null)}
        />
      )}
      {discardSheet}
    </Screen>
  );
}
