import { Button, Stack } from '@mantine/core';
import { useState, type PropsWithChildren } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/console/src/components/Dialog';
import { DialogFooter } from '@/console/src/components/DialogFooter';
import { Notice } from '@/console/src/components/Notice';
import type { DialogProps } from '@/console/src/hooks/useDialog';
import { useLeaveBlocker } from '@/console/src/hooks/useLeaveBlocker';
import type { Failure } from '@/domain/operations/errors';
import { formatFailure } from '@/lib/formatMessages';

export interface SaveOptions {
  successText: string;
  onFailure(failure: Failure): void;
}

interface FormDialogProps<Input extends FieldValues, Output> extends DialogProps {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  submitLabel?: string;
  isSubmitDisabled?: boolean;
  size?: string;
  /** Passes `options` on to the operation. A falsy result means a refusal, which keeps the form open. */
  onSave(values: Output, options: SaveOptions): Promise<unknown>;
}

export function FormDialog<Input extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  isSubmitDisabled,
  size,
  onSave,
  onClose,
  children,
}: PropsWithChildren<FormDialogProps<Input, Output>>) {
  const { t } = useTranslation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [failure, setFailure] = useState<Failure | null>(null);
  const [isCloseRequested, setIsCloseRequested] = useState(false);
  const blocker = useLeaveBlocker(isDirty);
  const isConfirmingDiscard = isCloseRequested || blocker.state === 'blocked';
  const requestClose = () => (isDirty ? setIsCloseRequested(true) : onClose());

  function discardChanges(): void {
    blocker.proceed?.();
    onClose();
  }

  function keepEditing(): void {
    blocker.reset?.();
    setIsCloseRequested(false);
  }

  const submitForm = form.handleSubmit(async (values) => {
    setFailure(null);
    if (await onSave(values, { successText: t('console.common.saved'), onFailure: setFailure })) onClose();
  });

  return (
    <Dialog title={title} size={size} onClose={requestClose}>
      <form noValidate onSubmit={submitForm}>
        <Stack>
          {children}
          <DialogFooter
            notices={
              <>
                {failure && <Notice tone="danger" text={formatFailure(t, failure)} />}
                {isConfirmingDiscard && (
                  <Notice
                    tone="warning"
                    text={t('common.discardTitle')}
                    action={
                      <Button color="danger" onClick={discardChanges} autoFocus>
                        {t('common.discard')}
                      </Button>
                    }
                  />
                )}
              </>
            }
          >
            <Button variant="default" onClick={isConfirmingDiscard ? keepEditing : requestClose}>
              {t(isConfirmingDiscard ? 'common.keepEditing' : 'common.cancel')}
            </Button>
            <Button type="submit" loading={isSubmitting} disabled={isSubmitDisabled}>
              {submitLabel ?? t('common.save')}
            </Button>
          </DialogFooter>
        </Stack>
      </form>
    </Dialog>
  );
}
