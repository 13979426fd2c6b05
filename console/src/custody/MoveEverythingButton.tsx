import { Button } from '@mantine/core';
import { ArrowRightLeft } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/console/src/hooks/useDialog';
import type { Tool } from '@/domain/tools/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

import { MoveToolsDialog } from './MoveToolsDialog';
import { WarehouseRoleButton } from './WarehouseRoleButton';

/** Moves all `tools` of a person or place. */
export function MoveEverythingButton({ tools }: { tools: readonly Tool[] }) {
  const { t } = useTranslation();
  const canMove = useCanSubmit('checkInTools');
  const [dialog, openDialog] = useDialog();
  const label = t('console.custody.moveEverything');
  return (
    <>
      {tools.length > 0 && <WarehouseRoleButton />}
      {tools.length > 0 && canMove && (
        <Button
          leftSection={<ArrowRightLeft size={16} />}
          onClick={() => openDialog((props) => <MoveToolsDialog title={label} tools={tools} {...props} />)}
        >
          {label}
        </Button>
      )}
      {dialog}
    </>
  );
}
