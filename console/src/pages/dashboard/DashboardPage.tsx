import { Stack } from '@mantine/core';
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

export function DashboardPage() {
  const { t } = useTranslation();
  const canInvite = useCanSubmit('invitePerson');
  const placeValues = usePlaceValues();
  return (
    <Page title={t('console.sections.dashboard')}>
      {canInvite && <Checklist />}
      <AttentionList />
      {placeValues.rows.some((row) => row.toolCount > 0) ? (
        <CardGrid minWidth={440} autoFlow="auto-fit">
          <Stack miw={0}>
            <ActivityPanel />
            <StatusChart />
          </Stack>
          <Stack miw={0}>
            <ValuePanel {...placeValues} />
            <PlaceChart rows={placeValues.rows} />
          </Stack>
        </CardGrid>
      ) : (
        <ValuePanel {...placeValues} />
      )}
    </Page>
  );
}
