import { sumBy } from 'es-toolkit';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ToolSearchList } from '@/components/cards/ToolSearchList';
import { EmptyState } from '@/components/feedback/EmptyState';
import { Button } from '@/components/forms/Button';
import { SearchField } from '@/components/forms/SearchField';
import type { HeaderProps } from '@/components/layout/Header';
import { Screen } from '@/components/layout/Screen';
import { Column } from '@/components/layout/Stack';
import { colors, spacing } from '@/components/theme/tokens';
import { countScopeToolsByStatus, isToolInScope, listScopePlaceIds } from '@/domain/tools/toolScope';
import type { Tool, ToolStatus } from '@/domain/tools/types';
import { useRecordSelector } from '@/hooks/data/useRecords';
import type { ToolRoutes } from '@/screens/tools/routes';

import { StatusFilter } from './StatusFilter';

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
  status: fixedStatus,
  listHeader,
  emptyState,
  ...headerProps
}: ToolSearchScreenProps) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [selectedStatus, setSelectedStatus] = useState<ToolStatus | null>(null);
  const status = fixedStatus ?? selectedStatus;
  const placeIds = useRecordSelector((view) => listScopePlaceIds(view, { holderUserId, placeId }));
  const statusCounts = useRecordSelector(
    useCallback((view) => countScopeToolsByStatus(view, { holderUserId, placeId }), [holderUserId, placeId]),
  );
  const isIncluded = useCallback(
    (tool: Tool) =>
      (!status || tool.status === status) && isToolInScope(tool, { holderUserId, placeId }, placeIds),
    [status, holderUserId, placeId, placeIds],
  );
  const toolCount = sumBy(statusCounts, (entry) =>
    !status || entry.status === status ? entry.toolCount : 0,
  );
  const statuses = statusCounts
    .filter((entry) => entry.toolCount > 0 || entry.status === status)
    .map((entry) => entry.status);
  const isFiltered = query.trim() !== '' || selectedStatus !== null;
  const noStatusMatches = selectedStatus ? (
    <EmptyState
      icon={SearchX}
      title={t('common.noMatches')}
      message={t('tools.noMatchesWithStatus', { status: t(`toolStatuses.${selectedStatus}`) })}
    >
      <Button variant="secondary" label={t('tools.clearStatus')} onPress={() => setSelectedStatus(null)} />
    </EmptyState>
  ) : undefined;

  return (
    <Screen {...headerProps} subtitle={t('tools.toolCount', { count: toolCount })} isScrollable={false}>
      <Column gap="sm" style={styles.controls}>
        <SearchField value={query} placeholder={t('tools.searchPlaceholder')} onChange={setQuery} />
        {!fixedStatus && (statuses.length > 1 || selectedStatus) && (
          <StatusFilter statuses={statuses} value={selectedStatus} onChange={setSelectedStatus} />
        )}
      </Column>
      <ToolSearchList
        query={query}
        isIncluded={isIncluded}
        header={isFiltered ? undefined : listHeader}
        emptyState={isFiltered ? noStatusMatches : emptyState}
      />
    </Screen>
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
