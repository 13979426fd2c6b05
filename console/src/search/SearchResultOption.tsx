import { Box, Combobox, Group, Text } from '@mantine/core';
import { Layers, type LucideIcon } from 'lucide-react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/console/src/components/IconTile';
import { SECTION_ICONS } from '@/console/src/shell/sections';

import { getResultKey, type RecordSearchResult, type SearchedCollection } from './recordSearch';

const RESULT_ICONS: Record<SearchedCollection, LucideIcon> = {
  users: SECTION_ICONS.people,
  places: SECTION_ICONS.places,
  projects: SECTION_ICONS.jobs,
  kits: SECTION_ICONS.kits,
  pools: Layers,
  tools: SECTION_ICONS.tools,
  items: SECTION_ICONS.materials,
  bins: SECTION_ICONS.bins,
};

export function SearchResultOption({ result, onSelect }: { result: RecordSearchResult; onSelect(): void }) {
  const { t } = useTranslation();
  return (
    <Combobox.Option value={getResultKey(result)} onClick={onSelect}>
      <Group gap="xs" wrap="nowrap">
        <IconTile icon={RESULT_ICONS[result.collection]} size={32} />
        <Box flex={1} miw={0}>
          <Text size="sm" fw={600} truncate>
            {result.name}
          </Text>
          <Text size="xs" c="dimmed" truncate>
            {result.detail}
          </Text>
        </Box>
        <Text size="xs" c="dimmed">
          {t(`console.search.recordTypes.${result.collection}`)}
        </Text>
      </Group>
    </Combobox.Option>
  );
}
