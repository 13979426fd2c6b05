import { Button } from '@mantine/core';
import { Warehouse } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import { useDialog, type DialogProps } from '@/console/src/hooks/useDialog';
import { SideEffectsNotice } from '@/console/src/pages/people/SideEffectsNotice';
import { createEdit } from '@/domain/editedFields';
import { hasRole } from '@/domain/roles';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useOperation } from '@/hooks/data/useOperation';
import { useCurrentUser } from '@/hooks/data/useRecords';

const WAREHOUSE_ADMINISTRATOR = { role: 'warehouse', isAdmin: true } as const;

function WarehouseRoleDialog({ onClose }: DialogProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [changeRole, isSubmitting] = useOperation('changeRole');
  const payload = { userId: user.id, ...createEdit(WAREHOUSE_ADMINISTRATOR, user) };
  return (
    <ConfirmDialog
      title={t('console.custody.takeRole')}
      message={t('console.custody.takeRoleHint')}
      confirmLabel={t('console.people.changeRole')}
      isDestructive={false}
      isLoading={isSubmitting}
      onConfirm={() => changeRole(payload, { successText: t('console.common.saved') })}
      onClose={onClose}
    >
      <SideEffectsNotice user={user} changes={WAREHOUSE_ADMINISTRATOR} />
    </ConfirmDialog>
  );
}

/** Offers the Warehouse role to an administrator who lacks it. Renders nothing for anyone else. */
export function WarehouseRoleButton() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canChangeRoles = useCanSubmit('changeRole');
  const [dialog, openDialog] = useDialog();
  if (!user.isAdmin || !canChangeRoles || hasRole(user, 'warehouse')) return null;
  return (
    <>
      <Button
        variant="default"
        leftSection={<Warehouse size={16} />}
        onClick={() => openDialog((props) => <WarehouseRoleDialog {...props} />)}
      >
        {t('console.custody.takeRole')}
      </Button>
      {dialog}
    </>
  );
}
