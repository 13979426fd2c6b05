import type { TFunction } from 'i18next';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { LoadingState } from '@/components/feedback/LoadingState';
import { Notice } from '@/components/feedback/Notice';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { Sheet } from '@/components/sheets/Sheet';
import { formatAmount } from '@/domain/materials/formatAmount';
import { isCountedSince } from '@/domain/materials/stockLevels';
import type { StockMove } from '@/domain/materials/types';
import { getPlaceLabel } from '@/domain/places/placeTree';
import type { RecordReader } from '@/domain/records/types';
import { useOperation } from '@/hooks/data/useOperation';
import { useRecordSelector } from '@/hooks/data/useRecords';
import { useRestoredRecord } from '@/hooks/useRestoredRecord';

function describeEffects(t: TFunction, reader: RecordReader, move: StockMove): string {
  const amount = formatAmount(move.qty, reader.getRecord('items', move.itemId));
  const project = reader.getRecord('projects', move.projectId);

  function describeBin(binId: string | null, effect: 'binGains' | 'binLoses') {
    const bin = reader.getRecord('bins', binId);
    if (!bin) return null;
    const placeName = getPlaceLabel(reader, bin.placeId);
    return t(`stockReversal.${isCountedSince(bin, move) ? 'binCounted' : effect}`, { amount, placeName });
  }

  return [
    describeBin(move.toBinId, 'binLoses'),
    describeBin(move.fromBinId, 'binGains'),
    project && t('stockReversal.projectCorrected', { projectName: project.name }),
    move.reorderId && t('stockReversal.orderCorrected'),
  ]
    .filter(Boolean)
    .join(' ');
}

interface ReversalSheetProps {
  moveId: string;
  subtitle: string;
  onClose(): void;
}

export function ReversalSheet({ moveId, ...props }: ReversalSheetProps) {
  const { t } = useTranslation();
  const [move, { hasFailed }] = useRestoredRecord('stockMoves', moveId);
  const message = useRecordSelector((view) => move && describeEffects(t, view, move));
  const [reverseStockMove] = useOperation('reverseStockMove');
  const sheetProps = { ...props, icon: Undo2, title: t('stockReversal.title') };
  if (!move) {
    return (
      <Sheet {...sheetProps}>
        {hasFailed ? <Notice tone="warning" message={t('materials.olderMovesFailed')} /> : <LoadingState />}
      </Sheet>
    );
  }
  return (
    <ConfirmSheet
      {...sheetProps}
      message={message}
      confirmLabel={t('common.undo')}
      onConfirm={() => reverseStockMove({ moveId }, { successText: t('stockReversal.reversed') })}
    />
  );
}
