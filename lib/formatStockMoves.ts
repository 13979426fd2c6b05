import type { TFunction } from 'i18next';

import type { StockMove } from '@/domain/materials/types';

export function formatStockMoveKind(t: TFunction, { kind, reversedMoveId }: StockMove): string {
  return reversedMoveId && kind !== 'adjust'
    ? t(`stockReversal.kinds.${kind}`)
    : t(`materials.moveKinds.${kind}`);
}
