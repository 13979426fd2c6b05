import { orderBy } from 'es-toolkit';
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line';
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line';
import { useTranslation } from 'react-i18next';

import { ListCard } from '@/components/cards/ListCard';
import { StatusPill } from '@/components/cards/StatusPill';
import { Section } from '@/components/layout/Section';
import { formatAmount } from '@/domain/materials/formatAmount';
import { listBinMoves } from '@/domain/materials/stockLevels';
import type { Item, StockMove } from '@/domain/materials/types';
import { useRecord, useRecordSelector } from '@/hooks/data/useRecords';
import { formatDateTime } from '@/lib/formatTime';

const SHOWN_MOVE_COUNT = 5;

interface RecentMovesProps {
  binId: string;
  item: Item;
}

function MoveCard({ move, binId, item }: RecentMovesProps & { move: StockMove }) {
  const { t } = useTranslation();
  const user = useRecord('users', move.userId);
  const project = useRecord('projects', move.projectId);
  const actorText = [user?.displayName, project?.name].filter(Boolean).join(' · ');
  const isInflow = move.toBinId === binId;
  return (
    <ListCard
      icon={isInflow ? ArrowDownToLine : ArrowUpFromLine}
      tone={isInflow ? 'success' : 'neutral'}
      title={`${t(`materials.moveKinds.${move.kind}`)} ${isInflow ? '+' : '−'}${formatAmount(move.qty, item)}`}
      subtitle={`${actorText}\n${formatDateTime(t, move.occurredAt)}`}
      pills={
        move.adjustFlag && (
          <StatusPill
            tone="warning"
            label={t('materials.clamped', { amount: formatAmount(move.requestedQty, item) })}
          />
        )
      }
    />
  );
}

export function RecentMoves({ binId, item }: RecentMovesProps) {
  const { t } = useTranslation();
  const moves = useRecordSelector((view) =>
    orderBy(listBinMoves(view, binId), ['occurredAt', 'id'], ['desc']).slice(0, SHOWN_MOVE_COUNT),
  );
  if (moves.length === 0) return null;
  return (
    <Section title={t('materials.recentMoves')}>
      {moves.map((move) => (
        <MoveCard key={move.id} move={move} binId={binId} item={item} />
      ))}
    </Section>
  );
}
