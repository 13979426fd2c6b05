import { Anchor, Box, Center, Group, Progress, Text } from '@mantine/core';
import { orderBy, sumBy } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';

import { colors, tones } from '@/components/theme/tokens';
import { Panel } from '@/console/src/components/Page';
import type { PlaceValueRow } from '@/console/src/pages/reports/usePlaceValues';
import { countToolsByStatus } from '@/domain/tools/homeSummary';
import type { DisplayStatus } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';

import { DonutChart } from './DonutChart';

const MAX_PLACE_BAR_COUNT = 8;
const STATUS_COLORS: Record<DisplayStatus, string> = {
  available: tones.success.text,
  in_use: tones.info.text,
  in_transit: colors.accent,
  damaged: tones.danger.text,
  missing: colors.navy,
  retired: colors.inputBorder,
  at_shop: tones.warning.text,
  returned_to_vendor: tones.neutral.text,
};

function ChartRow({ path, value, children }: PropsWithChildren<{ path: string; value: number }>) {
  const { t } = useTranslation();
  return (
    <Link to={path} className="link-card chart-row">
      {children}
      <Text component="span" fw={700} ta="right" miw={48} ml="auto">
        {t('console.common.number', { value })}
      </Text>
    </Link>
  );
}

export function StatusChart() {
  const { t } = useTranslation();
  const segments = useRecordSelector(countToolsByStatus).map(({ status, toolCount }) => ({
    name: t(`toolStatuses.${status}`),
    value: toolCount,
    color: STATUS_COLORS[status],
    listPath: `/tools?status=${status}`,
  }));
  return (
    <Panel title={t('console.dashboard.byStatus')}>
      <Group justify="center" gap="xl">
        {/* The rows beside the chart carry the same figures and links for the keyboard and screen readers. */}
        <Box pos="relative" aria-hidden>
          <Center pos="absolute" inset={0} ff="heading" fw={800} fz={28}>
            {t('console.common.number', { value: sumBy(segments, (segment) => segment.value) })}
          </Center>
          <DonutChart segments={segments} />
        </Box>
        <Box flex="1 1 11.25rem">
          {segments.map(({ name, value, color, listPath }) => (
            <ChartRow key={listPath} path={listPath} value={value}>
              <Box w={12} h={12} bdrs={4} bg={color} />
              {name}
            </ChartRow>
          ))}
        </Box>
      </Group>
    </Panel>
  );
}

export function PlaceChart({ rows }: { rows: PlaceValueRow[] }) {
  const { t } = useTranslation();
  const bars = orderBy(rows, ['toolCount'], ['desc'])
    .filter(({ toolCount }) => toolCount > 0)
    .slice(0, MAX_PLACE_BAR_COUNT);
  return (
    <Panel
      title={t('console.dashboard.byPlace')}
      actions={
        <Anchor component={Link} to="/places" size="sm" fw={600}>
          {t('common.seeAll')}
        </Anchor>
      }
    >
      <div>
        {bars.map(({ id, name, toolCount: value }) => (
          <ChartRow key={id} path={`/tools?place=${id}`} value={value}>
            <Text component="span" inherit truncate w="40%">
              {name}
            </Text>
            <Progress.Root size={14} flex={1} bg={colors.track}>
              <Progress.Section
                value={(100 * value) / (bars[0]?.toolCount ?? value)}
                color={colors.accent}
                withAria={false}
              />
            </Progress.Root>
          </ChartRow>
        ))}
      </div>
    </Panel>
  );
}
