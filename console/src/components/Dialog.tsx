import { Button, Modal, Stack, Text } from '@mantine/core';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import type { DialogProps } from '@/console/src/hooks/useDialog';

import { DialogFooter } from './DialogFooter';

/** Returns the focus on unmount. Mantine does that only when a mounted modal closes. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
}

export function Dialog({
  title,
  size,
  onClose,
  children,
}: PropsWithChildren<DialogProps & { title: string; size?: string }>) {
  const { t } = useTranslation();
  useFocusReturn();
  return (
    <Modal
      opened
      title={title}
      size={size}
      onClose={onClose}
      closeButtonProps={{ 'aria-label': t('common.close') }}
    >
      <Stack>{children}</Stack>
    </Modal>
  );
}

interface ConfirmDialogProps extends DialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  isLoading?: boolean;
  /** True by default. */
  isDestructive?: boolean;
  /** A falsy result means a failure, which keeps the dialog open. */
  onConfirm(): Promise<unknown>;
}

/** Asks before an action that is hard to undo. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isLoading,
  isDestructive = true,
  onConfirm,
  onClose,
  children,
}: PropsWithChildren<ConfirmDialogProps>) {
  const { t } = useTranslation();
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>{message}</Text>
      {children}
      <DialogFooter>
        <Button variant="default" onClick={onClose} data-autofocus>
          {t('common.cancel')}
        </Button>
        <Button
          color={isDestructive ? 'danger' : undefined}
          loading={isLoading}
          onClick={async () => (await onConfirm()) && onClose()}
        >
          {confirmLabel}
        </Button>
      </DialogFooter>
    </Dialog>
  );
}
