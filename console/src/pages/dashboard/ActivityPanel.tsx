import { Box, Group, Text } from '@mantine/core';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { RecordLink } from '@/console/src/components/RecordLink';
import { getUserName } from '@/console/src/tables/useColumns';
import { includeRemovedRecords } from '@/domain/removal/includeRemovedRecords';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useCurrentMinute } from '@/hooks/interface/useToday';
import { formatDateTime } from '@/lib/formatTime';
import { formatToolEvent } from '@/lib/formatToolEvent';

import { listRecentActivity, type Activity } from './recentActivity';

function ActivityRow({ event, toolCount }: Activity) {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { toolName, eventText, userName } = useRecordSelector((view) => {
    const source = includeRemovedRecords(view);
    return {
      toolName: source.getRecord('tools', event.toolId)?.name,
      eventText: formatToolEvent(t, source, event),
      userName: getUserName(source, event.userId),
    };
  });
  return (
    <Group wrap="nowrap" align="flex-start">
      <Box flex={1} miw={0} style={{ overflowWrap: 'anywhere' }}>
        <Text size="sm" fw={600}>
          <RecordLink collection="tools" id={event.toolId}>
            {toolName}
          </RecordLink>{' '}
          {toolCount > 1 && t('console.dashboard.otherTools', { otherCount: toolCount - 1 })}
        </Text>
        <Text size="sm" c="dimmed">
          {eventText}
        </Text>
      </Box>
      <Box ta="right" maw="40%">
        <Text size="sm" truncate>
          <RecordLink collection="users" id={event.userId}>
            {userName}
          </RecordLink>
        </Text>
        <Text size="sm" c="dimmed">
          {formatDateTime(t, event.occurredAt, now)}
        </Text>
      </Box>
    </Group>
  );
}

export function ActivityPanel() {
  const { t } = useTranslation();
  const { isComplete, isFetching } = useHistoryLoad();
  // History loads in portions and not by date, so each portion would sort all events and replace the rows.
  const activities = useRecordSelector(
    useCallback((view) => (isFetching ? [] : listRecentActivity(view)), [isFetching]),
  );
  return (
    <Panel title={t('console.dashboard.activity')}>
      {activities.map((activity) => (
        <ActivityRow key={activity.event.id} {...activity} />
      ))}
      {activities.length === 0 && (
        <Text c="dimmed">{t(isComplete ? 'console.dashboard.noActivity' : 'common.loading')}</Text>
      )}
    </Panel>
  );
}
