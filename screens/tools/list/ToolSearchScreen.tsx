import { compact, sumBy } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { ToolSearchList } from '@/components/cards/ToolSearchList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import type { HeaderProps } from '@/components/layout/Header';
import { Column } from '@/components/layout/Stack';
import { colors, spacing } from '@/components/theme/tokens';
import { MAX_MOVED_TOOL_COUNT } from '@/domain/custody/transferParts';
import { ToolSearchIndex } from '@/domain/search/ToolSearchIndex';
import { isCountedStatus, ToolModelIndex } from '@/domain/tools/ToolModelIndex';
import { isUnretired } from '@/domain/tools/toolRecords';
import {
  countScopeToolsByStatus,
  getUsualStatus,
  isToolInScope,
  listScopePlaceIds,
  listScopeTools,
} from '@/domain/tools/toolScope';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import type { Tool, DisplayStatus } from '@/domain/tools/types';
import { useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import type { ToolRoutes } from '@/screens/tools/routes';
import { SelectableToolsScreen } from '@/screens/transfers/selection/SelectableToolsScreen';

import { StatusFilter } from './StatusFilter';
import { ToolModelList } from './ToolModelList';
import { ToolSearchField } from './ToolSearchField';

/** A larger scope is listed from the search index, which a change does not sort again. */
const MAX_SORTED_TOOL_COUNT = 500;
const UNMOVABLE_STATUSES: readonly (DisplayStatus | null)[] = ['missing', 'retired', 'returned_to_vendor'];

type ToolSearchScreenProps = HeaderProps &
  ToolRoutes['ToolList'] & {
    /** Appears above the tools until the user searches or filters. */
    listHeader?: ReactElement;
    /** Appears when the scope has no tools at all. */
    emptyState: ReactElement;
  };

/** A screen that searches the tools of a scope. A fixed `status` replaces the status filter. */
export function ToolSearchScreen({
  holderUserId,
  placeId,
  modelId,
  status: fixedStatus,
  listHeader,
  emptyState,
  ...headerProps
}: ToolSearchScreenProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<DisplayStatus | null>(null);
  const status = fixedStatus ?? selectedStatus;
  const scope = { holderUserId, placeId, modelId };
  const placeIds = useRecordSelector((view) => listScopePlaceIds(view, scope));
  const statusCounts = useRecordSelector(
    useCallback(
      (view) => countScopeToolsByStatus(view, { holderUserId, placeId, modelId }),
      [holderUserId, placeId, modelId],
    ),
  );
  const candidateTools = useRecordSelector(
    useCallback(
      (view) => {
        const tools = listScopeTools(view, { holderUserId, placeId, modelId });
        return tools && tools.length <= MAX_SORTED_TOOL_COUNT ? tools : null;
      },
      [holderUserId, placeId, modelId],
    ),
  );
  const usualStatus = useRecordSelector((view) => status ?? getUsualStatus(view, scope));
  const recordView = useRecordView();
  const modelIndex = recordView.getIndex(ToolModelIndex);
  const isIncluded = useCallback(
    (tool: Tool) =>
      (!status || getDisplayStatus(recordView, tool) === status) &&
      isToolInScope(tool, { holderUserId, placeId }, placeIds) &&
      (!modelId || modelIndex.getModelId(tool) === modelId),
    [status, holderUserId, placeId, placeIds, modelId, modelIndex, recordView],
  );
  const toolCount = sumBy(statusCounts, (entry) =>
    isCountedStatus(entry.status, status) ? entry.toolCount : 0,
  );
  const statuses = statusCounts
    .filter((entry) => entry.toolCount > 0 || entry.status === status)
    .map((entry) => entry.status);
  const isFiltered = query.trim() !== '' || selectedStatus !== null;
  const isScoped = !!(holderUserId || placeId || modelId);
  const isEmpty = statuses.length === 0 && !isFiltered;
  const noStatusMatches = selectedStatus ? (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches')}
      message={t('tools.noMatchesWithStatus', { status: t(`toolStatuses.${selectedStatus}`) })}
    >
      <Button variant="secondary" label={t('tools.clearStatus')} onPress={() => setSelectedStatus(null)} />
    </EmptyState>
  ) : undefined;
  const listProps = {
    query,
    isIncluded,
    isDense: true,
    header: isFiltered || (isEmpty && !isScoped) ? undefined : listHeader,
    emptyState: isFiltered ? noStatusMatches : emptyState,
  };

  /** The match beyond the limit makes the selection refuse, instead of taking only some. */
  function listAllMatches(): Tool[] {
    return recordView.getIndex(ToolSearchIndex).searchTools({
      query,
      isIncluded: (tool) => isUnretired(tool) && isIncluded(tool),
      limit: MAX_MOVED_TOOL_COUNT + 1,
    });
  }

  return (
    <SelectableToolsScreen
      {...headerProps}
      subtitle={compact([t('tools.toolCount', { count: toolCount }), headerProps.subtitle]).join(' · ')}
      isScrollable={false}
      hasTools={toolCount > 0 && !UNMOVABLE_STATUSES.includes(status)}
      isListed={isIncluded}
      listAllTools={listAllMatches}
    >
      {!isEmpty && (
        <Column gap="sm" style={styles.controls}>
          <ToolSearchField value={query} placeholder={t('tools.searchPlaceholder')} onChange={setQuery} />
          {!fixedStatus && (statuses.length > 1 || selectedStatus) && (
            <StatusFilter statuses={statuses} value={selectedStatus} onChange={setSelectedStatus} />
          )}
        </Column>
      )}
      {isScoped ? (
        <ToolSearchList
          {...listProps}
          candidateTools={candidateTools}
          renderTool={(tool, { length }) => (
            <ToolGroupRow isDense tool={tool} quantity={length} scope={scope} usualStatus={usualStatus} />
          )}
        />
      ) : (
        <ToolModelList {...listProps} status={status} />
      )}
    </SelectableToolsScreen>
  );
}

const styles = StyleSheet.create({
  controls: {
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.cardGap,
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});
