import { Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';

import type { DateRange } from '@/domain/dateRange';
import { useCompany } from '@/hooks/data/useRecords';
import { formatWeekendCharges } from '@/lib/formatWeekendCharges';

/** Says which days of `range` are charged, on the screen and on paper. */
export function CostRules({ range }: { range: DateRange }) {
  const { t } = useTranslation();
  const { weekendToggleDates } = useCompany();
  return (
    <Text size="xs" c="dimmed">
      {t('console.reports.jobCost.rules')} {formatWeekendCharges(t, weekendToggleDates, range)}
    </Text>
  );
}
