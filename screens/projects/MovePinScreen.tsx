import { useNavigation } from '@react-navigation/native';
import Crosshair from 'lucide-react-native/icons/crosshair';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/forms/Button';
import { AppText } from '@/components/layout/AppText';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import type { PlanSheet, Task } from '@/domain/projects/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecord } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/screens/routes';

import { PlanCanvas } from './PlanCanvas';
import { PlanFrame } from './PlanFrame';
import type { Point } from './planGeometry';

function PinEditor({ task, sheet }: { task: Task; sheet: PlanSheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [seenPin] = useState<Point>({ x: task.x, y: task.y });
  const [pin, setPin] = useState(seenPin);
  const [moveTaskPin, isSubmitting] = useOperation('moveTaskPin');
  const movedTask = { ...task, ...pin };

  async function savePin(): Promise<void> {
    if (await moveTaskPin({ taskId: task.id, pin, seenPin }, { successText: t('plans.pinMoved') }))
      navigation.goBack();
  }

  return (
    <Screen
      title={t('operations.moveTaskPin')}
      subtitle={task.title}
      isScrollable={false}
      footer={
        <>
          <AppText variant="caption" isCentered>
            {t('plans.moveHint')}
          </AppText>
          <Button label={t('common.save')} isLoading={isSubmitting} onPress={savePin} />
        </>
      }
    >
      <PlanFrame
        renderPlan={(frame) => (
          <PlanCanvas
            frame={frame}
            sheet={sheet}
            tasks={[movedTask]}
            selectedTask={movedTask}
            pickLabel={t('plans.moveToCenter')}
            pickIcon={Crosshair}
            onPickPoint={({ x, y }) => setPin({ x, y })}
          />
        )}
      />
    </Screen>
  );
}

export function MovePinScreen({ route }: ScreenProps<'MovePin'>) {
  const { t } = useTranslation();
  const task = useRecord('tasks', route.params.taskId);
  const sheet = useRecord('planSheets', task?.sheetId);
  if (!task || !sheet) return <MissingRecordScreen title={t('operations.moveTaskPin')} />;
  return <PinEditor key={task.id} task={task} sheet={sheet} />;
}
