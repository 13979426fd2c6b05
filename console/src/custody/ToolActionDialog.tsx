import { Button, Progress, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useEffect, useRef, useState, type PropsWithChildren } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { Notice } from '@/console/src/components/Notice';
import { FormDialog } from '@/console/src/forms/FormDialog';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import type { MovePlan } from '@/domain/custody/movePlans';
import { MAX_MOVED_TOOL_COUNT } from '@/domain/custody/transferParts';
import type { Tool } from '@/domain/tools/types';
import { useRecordView } from '@/hooks/data/useRecords';
import { useResultToaster } from '@/hooks/data/useResultToaster';
import { useSyncClient } from '@/hooks/data/useSyncClient';
import { useToaster } from '@/hooks/interface/useToaster';
import { formatFailure } from '@/lib/formatMessages';

import { formatToolList } from './formatToolList';
import { SkippedGroupsNotice } from './PlanNotices';
import { runToolOperations, type ToolFailure } from './runToolOperations';
import type { ToolOperation } from './toolOperations';

/** `tools` are the records that the user saw on opening the dialog, so a later change by someone else is a conflict. */
export type ToolsDialogProps = DialogProps & { tools: readonly Tool[] };

interface ToolActionDialogProps<Input extends FieldValues, Output> extends DialogProps {
  title: string;
  submitLabel: string;
  successText: string;
  form: UseFormReturn<Input, unknown, Output>;
  plan: MovePlan;
  listOperations(values: Output): ToolOperation[];
}

function FailuresDialog({
  title,
  failures,
  onClose,
}: DialogProps & { title: string; failures: ToolFailure[] }) {
  const { t } = useTranslation();
  const view = useRecordView();
  const texts = failures.map(({ tools, failure }) =>
    compact([formatToolList(t, view, tools), formatFailure(t, failure)]).join(': '),
  );
  return (
    <Dialog title={title} size="lg" onClose={onClose}>
      <Text>{t('console.custody.failuresHint')}</Text>
      <Notice tone="danger" text={texts.join('\n\n')} />
      <Button ml="auto" onClick={onClose} data-autofocus>
        {t('common.done')}
      </Button>
    </Dialog>
  );
}

/** A form for an action on the ready tools of `plan`. It names the others beforehand, and each refused line afterwards. */
export function ToolActionDialog<Input extends FieldValues, Output>({
  plan,
  successText,
  listOperations,
  children,
  ...dialogProps
}: PropsWithChildren<ToolActionDialogProps<Input, Output>>) {
  const { t } = useTranslation();
  const view = useRecordView();
  const client = useSyncClient();
  const pushToast = useToaster();
  const pushResultToast = useResultToaster();
  const [storedFraction, setStoredFraction] = useState(0);
  const [failures, setFailures] = useState<ToolFailure[]>([]);
  const abortControllerRef = useRef<AbortController>(null);
  // Closing the dialog stops an action that is still being stored.
  useEffect(() => () => abortControllerRef.current?.abort(), []);
  const toolCount = plan.readyTools.length;
  const isTooLarge = toolCount > MAX_MOVED_TOOL_COUNT;

  async function submitAction(values: Output): Promise<boolean> {
    const operations = listOperations(values);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    const result = await runToolOperations(client, operations, { signal, onProgress: setStoredFraction });
    const isComplete = result.failures.length === 0 && result.submissions.length === operations.length;
    if (isComplete) pushResultToast(result.submissions, { tone: 'success', text: successText });
    // The user can have closed the dialog while it waited.
    else pushToast({ tone: 'danger', text: t('console.custody.incomplete') });
    setFailures(result.failures);
    return isComplete;
  }

  if (failures.length > 0)
    return <FailuresDialog title={dialogProps.title} failures={failures} onClose={dialogProps.onClose} />;
  return (
    <FormDialog
      {...dialogProps}
      size="lg"
      isSubmitDisabled={toolCount === 0 || isTooLarge}
      onSave={submitAction}
    >
      {toolCount > 0 && (
        <Text size="sm" c="dimmed">
          {formatToolList(t, view, plan.readyTools)}
        </Text>
      )}
      {children}
      <SkippedGroupsNotice plan={plan} />
      {isTooLarge && (
        <Notice tone="danger" text={t('toolSelection.tooMany', { maximum: MAX_MOVED_TOOL_COUNT })} />
      )}
      {storedFraction > 0 && storedFraction < 1 && (
        <Progress aria-label={t('console.sync.syncing')} value={100 * storedFraction} />
      )}
    </FormDialog>
  );
}
