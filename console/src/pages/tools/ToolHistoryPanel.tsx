import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '@/console/src/components/Page';
import { EventTimeline } from '@/console/src/history/EventTimeline';
import { OlderHistoryButton } from '@/console/src/history/OlderHistoryButton';
import { useServices } from '@/console/src/hooks/useServices';
import { useToolHistory } from '@/hooks/data/useToolHistory';

export function ToolHistoryPanel({ toolId }: { toolId: string }) {
  const { t } = useTranslation();
  const { events, ...pager } = useToolHistory(useServices().backend, toolId);
  const { fetchOlderPage, hasOlderPage } = pager;
  // The replica has only the last 30 days, in which many tools have no event.
  useEffect(fetchOlderPage, [fetchOlderPage]);
  return (
    <Panel
      title={t('toolCard.history')}
      description={events.length === 0 && !hasOlderPage ? t('toolCard.noHistory') : undefined}
    >
      <EventTimeline entries={events.map((event) => ({ event }))} />
      {hasOlderPage && <OlderHistoryButton {...pager} />}
    </Panel>
  );
}
