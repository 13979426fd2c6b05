import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Package from 'lucide-react-native/icons/package';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { LoadingState } from '@/components/feedback/LoadingState';
import { AppText } from '@/components/layout/AppText';
import { Column } from '@/components/layout/Stack';
import type { CodeMatch } from '@/domain/codes';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { getUnitPoolId } from '@/domain/pools/poolRecords';
import { groupInOrder } from '@/domain/pools/unitGroups';
import type { RecordSource } from '@/domain/records/RecordStore';
import { createTextFilter } from '@/domain/search/textFilter';
import { sortByText } from '@/domain/text';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useToolSearch } from '@/hooks/data/useToolSearch';

const MAX_SUGGESTIONS_PER_LIST = 5;
const CONTAINER_ICONS = { kit: BriefcaseBusiness, bin: Package };

export type SuggestedType = 'tool' | keyof typeof CONTAINER_ICONS;

function searchContainers(source: RecordSource, types: readonly SuggestedType[], query: string) {
  const kits = types.includes('kit') ? source.listRecords('kits') : [];
  const bins = types.includes('bin') ? source.listRecords('bins') : [];
  const containers = [
    ...kits.map(({ id, name }) => ({ type: 'kit' as const, id, name, details: [] })),
    ...bins.map(({ id, itemId, placeId }) => {
      const { name = '', sku = '' } = source.getRecord('items', itemId) ?? {};
      return { type: 'bin' as const, id, name, details: [sku, getPlaceLabel(source, placeId)] };
    }),
  ];
  const sortedContainers = sortByText(containers, ({ name }) => name);
  return createTextFilter(sortedContainers, ({ name, details }) => [name, ...details].join('\n'))(query);
}

interface CodeSuggestionsProps {
  text: string;
  /** Must keep its identity between renders. */
  types: readonly SuggestedType[];
  emptyState?: ReactNode;
  onSelect(match: CodeMatch): void;
}

/** Offers the search results for keyboard input that is no record's code. Even a single result needs a tap. */
export function CodeSuggestions({ text, types, emptyState, onSelect }: CodeSuggestionsProps) {
  const { t } = useTranslation();
  const toolSearch = useToolSearch(text);
  const { tools, isIndexing } = types.includes('tool') ? toolSearch : { tools: [], isIndexing: false };
  const containers = useRecordSelector(
    useCallback((view) => searchContainers(view, types, text), [text, types]),
  );
  if (isIndexing) return <LoadingState />;
  if (tools.length + containers.length === 0) return emptyState;
  const rows = groupInOrder(tools, (tool) => getUnitPoolId(tool) ?? tool.id);
  return (
    <Column gap="sm">
      <AppText variant="label">{t('scan.suggestions')}</AppText>
      {rows.slice(0, MAX_SUGGESTIONS_PER_LIST).map(([id, [tool, ...otherUnits]]) => (
        <ToolGroupRow
          key={id}
          tool={tool}
          quantity={otherUnits.length + 1}
          {...(id !== tool.id && { subtitle: t('pools.title'), pills: null })}
          onPress={() => onSelect({ type: 'tool', id: tool.id })}
        />
      ))}
      {containers.slice(0, MAX_SUGGESTIONS_PER_LIST).map(({ type, id, name, details }) => (
        <ListCard
          key={id}
          icon={CONTAINER_ICONS[type]}
          title={name}
          subtitle={details.filter(Boolean).join(' · ')}
          onPress={() => onSelect({ type, id })}
        />
      ))}
      {Math.max(rows.length, containers.length) > MAX_SUGGESTIONS_PER_LIST && (
        <AppText variant="caption">{t('scan.moreSuggestions')}</AppText>
      )}
    </Column>
  );
}
