import { z } from 'zod';

import { getReceiverUserId } from '@/domain/custody/destinations';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import type { RecordTransaction } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { ensureJobProject } from '@/domain/places/jobProjects';
import { getRootPlace, listPlaceChain, listPlaceIdsWithin, MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { requireStoragePlace } from '@/domain/places/repairShops';
import { PLACE_TYPES, type Place, type PlaceType } from '@/domain/places/types';
import type { RecordKey } from '@/domain/records/types';
import { canHoldTools } from '@/domain/roles';
import { idSchema, nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import { listIncomingLines, listPlaceTools } from './placeContents';
import { updatePlaceTools } from './placeTypes';

export function canHaveResponsibleUser(type: PlaceType): boolean {
  return type === 'van' || type === 'jobsite';
}

export const placeSchema = z
  .object({
    name: nameSchema,
    type: z.enum(PLACE_TYPES),
    /** Ignored unless `type` is `area`. */
    parentPlaceId: idSchema.nullable().default(null),
    /** Ignored unless `type` is `van` or `jobsite`. */
    responsibleUserId: idSchema.nullable().default(null),
  })
  .refine((place) => place.type !== 'area' || place.parentPlaceId !== null, {
    path: ['parentPlaceId'],
    params: { messageKey: 'required' },
  });

type PlaceFields = z.output<typeof placeSchema>;

function listPlaceReads({ parentPlaceId, responsibleUserId }: PlaceFields): RecordKey[] {
  return [...toRecordKeys('places', [parentPlaceId]), ...toRecordKeys('users', [responsibleUserId])];
}

/** Returns whether a place other than `ownPlaceId` has `name` inside `parentPlaceId`. */
export function isPlaceNameTaken(
  transaction: RecordTransaction,
  { name, parentPlaceId }: Pick<Place, 'name' | 'parentPlaceId'>,
  ownPlaceId: string | null,
): boolean {
  const nameKey = foldText(name);
  return transaction
    .queryRecords('places', 'companyId', transaction.companyId)
    .some(
      (place) =>
        place.id !== ownPlaceId && place.parentPlaceId === parentPlaceId && foldText(place.name) === nameKey,
    );
}

/** Returns the fields to store for the place with `placeId`, which is null for a new place. */
function validatePlace(
  transaction: RecordTransaction,
  input: PlaceFields,
  placeId: string | null,
): PlaceFields {
  const { name, type } = input;
  const parentPlaceId = type === 'area' ? input.parentPlaceId : null;
  const responsibleUserId = canHaveResponsibleUser(type) ? input.responsibleUserId : null;
  const isNameTaken = isPlaceNameTaken(transaction, { name, parentPlaceId }, placeId);
  if (parentPlaceId) requireStoragePlace(transaction, parentPlaceId);
  if (isNameTaken) throw new OperationError('place_name_taken', { name });
  if (responsibleUserId && !canHoldTools(transaction.getRecord('users', responsibleUserId)))
    throw new OperationError('responsible_user_unavailable');
  return { name, type, parentPlaceId, responsibleUserId };
}

function assertDepth(depth: number): void {
  if (depth > MAX_PLACE_DEPTH) throw new OperationError('place_too_deep', { maximum: MAX_PLACE_DEPTH });
}

export function addPlace(transaction: RecordTransaction, input: PlaceFields, index?: number): Place {
  const fields = validatePlace(transaction, input, null);
  assertDepth(listPlaceChain(transaction, fields.parentPlaceId).length + 1);
  const place = transaction.createRecord(
    'places',
    { ...fields, companyId: transaction.companyId, createdAt: transaction.now },
    index,
  );
  ensureJobProject(transaction, place.id);
  return place;
}

/** Returns the number of levels that `place` and its areas, together `placeIds`, take up. */
function countLevels(transaction: RecordTransaction, place: Place, placeIds: string[]): number {
  const getDepth = (placeId: string | null) => listPlaceChain(transaction, placeId).length;
  return Math.max(...placeIds.map(getDepth)) - getDepth(place.parentPlaceId);
}

/** Throws unless the places `placeIds`, which take up `levelCount` levels, can be inside `parentPlaceId`. */
function assertMovable(
  transaction: RecordTransaction,
  placeIds: string[],
  levelCount: number,
  parentPlaceId: string,
): void {
  if (placeIds.includes(parentPlaceId)) throw new OperationError('place_cycle');
  assertDepth(listPlaceChain(transaction, parentPlaceId).length + levelCount);
}

export const createPlace = defineOperation({
  schema: placeSchema,
  roles: ['manager'],
  listReads: listPlaceReads,
  applyPayload(context, payload) {
    addPlace(context, payload);
  },
});

export const updatePlace = defineOperation({
  schema: placeSchema.safeExtend({ ...EDIT_FIELDS, placeId: idSchema }),
  roles: ['manager'],
  listReads: (edit) => [...toRecordKeys('places', [edit.placeId]), ...listPlaceReads(edit)],
  applyPayload(context, { placeId, ...edit }) {
    const incomingLines = listIncomingLines(context, placeId);
    const place = context.requireRecord('places', placeId);
    const placeIds = listPlaceIdsWithin(context, placeId);
    const previousRootType = getRootPlace(context, placeId)?.type;
    const levelCount = countLevels(context, place, placeIds);
    const changes = applyEdit(context, 'places', placeId, edit);
    const fields = validatePlace(context, { ...place, ...changes }, placeId);
    if (fields.parentPlaceId) assertMovable(context, placeIds, levelCount, fields.parentPlaceId);
    context.updateRecord('places', placeId, fields);

    const rootType = getRootPlace(context, placeId)?.type;
    if (rootType !== previousRootType) {
      // The type of the root decides who answers a transfer, and a stay at a repair shop has a record of its own.
      if (incomingLines.length > 0)
        throw new OperationError('place_has_incoming_tools', {
          name: place.name,
          count: incomingLines.length,
        });
      if ([rootType, previousRootType].includes('repair_shop') && listPlaceTools(context, placeId).length > 0)
        throw new OperationError('place_in_use', { name: place.name });
      updatePlaceTools(context, placeId);
    }
    if (
      changes.type === 'repair_shop' &&
      (placeIds.length > 1 || context.queryRecords('bins', 'placeId', placeId).length > 0)
    )
      throw new OperationError('place_has_storage', { name: place.name });
    if (place.type === 'warehouse' && context.queryRecords('places', 'type', 'warehouse').length === 0)
      throw new OperationError('last_warehouse');
    for (const line of incomingLines) {
      const receiverUserId = getReceiverUserId(context, line);
      if (receiverUserId !== line.receiverUserId)
        context.updateRecord('transferLines', line.id, { receiverUserId });
    }
  },
});
