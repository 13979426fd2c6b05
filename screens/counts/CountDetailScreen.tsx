import { uniq, xor } from 'es-toolkit';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ToolGroupRow } from '@/components/cards/ToolGroupRow';
import { Notice } from '@/components/feedback/Notice';
import { UnsyncedMark } from '@/components/feedback/UnsyncedMark';
import { Button } from '@/components/forms/Button';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { getCountTally, getReviewActions } from '@/domain/counts/review';
import { listToolIds } from '@/domain/counts/tally';
import { isToolCount, type ToolCount } from '@/domain/counts/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import { groupUnits, type UnitGroup } from '@/domain/pools/unitGroups';
import { useCurrentUser, useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { useRestoredRecord } from '@/hooks/useRestoredRecord';
import { formatDateTime } from '@/lib/formatTime';
import type { ScreenProps } from '@/screens/routes';

import { CountProgress } from './CountProgress';
import { ReviewCard } from './ReviewCard';
import { TallyList, type TallyGroup } from './TallyList';
import { REVIEW_ACTION_ICONS, useReviewActions } from './useReviewActions';

function getFirstGroup({ results }: ToolCount): TallyGroup {
  if (results.missingToolIds.length > 0) return 'missing';
  return results.unexpectedToolIds.length > 0 ? 'unexpected' : 'found';
}

function CountReview({ count, onDone }: { count: ToolCount; onDone(): void }) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const counter = useRecord('users', count.userId);
  const placeLabel = useRecordSelector((view) => getPlaceLabel(view, count.placeId));
  const tally = useRecordSelector(useCallback((view) => getCountTally(view, count), [count]));
  const actionsByToolId = useRecordSelector(
    useCallback((view) => getReviewActions(view, user, count), [count, user]),
  );
  const { requestAction, confirmationSheet } = useReviewActions(count);
  const [group, setGroup] = useState(getFirstGroup(count));
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const actionableTools = tally[`${group}Tools`].filter((tool) => actionsByToolId.has(tool.id));
  const hasChoice = groupUnits(actionableTools).length > 1;
  const selectedIdSet = new Set(hasChoice ? selectedIds : []);
  const selectedTools = actionableTools.filter((tool) => selectedIdSet.has(tool.id));
  const isAllSelected = selectedTools.length === actionableTools.length;
  const { sweepWarning } = count.results;

  function renderRow(row: UnitGroup) {
    if (group === 'found' || group === 'held')
      return <ToolGroupRow tool={row.tool} quantity={row.tools.length} />;
    // Units that have moved since the count are not part of its difference.
    const tools = row.tools.filter(({ id }) => actionsByToolId.has(id));
    const [tool = row.tool] = tools;
    return (
      <ReviewCard
        count={count}
        group={group}
        tool={tool}
        quantity={tools.length || row.tools.length}
        action={actionsByToolId.get(tool.id)}
        isSelected={hasChoice ? selectedIdSet.has(tool.id) : undefined}
        onToggle={() => setSelectedIds(xor(selectedIds, listToolIds(tools)))}
        onAction={(action) => requestAction(action, tools)}
      />
    );
  }

  const selectionButtons = uniq(selectedTools.flatMap((tool) => actionsByToolId.get(tool.id) ?? [])).map(
    (action) => {
      const tools = selectedTools.filter((tool) => actionsByToolId.get(tool.id) === action);
      return (
        <Button
          key={action}
          icon={REVIEW_ACTION_ICONS[action]}
          label={`${t(`counts.review.${action}.label`)} (${tools.length})`}
          onPress={() => requestAction(action, tools)}
        />
      );
    },
  );
  const header = (
    <>
      <CountProgress
        tally={tally}
        icon={count.method === 'ble' ? Bluetooth : ScanLine}
        status={t(`counts.methods.${count.method}`)}
        detail={[counter?.displayName, formatDateTime(t, count.occurredAt)].filter(Boolean).join(' · ')}
      />
      <UnsyncedMark collection="counts" id={count.id} />
      {!!sweepWarning && (
        <Notice
          tone="warning"
          title={t(`counts.sweepWarnings.${sweepWarning}.title`)}
          message={t('counts.review.uncertain')}
        />
      )}
    </>
  );
  const selectAllAction = {
    label: t(isAllSelected ? 'counts.review.selectNone' : 'counts.review.selectAll'),
    onPress: () => setSelectedIds(isAllSelected ? [] : actionableTools.map((tool) => tool.id)),
  };
  return (
    <Screen
      title={t('counts.resultTitle')}
      subtitle={placeLabel}
      isScrollable={false}
      footer={
        selectedTools.length > 0 ? selectionButtons : <Button label={t('common.done')} onPress={onDone} />
      }
    >
      <TallyList
        tally={tally}
        group={group}
        header={header}
        toolbar={
          hasChoice && (
            <Section
              title={t('counts.review.title')}
              count={actionableTools.length}
              action={selectAllAction}
            />
          )
        }
        renderRow={renderRow}
        onGroupChange={setGroup}
      />
      {confirmationSheet}
    </Screen>
  );
}

export function CountDetailScreen({ navigation, route }: ScreenProps<'CountDetail'>) {
  const { t } = useTranslation();
  const [count, restoration] = useRestoredRecord('counts', route.params.countId);
  if (!count || !isToolCount(count))
    return <MissingRecordScreen title={t('counts.resultTitle')} restoration={restoration} />;
  return <CountReview key={count.id} count={count} onDone={() => navigation.goBack()} />;
}
