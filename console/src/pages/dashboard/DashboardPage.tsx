import { Stack } from '@mantine/core';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';

import { CardGrid } from '@/console/src/components/CardGrid';
import { Page } from '@/console/src/components/Page';
import { usePlaceValues } from '@/console/src/pages/reports/usePlaceValues';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';

import { ActivityPanel } from './ActivityPanel';
import { AttentionList } from './AttentionList';
import { Checklist } from './Checklist';
import { PlaceChart, StatusChart } from './toolCharts';
import { ValuePanel } from './ValuePanel';

/** Apart from the page, so that prices, which load in portions, render only the panels that show them. */
function ToolPanels({ children }: PropsWithChildren) {
  const placeValues = usePlaceValues();
  if (!placeValues.rows.some((row) => row.toolCount > 0)) return <ValuePanel {...placeValues} />;
  return (
    <CardGrid minWidth={440} autoFlow="auto-fit">
      {children}
      <Stack miw={0}>
        <ValuePanel {...placeValues} />
        <PlaceChart rows={placeValues.rows} />
      </Stack>
    </CardGrid>
  );
}

export function DashboardPage() {
  const { t } = useTranslation();
  const canInvite = useCanSubmit('invitePerson');
  return (
    <Page title={t('console.sections.dashboard')}>
      {canInvite && <Checklist />}
      <AttentionList />
      <ToolPanels>
        <Stack miw={0}>
          <ActivityPanel />
          <StatusChart />
        </Stack>
      </ToolPanels>
    </Page>
  );
}
