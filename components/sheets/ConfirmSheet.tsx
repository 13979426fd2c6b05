import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { Grid } from '@/components/layout/Stack';

import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends SheetProps, PropsWithChildren {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Runs after `onClose`. */
  onConfirm(): unknown;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    sheetProps.onClose();
    void onConfirm();
  }

  return (
    <Sheet {...sheetProps}>
      {!!message && <AppText>{message}</AppText>}
      {children}
      <Grid>
        <Button variant="secondary" label={cancelLabel ?? t('common.cancel')} onPress={sheetProps.onClose} />
        <Button variant={isDestructive ? 'danger' : 'primary'} label={confirmLabel} onPress={handleConfirm} />
      </Grid>
    </Sheet>
  );
}
