import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { useSelectableRow } from '@/components/cards/selectableRows';
import { ToolListCard } from '@/components/cards/ToolListCard';
import { ToolRows, type ToolSearchListProps } from '@/components/cards/ToolSearchList';
import { ToolThumbnail } from '@/components/cards/ToolThumbnail';
import { LoadingState } from '@/components/feedback/LoadingState';
import { AppText } from '@/components/layout/AppText';
import { tones } from '@/components/theme/tokens';
import { normalizeCode } from '@/domain/codes/normalizeCode';
import { getUnitPoolId } from '@/domain/pools/poolRecords';
import {
  formatMakeAndModel,
  isCountedStatus,
  ToolModelIndex,
  type ToolModel,
} from '@/domain/tools/ToolModelIndex';
import { getDisplayStatus } from '@/domain/tools/toolStatus';
import type { Tool, DisplayStatus } from '@/domain/tools/types';
import { useRecord, useRecordSelector, useRecordView } from '@/hooks/data/useRecords';
import { useModelIndexBuild } from '@/hooks/data/useToolModels';
import { useToolSearch } from '@/hooks/data/useToolSearch';

const MODEL_PAGE_SIZE = 50;
/** A model becomes one row only once the loaded matches have all of its units. */
const MATCH_PAGE_SIZE = 1000;

type ModelListProps = ToolSearchListProps & { status: DisplayStatus | null };

function ModelRow({ row, status }: { row: Tool | ToolModel; status: DisplayStatus | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const view = useRecordView();
  const modelIndex = view.getIndex(ToolModelIndex);
  const selectionProps = useSelectableRow(() =>
    modelIndex.listUnits(row.id).filter((unit) => isCountedStatus(getDisplayStatus(view, unit), status)),
  );
  const pool = useRecord('pools', 'unitCount' in row ? getUnitPoolId(row.tool) : null);
  if (!('unitCount' in row) || (row.unitCount === 1 && !pool))
    return <ToolListCard isDense tool={'unitCount' in row ? row.tool : row} usualStatus={status} />;
  const { id, tool, unitCount, statusCounts, rentedCount } = row;
  const rentedText = !status && rentedCount && t('rentals.rentedCount', { count: rentedCount });
  const availableCount = statusCounts.available ?? 0;
  return (
    <ListCard
      isDense
      testID="tool-model"
      leading={<ToolThumbnail tool={tool} />}
      title={pool?.name ?? tool.name}
      subtitle={pool ? t('pools.title') : compact([formatMakeAndModel(tool), rentedText]).join(' · ')}
      pills={
        <AppText
          variant="captionStrong"
          color={tones[!status && availableCount > 0 ? 'success' : 'neutral'].text}
        >
          {status
            ? t('tools.toolCount', { count: unitCount })
            : t('toolRecord.availableCount', { count: availableCount, total: unitCount })}
        </AppText>
      }
      onPress={() =>
        pool
          ? navigation.navigate('Pool', { poolId: pool.id })
          : navigation.navigate('ToolList', { modelId: id, status: status ?? undefined })
      }
      {...selectionProps}
    />
  );
}

/** The company's tools, with one row for all units of a model. Browsing and searching share the list, so its rows are recycled. */
export function ToolModelList({ status, ...listProps }: ModelListProps) {
  const { query, isIncluded } = listProps;
  const isBuilt = useModelIndexBuild();
  const isSearching = query.trim() !== '';
  const [limit, setLimit] = useState(MODEL_PAGE_SIZE);
  const { tools, isIndexing, loadNextPage } = useToolSearch(query, isIncluded, {
    pageSize: MATCH_PAGE_SIZE,
    isEnabled: isSearching,
  });
  const isAssetNo = tools[0]?.assetNoKey === normalizeCode(query);
  const rows = useRecordSelector<(Tool | ToolModel)[]>(
    useCallback(
      (view) => {
        if (!isBuilt || isAssetNo) return tools;
        const index = view.getIndex(ToolModelIndex);
        return isSearching ? index.groupMatches(tools, status) : index.listModels({ status, limit });
      },
      [isAssetNo, isBuilt, isSearching, limit, status, tools],
    ),
  );
  const renderRow = useCallback((row: Tool | ToolModel) => <ModelRow row={row} status={status} />, [status]);
  if (!isBuilt || isIndexing) return <LoadingState />;
  return (
    <ToolRows
      {...listProps}
      rows={rows}
      renderRow={renderRow}
      onEndReached={isSearching ? loadNextPage : () => rows.length === limit && setLimit(limit * 2)}
    />
  );
}
