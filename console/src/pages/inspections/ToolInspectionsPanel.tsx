import { Box, Button, Divider, Group, Text, Title } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/console/src/components/ActionButton';
import { Notice } from '@/console/src/components/Notice';
import { Panel } from '@/console/src/components/Page';
import { useDialog } from '@/console/src/hooks/useDialog';
import { useServices } from '@/console/src/hooks/useServices';
import { RowMenu } from '@/console/src/tables/RowMenu';
import { getInspectionStatus, isInspectable, listToolInspections } from '@/domain/inspections/dueInspections';
import type { Tool } from '@/domain/tools/types';
import { useHistoryLoad, usePendingText } from '@/hooks/data/useHistoryLoad';
import { useInspectionResults } from '@/hooks/data/useInspectionResults';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToday } from '@/hooks/interface/useToday';
import { formatScheduleSummary } from '@/lib/formatInspections';
import { formatCalendarDate } from '@/lib/formatTime';

import { InspectionResultRow } from './InspectionResultRow';
import { InspectionStatusPill } from './InspectionStatusPill';
import { ScheduleDialog } from './ScheduleDialog';
import { useScheduleActions } from './useScheduleActions';

/** One tool's schedules and results, with their dialogs. */
export function ToolInspectionsPanel({ tool }: { tool: Tool }) {
  const { t } = useTranslation();
  const today = useToday();
  const [dialog, openDialog] = useDialog();
  const { listScheduleActions } = useScheduleActions(openDialog);
  const inspections = useRecordSelector((view) => listToolInspections(view, tool));
  const { results, pager } = useInspectionResults(useServices().backend, tool.id);
  const pendingText = usePendingText(useHistoryLoad().status);
  const addSchedule = () => openDialog((props) => <ScheduleDialog toolId={tool.id} {...props} />);
  return (
    <Panel
      title={t('inspections.title')}
      description={inspections.length === 0 ? t('errors.no_inspection_schedule') : undefined}
      actions={
        isInspectable(tool) && (
          <ActionButton action={{ label: t('inspections.console.add'), icon: Plus, onSelect: addSchedule }} />
        )
      }
    >
      {inspections.map((inspection) => {
        const { schedule, dueDate } = inspection;
        return (
          <Group key={schedule.id} gap="xs" align="flex-start" wrap="nowrap">
            <Box flex={1} miw={0} style={{ overflowWrap: 'anywhere' }}>
              <Group gap="xs" mb={4}>
                <Text fw={600}>{schedule.name}</Text>
                <InspectionStatusPill status={getInspectionStatus(inspection, today)} />
              </Group>
              <Text size="sm">
                {t('inspections.dueStatus.dueOn', { date: formatCalendarDate(t, dueDate) })}
              </Text>
              <Text size="sm" c="dimmed">
                {formatScheduleSummary(t, inspection)}
                {!schedule.toolId && ` · ${t('inspections.console.fromCategory')}`}
              </Text>
            </Box>
            <RowMenu rowName={schedule.name} actions={listScheduleActions(schedule)} />
          </Group>
        );
      })}
      {inspections.length + tool.inspectionStates.length + results.length > 0 && (
        <>
          <Divider />
          <Title order={3} size="h5">
            {t('inspections.latestResults')}
          </Title>
          {results.map((result) => (
            <InspectionResultRow key={result.id} result={result} openDialog={openDialog} />
          ))}
          {results.length === 0 && (
            <Text size="sm" c="dimmed">
              {pendingText ?? t('inspections.noResults')}
            </Text>
          )}
          {pager.hasFailed && <Notice tone="warning" text={t('toolCard.historyOffline')} />}
          {pager.hasOlderPage && (
            <Button
              variant="default"
              w="fit-content"
              loading={pager.isFetching}
              onClick={pager.fetchOlderPage}
            >
              {t('inspections.olderResults')}
            </Button>
          )}
        </>
      )}
      {dialog}
    </Panel>
  );
}
