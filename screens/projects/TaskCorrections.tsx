import { useNavigation } from '@react-navigation/native';
import Move from 'lucide-react-native/icons/move';
import Trash from 'lucide-react-native/icons/trash';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { Grid } from '@/components/layout/Stack';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import type { Task } from '@/domain/projects/types';
import { useOperation } from '@/hooks/data/useOperation';

export function TaskCorrections({ task }: { task: Task }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isConfirming, setIsConfirming] = useState(false);
  const [deleteTask] = useOperation('deleteTask');
  return (
    <>
      <Grid>
        <Button
          variant="secondary"
          isCompact
          icon={Move}
          label={t('operations.moveTaskPin')}
          onPress={() => navigation.navigate('MovePin', { taskId: task.id })}
        />
        <Button
          variant="secondary"
          isCompact
          icon={Trash}
          label={t('operations.deleteTask')}
          onPress={() => setIsConfirming(true)}
        />
      </Grid>
      {isConfirming && (
        <ConfirmSheet
          icon={Trash}
          tone="danger"
          isDestructive
          title={t('tasks.deleteTitle')}
          subtitle={task.title}
          message={t('tasks.deleteHint')}
          confirmLabel={t('tasks.delete')}
          onConfirm={() => deleteTask({ taskId: task.id })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function RestoreTaskButton({ taskId }: { taskId: string }) {
  const { t } = useTranslation();
  const [restoreTask] = useOperation('restoreTask');
  return <Button icon={Undo2} label={t('operations.restoreTask')} onPress={() => restoreTask({ taskId })} />;
}
