import type { TFunction } from 'i18next';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { OlderPageFooter } from '@/components/feedback/OlderPageFooter';
import { IconButton } from '@/components/forms/IconButton';
import { Section } from '@/components/layout/Section';
import { formatAmount } from '@/domain/materials/formatAmount';
import { getReversalError } from '@/domain/materials/reverseStockMove';
import type { Bin, Item, StockMove } from '@/domain/materials/types';
import { useCanSubmit } from '@/hooks/data/useCanSubmit';
import { useCurrentUser, useHistoricalRecord, useRecord } from '@/hooks/data/useRecords';
import { useSheetSubject } from '@/hooks/data/useSheetSubject';
import { formatStockMoveKind } from '@/lib/formatStockMoves';
import { formatDateTime } from '@/lib/formatTime';

import { ReversalSheet } from './ReversalSheet';
import { useBinMoves } from './useBinMoves';

interface RecentMovesProps {
  bin: Bin;
  item: Item;
}

function formatMoveTitle(t: TFunction, move: StockMove, { bin, item }: RecentMovesProps): string {
  const { toBinId, qty } = move;
  return `${formatStockMoveKind(t, move)} ${toBinId === bin.id ? '+' : '−'}${formatAmount(qty, item)}`;
}

function MoveCard({ move, bin, item, onUndo }: RecentMovesProps & { move: StockMove; onUndo?(): void }) {
  const { t } = useTranslation();
  const user = useRecord('users', move.userId);
  const project = useHistoricalRecord('projects', move.projectId);
  const actorText = [user?.displayName, project?.name].filter(Boolean).join(' · ');
  const isInflow = move.toBinId === bin.id;
  const title = formatMoveTitle(t, move, { bin, item });
  return (
    <ListCard
      icon={isInflow ? ArrowDownToLine : ArrowUpFromLine}
      tone={isInflow ? 'success' : 'neutral'}
      title={title}
      subtitle={`${actorText}\n${formatDateTime(t, move.occurredAt)}`}
      pills={
        (move.adjustFlag || !!move.reversalMoveId) && (
          <>
            {move.adjustFlag && (
              <StatusPill
                tone="warning"
                label={t('materials.clamped', { amount: formatAmount(move.requestedQty, item) })}
              />
            )}
            {!!move.reversalMoveId && (
              <StatusPill tone="neutral" icon={Undo2} label={t('stockReversal.reversed')} />
            )}
          </>
        )
      }
      trailing={
        onUndo && <IconButton icon={Undo2} label={`${t('common.undo')}: ${title}`} onPress={onUndo} />
      }
    />
  );
}

export function RecentMoves(props: RecentMovesProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const canReverse = useCanSubmit('reverseStockMove');
  const { moves, pager } = useBinMoves(props.bin);
  const isReversible = (move: StockMove) => canReverse && !getReversalError(move, user);
  const [reversedMove, setReversedMove] = useSheetSubject<StockMove>((move, view) =>
    isReversible(view.getRecord('stockMoves', move.id) ?? move),
  );
  if (props.bin.changedAt === null) return null;
  return (
    <Section title={t('materials.recentMoves')}>
      {moves.map((move) => (
        <MoveCard
          key={move.id}
          {...props}
          move={move}
          onUndo={isReversible(move) ? () => setReversedMove(move) : undefined}
        />
      ))}
      <OlderPageFooter
        pager={pager}
        label={t('materials.olderMoves')}
        failureMessage={t('materials.olderMovesFailed')}
      />
      {reversedMove && (
        <ReversalSheet
          moveId={reversedMove.id}
          subtitle={formatMoveTitle(t, reversedMove, props)}
          onClose={() => setReversedMove(null)}
        />
      )}
    </Section>
  );
}
