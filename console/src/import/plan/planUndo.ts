import { countBy } from 'es-toolkit';

import { IMPORTED_COLLECTIONS, type ImportOrigin } from '@/domain/imports/types';
import { isKeptByUndo, MAX_UNDO_LINE_COUNT } from '@/domain/imports/undoImport';
import type { User } from '@/domain/people/types';
import { listPlaceChain } from '@/domain/places/placeTree';
import { RecordOverlay } from '@/domain/records/RecordOverlay';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { RecordReader } from '@/domain/records/types';
import { findCategory } from '@/domain/tools/categories';

import type { RecordCounts } from './importPlan';
import { packLines, toPlannedLines, type PlannedOperation } from './packLines';
import { mapInSteps, type Steps } from './steps';

export interface UndoPlan {
  removedCounts: RecordCounts;
  keptCounts: RecordCounts;
  operations: PlannedOperation[];
}

/** Collects the IDs that the remaining records and their history name, for which the server has no index. */
function* collectMentionedIds(source: RecordSource, remaining: RecordReader): Steps<Set<unknown>> {
  const ids = new Set<unknown>();
  const addIds = (...mentionedIds: unknown[]) => mentionedIds.forEach((id) => ids.add(id));
  const getCategoryId = (name: string | null) => findCategory(source, name ?? '')?.id;
  yield* mapInSteps(source.listRecords('tools'), (tool) => {
    if (remaining.getRecord('tools', tool.id))
      addIds(tool.lastSeenPlaceId, tool.lastHolderUserId, getCategoryId(tool.category));
  });
  yield* mapInSteps(source.listRecords('toolEvents'), (event) => {
    if (remaining.getRecord('tools', event.toolId)) addIds(event.placeId, event.toUserId);
  });
  for (const { lines } of source.listRecords('equipmentRequests'))
    for (const line of lines) addIds(line.itemId, getCategoryId(line.category));
  for (const { participantIds } of source.listRecords('conversations')) addIds(...participantIds);
  return ids;
}

/** Collects the units of each pool of which an imported unit has been used, because a pool stays whole. */
function* collectUsedPoolUnitIds(source: RecordSource, user: User): Steps<Set<unknown>> {
  const unitIdLists = yield* mapInSteps(source.listRecords('pools'), ({ toolIds, isDissolved }) => {
    const origins = toolIds.flatMap((id) => source.getRecord('importOrigins', id) ?? []);
    return !isDissolved && origins.some((origin) => isKeptByUndo(source, user, origin)) ? toolIds : [];
  });
  return new Set(unitIdLists.flat());
}

/** Returns what undoing an import would remove, and what it would keep because it has been used. Writes nothing. */
export function* planUndo(source: RecordSource, user: User, importId: string): Steps<UndoPlan> {
  const origins = source.queryRecords('importOrigins', 'importId', importId);
  const remaining = new RecordOverlay(source);
  const removedOrigins: ImportOrigin[] = [];
  const keptOrigins: ImportOrigin[] = [];
  const getDepth = ({ id }: ImportOrigin) => listPlaceChain(source, id).length;
  let mentionedIds = yield* collectUsedPoolUnitIds(source, user);
  for (const collection of IMPORTED_COLLECTIONS) {
    const candidates = origins.filter(
      (origin) => origin.collection === collection && source.getRecord(collection, origin.id),
    );
    if (collection === 'places') candidates.sort((left, right) => getDepth(right) - getDepth(left));
    for (const origin of candidates) {
      const isKept = mentionedIds.has(origin.id) || isKeptByUndo(remaining, user, origin);
      (isKept ? keptOrigins : removedOrigins).push(origin);
      if (!isKept) remaining.writeRecord(collection, { id: origin.id, isDeleted: true });
      yield;
    }
    if (collection === 'tools') mentionedIds = yield* collectMentionedIds(source, remaining);
  }
  const lines = toPlannedLines(removedOrigins.map(({ id }) => ({ recordId: id })));
  return {
    removedCounts: countBy(removedOrigins, (origin) => origin.collection),
    keptCounts: countBy(keptOrigins, (origin) => origin.collection),
    operations: yield* packLines('undoImport', importId, lines, MAX_UNDO_LINE_COUNT),
  };
}
