import { CirclePause, CirclePlay, Pencil } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/console/src/components/Dialog';
import type { OpenDialog } from '@/console/src/hooks/useDialog';
import type { RowAction } from '@/console/src/tables/RowMenu';
import { createEdit } from '@/domain/editedFields';
import type { InspectionSchedule } from '@/domain/inspections/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordView } from '@/hooks/data/useRecords';

import { ScheduleDialog } from './ScheduleDialog';
import { getScheduleOwnerName } from './scheduleRows';

export function useScheduleActions(openDialog: OpenDialog) {
  const { t } = useTranslation();
  const view = useRecordView();
  const [updateSchedule] = useOperation('updateInspectionSchedule');
  const editSchedule = (schedule: InspectionSchedule) =>
    openDialog((props) => <ScheduleDialog schedule={schedule} {...props} />);
  const setArchived = (schedule: InspectionSchedule, isArchived: boolean) =>
    updateSchedule(
      { scheduleId: schedule.id, ...createEdit({ isArchived }, schedule) },
      { successText: t('console.common.saved') },
    );
  const askToStop = (schedule: InspectionSchedule) =>
    openDialog((props) => (
      <ConfirmDialog
        title={t('inspections.console.stopTitle', { name: schedule.name })}
        message={t('inspections.console.stopMessage', { name: getScheduleOwnerName(view, schedule) })}
        confirmLabel={t('inspections.console.stop')}
        onConfirm={() => setArchived(schedule, true)}
        {...props}
      />
    ));
  const listScheduleActions = (schedule: InspectionSchedule): RowAction[] => [
    { label: t('common.edit'), icon: Pencil, onSelect: () => editSchedule(schedule) },
    schedule.isArchived
      ? {
          label: t('inspections.console.resume'),
          icon: CirclePlay,
          onSelect: () => setArchived(schedule, false),
        }
      : {
          label: t('inspections.console.stop'),
          icon: CirclePause,
          isDestructive: true,
          onSelect: () => askToStop(schedule),
        },
  ];
  return { editSchedule, listScheduleActions };
}
