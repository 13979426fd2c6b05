import { Group, NumberInput, Stack, Text } from '@mantine/core';
import { compact } from 'es-toolkit';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getToolLocationName } from '@/domain/custody/destinations';
import { groupUnits } from '@/domain/pools/unitGroups';
import type { Tool } from '@/domain/tools/types';
import { useRecordView } from '@/hooks/data/useRecords';

/** Asks how many of each group of a pool's units an action is for. Returns the chosen tools and the fields. */
export function useUnitQuantities(allTools: readonly Tool[]): [tools: Tool[], fields: ReactNode] {
  const { t } = useTranslation();
  const view = useRecordView();
  const groups = useMemo(() => groupUnits(allTools), [allTools]);
  const [quantities, setQuantities] = useState<Record<string, number | string>>({});
  const chosenTools = useMemo(
    () => groups.flatMap(({ id, tools }) => tools.slice(0, Number(quantities[id] ?? tools.length))),
    [groups, quantities],
  );
  const fields = groups
    .filter(({ tools }) => tools.length > 1)
    .map(({ id, tool, tools }) => {
      const name = view.getRecord('pools', tool.poolId)?.name ?? tool.name;
      const source = compact([t(`toolStatuses.${tool.status}`), getToolLocationName(view, tool)]).join(' · ');
      return (
        <Group key={id} wrap="nowrap">
          <Text component="div" size="sm" fw={600} flex={1}>
            {name}
            <Text size="xs" c="dimmed">
              {source} · {t('pools.maximum', { maximum: tools.length })}
            </Text>
          </Text>
          <NumberInput
            aria-label={`${t('pools.howMany')} ${name} · ${source}`}
            w={90}
            min={0}
            max={tools.length}
            clampBehavior="strict"
            allowDecimal={false}
            allowNegative={false}
            hideControls
            value={quantities[id] ?? tools.length}
            onChange={(quantity) => setQuantities({ ...quantities, [id]: quantity })}
          />
        </Group>
      );
    });
  return [chosenTools, fields.length > 0 && <Stack gap="xs">{fields}</Stack>];
}
