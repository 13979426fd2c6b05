import { compact, partition } from 'es-toolkit';
import type { TFunction } from 'i18next';

import type { TransferLine } from '@/domain/custody/types';
import { groupInOrder } from '@/domain/pools/unitGroups';
import { removeIdIndex } from '@/domain/records/recordIds';
import type { RecordReader, Timestamp } from '@/domain/records/types';
import type { ToolEvent, ToolEventType, ToolLocation } from '@/domain/tools/types';
import { formatReason } from '@/lib/formatMessages';

import { isToolEvent, type CustodyRecord } from './custodyHistory';

/** The events that no transfer line stands for. */
const UNLINED_EVENT_TYPES: readonly ToolEventType[] = [
  'register',
  'job_change',
  'damaged',
  'missing',
  'found',
  'repaired',
  'retire',
  'reinstate',
  'repair_start',
  'repair_cancel',
  'repair_end',
  'vendor_return',
  'vendor_return_undo',
];

export interface CustodyRow {
  id: string;
  occurredAt: Timestamp;
  title: string;
  toolId: string;
  /** Above 1 for several units of a pool. */
  quantity: number;
  origin: ToolLocation | null;
  /** Where the tool was sent or, for an event, where it was. */
  location: ToolLocation;
  userId: string;
  note: string;
}

function createLineRow(
  t: TFunction,
  subjectIds: readonly string[],
  line: TransferLine,
  quantity: number,
): CustodyRow {
  const { id, toolId, state, toType, toId } = line;
  const origin = { holderUserId: line.previousHolderUserId, expectedPlaceId: line.previousExpectedPlaceId };
  const location =
    toType === 'person'
      ? { holderUserId: toId, expectedPlaceId: line.jobsitePlaceId }
      : { holderUserId: null, expectedPlaceId: toId };
  const [wasHere, isHere] = [origin, location].map((side) =>
    compact(Object.values(side)).some((sideId) => subjectIds.includes(sideId)),
  );
  const direction = isHere ? (wasHere ? 'within' : 'in') : 'out';
  return {
    id,
    occurredAt: line.decidedAt ?? line.createdAt,
    title: t(`console.history.moves.${state === 'accepted' ? direction : state}`),
    toolId,
    quantity,
    origin,
    location,
    userId: state === 'accepted' ? line.fromUserId : (line.decidedByUserId ?? line.fromUserId),
    note: formatReason(t, line.reasonCode, line.reason),
  };
}

function createEventRow(t: TFunction, event: ToolEvent, quantity: number): CustodyRow {
  const { id, occurredAt, type, toolId, custody, userId } = event;
  return {
    id,
    occurredAt,
    title: t(`toolEvents.${type}`),
    toolId,
    quantity,
    origin: null,
    location: {
      holderUserId: custody?.responsibleUserId ?? null,
      expectedPlaceId: custody?.expectedPlaceId ?? null,
    },
    userId,
    note: formatReason(t, event.reasonCode, event.note),
  };
}

/** Lists one row for each tool of each operation. The units of a pool that moved together share one. */
export function listCustodyRows(
  t: TFunction,
  reader: RecordReader,
  subjectIds: readonly string[],
  records: readonly CustodyRecord[],
): CustodyRow[] {
  const [events, lines] = partition(records, isToolEvent);
  const getGroupId = ({ id, toolId }: CustodyRecord, ...values: unknown[]) =>
    JSON.stringify([removeIdIndex(id), reader.getRecord('tools', toolId)?.poolId ?? toolId, values]);
  const lineGroups = groupInOrder(lines, (line) =>
    getGroupId(line, line.state, line.decidedAt, line.previousHolderUserId, line.previousExpectedPlaceId),
  );
  const eventGroups = groupInOrder(
    events.filter(({ type }) => UNLINED_EVENT_TYPES.includes(type)),
    (event) => getGroupId(event, event.type, event.custody),
  );
  return [
    ...lineGroups.map(([, group]) => createLineRow(t, subjectIds, group[0], group.length)),
    ...eventGroups.map(([, group]) => createEventRow(t, group[0], group.length)),
  ];
}
