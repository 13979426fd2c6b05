import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import { useCompany } from '@/hooks/data/useRecords';

/** Says which days are charged, on the screen and on paper. */
export function CostRules() {
  const { t } = useTranslation();
  const { weekendChargesEnabled } = useCompany();
  return (
    <Text size="xs" c="dimmed">
      {t('console.reports.jobCost.rules')}{' '}
      {t(`console.reports.jobCost.${weekendChargesEnabled ? 'weekendsCharged' : 'weekendsFree'}`)}
    </Text>
  );
}
