import { groupBy, sortBy, uniq } from 'es-toolkit';
import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { applyLines, defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { Timestamp } from '@/domain/records/types';
import { idSchema } from '@/domain/schemas';

import { formatAmount } from './formatAmount';
import { addQuantities, quantitySchema, subtractQuantities, sumQuantities } from './quantity';
import { reconcileDraft } from './reorders';
import { listMovesAfter, recordMove } from './stockLedger';
import { isPhysicalMove } from './stockLevels';
import type { Bin, Quantity, StockMove } from './types';

export const MAX_COUNTED_BIN_COUNT = 200;

const countLineSchema = z.object({
  binId: idSchema,
  countedQty: quantitySchema,
  /** How long before the submission this bin was counted. */
  ageMs: z.number().min(0).default(0),
  /** The bin's `changedAt` on the user's phone when it was counted. */
  seenChangedAt: z.number().nullish(),
});

type CountLine = z.output<typeof countLineSchema>;

/** A change that the phone already knew precedes the count, whatever the phone's clock says. */
function getCountTime(context: OperationContext, bin: Bin, line: CountLine): Timestamp {
  const knownChangeTime = line.seenChangedAt === bin.changedAt ? bin.changedAt : null;
  return Math.max(context.occurredAt - line.ageMs, knownChangeTime ?? 0);
}

/** Makes `line` the truth at its time, and returns the balance that the records gave for that time. */
function applyCountLine(context: OperationContext, bin: Bin, line: CountLine): Quantity {
  const countedAt = getCountTime(context, bin, line);
  const laterMoves = sortBy(listMovesAfter(context, bin, countedAt), ['occurredAt']);
  const getSign = (move: StockMove) => (move.toBinId === bin.id ? 1 : -1);
  const laterChange = sumQuantities(laterMoves.map((move) => getSign(move) * move.qty));
  const expectedQty = Math.max(0, subtractQuantities(bin.balance, laterChange));
  if (countedAt < (bin.countedAt ?? 0)) return expectedQty;

  // `requestedQty` is what physically moved: a clamp came from the balance that this count corrects.
  const balance = laterMoves
    .filter(isPhysicalMove)
    .reduce(
      (sum, move) => Math.max(0, addQuantities(sum, getSign(move) * move.requestedQty)),
      line.countedQty,
    );
  const difference = subtractQuantities(balance, bin.balance);
  if (difference !== 0) {
    recordMove(context, {
      kind: 'adjust',
      itemId: bin.itemId,
      qty: Math.abs(difference),
      occurredAt: countedAt,
      ...(difference > 0 ? { toBinId: bin.id } : { fromBinId: bin.id }),
    });
  }
  context.updateRecord('bins', bin.id, { countedAt, changedAt: Math.max(bin.changedAt ?? 0, countedAt) });
  return expectedQty;
}

/** Sets the balances of the counted bins, and records one count for each of their places. */
export const countStock = defineOperation({
  schema: z.object({
    lines: z
      .array(countLineSchema)
      .min(1)
      .max(MAX_COUNTED_BIN_COUNT)
      .refine(
        (lines) => uniq(lines.map((line) => line.binId)).length === lines.length,
        'bins must be distinct',
      ),
  }),
  roles: ['warehouse'],
  isAllowedInDemo: true,
  listReads: ({ lines }) =>
    toRecordKeys(
      'bins',
      lines.map((line) => line.binId),
    ),
  summarizePayload({ lines: [line, ...otherLines] }, reader) {
    const item = reader.getRecord('items', reader.getRecord('bins', line?.binId)?.itemId);
    return line && otherLines.length === 0 ? { amount: formatAmount(line.countedQty, item) } : {};
  },
  applyPayload(context, { lines }) {
    const results: { bin: Bin; countedQty: Quantity; expectedQty: Quantity }[] = [];
    const outcome = applyLines(
      context,
      lines,
      (line) => line.binId,
      (line) => {
        const bin = context.requireRecord('bins', line.binId);
        // Reading every item before the first one is required lets the server load them in one round.
        context.getRecord('items', bin.itemId);
        results.push({ bin, countedQty: line.countedQty, expectedQty: applyCountLine(context, bin, line) });
      },
    );
    for (const [placeId, placeResults] of Object.entries(groupBy(results, ({ bin }) => bin.placeId))) {
      context.createRecord('counts', {
        heldToolIds: [],
        placeId,
        method: 'scan',
        results: {
          kind: 'stock',
          bins: placeResults.map(({ bin, ...quantities }) => ({ binId: bin.id, ...quantities })),
        },
        userId: context.user.id,
        occurredAt: context.occurredAt,
        at: context.now,
      });
    }
    for (const itemId of uniq(results.map(({ bin }) => bin.itemId))) reconcileDraft(context, itemId);
    return outcome;
  },
});
