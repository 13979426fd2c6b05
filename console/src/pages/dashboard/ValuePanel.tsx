import { Anchor, Group, Text } from '@mantine/core';
import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { Panel } from '@/console/src/components/Page';
import { formatUnpricedCounts } from '@/console/src/pages/reports/UnpricedNotice';
import type { PlaceValueRow } from '@/console/src/pages/reports/usePlaceValues';
import { useHistoryLoad } from '@/hooks/data/useHistoryLoad';
import { useCompany } from '@/hooks/data/useRecords';
import { formatMoney } from '@/lib/formatMoney';

const VALUE_FIELDS = [
  ['tools', 'toolCents'],
  ['stock', 'stockCents'],
] as const;

/** Absent while prices load, and for a company that has none. */
export function ValuePanel({
  rows,
  unpricedItemCount,
}: {
  rows: PlaceValueRow[];
  unpricedItemCount: number;
}) {
  const { t } = useTranslation();
  const { currency } = useCompany();
  const { isComplete } = useHistoryLoad();
  const totals = VALUE_FIELDS.map(([name, field]) => ({
    name,
    cents: sumBy(rows, (row) => row[field]),
  })).filter(({ cents }) => cents > 0);
  if (!isComplete || totals.length === 0) return null;
  const unpricedToolCount = sumBy(rows, (row) => row.unpricedToolCount);
  const unpricedText = formatUnpricedCounts(t, unpricedToolCount, unpricedItemCount);
  return (
    <Panel
      title={t('console.reports.toolValue')}
      actions={
        <Anchor component={Link} to="/reports/value" size="sm" fw={600}>
          {t('console.reports.value.title')}
        </Anchor>
      }
    >
      <Group gap="xl">
        {totals.map(({ name, cents }) => (
          <div key={name}>
            <Text ff="heading" fw={800} fz={28} lh={1.2}>
              {formatMoney(t, cents, currency)}
            </Text>
            <Text size="sm" c="dimmed">
              {t(`console.reports.value.${name}`)}
            </Text>
          </div>
        ))}
      </Group>
      {unpricedText && (
        <Text size="sm" c="dimmed">
          {unpricedText}
        </Text>
      )}
    </Panel>
  );
}
