import { chunk } from 'es-toolkit';
import { z } from 'zod';

import { bleTagIdSchema } from '@/domain/ble/toolTags';
import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { getSeenAtPlaceChanges } from '@/domain/tools/toolRecords';

import {
  listTools,
  MAX_EXPECTED_TOOL_COUNT,
  MAX_UNEXPECTED_TOOL_COUNT,
  MAX_UNKNOWN_TAG_COUNT,
} from './tally';
import { COUNT_METHODS, isToolCount, SWEEP_WARNINGS, type Count, type ToolCountResults } from './types';

/** The tools that one operation updates, so that its commit stays small whatever the size of the count. */
const COUNT_PAGE_SIZE = 500;

/** Splits the tools that a count saw into pages. `submitCount` applies the first and `applyCountPage` each other. */
export function listCountPages(
  results: Pick<ToolCountResults, 'foundToolIds' | 'unexpectedToolIds'>,
): string[][] {
  return chunk([...results.foundToolIds, ...results.unexpectedToolIds], COUNT_PAGE_SIZE);
}

function markToolsSeen(
  context: OperationContext,
  { placeId, occurredAt }: Count,
  toolIds: string[] = [],
): void {
  for (const tool of listTools(context, toolIds)) {
    const changes = getSeenAtPlaceChanges(tool, placeId, occurredAt);
    if (changes.lastSeenPlaceId) context.updateRecord('tools', tool.id, changes);
  }
}

/** Stores what the phone found. Radio passes through walls, so it changes no custody. */
const submitCount = defineOperation({
  schema: z
    .object({
      placeId: idSchema,
      method: z.enum(COUNT_METHODS),
      foundToolIds: z.array(idSchema).max(MAX_EXPECTED_TOOL_COUNT),
      missingToolIds: z.array(idSchema).max(MAX_EXPECTED_TOOL_COUNT),
      unexpectedToolIds: z.array(idSchema).max(MAX_UNEXPECTED_TOOL_COUNT),
      unknownTagIds: z.array(bleTagIdSchema).max(MAX_UNKNOWN_TAG_COUNT),
      sweepWarning: z.enum(SWEEP_WARNINGS).nullable().default(null),
    })
    .refine(({ foundToolIds, missingToolIds, unexpectedToolIds, unknownTagIds }) => {
      const ids = [...foundToolIds, ...missingToolIds, ...unexpectedToolIds, ...unknownTagIds];
      return new Set(ids).size === ids.length;
    }, 'each tool ID and tag ID must occur once'),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: (payload) => [
    ...toRecordKeys('places', [payload.placeId]),
    ...toRecordKeys('tools', [payload.missingToolIds[0], ...(listCountPages(payload)[0] ?? [])]),
  ],
  applyPayload(context, { placeId, method, ...lists }) {
    const firstMissingTool = context.getRecord('tools', lists.missingToolIds[0]);
    const count = context.createRecord('counts', {
      placeId: context.requireRecord('places', placeId).id,
      method,
      results: { kind: 'tools', ...lists },
      userId: context.user.id,
      occurredAt: context.occurredAt,
      at: context.now,
    });
    markToolsSeen(context, count, listCountPages(lists)[0]);
    if (!firstMissingTool) return;
    const recipientIds = [
      ...listUserIdsWithRole(context, 'warehouse'),
      getRootPlace(context, placeId)?.responsibleUserId,
    ];
    notifyUsers(context, recipientIds, {
      kind: 'count_missing_tools',
      targetType: 'counts',
      targetId: count.id,
      params: {
        placeName: getPlaceLabel(context, placeId),
        toolName: firstMissingTool.name,
        count: lists.missingToolIds.length,
      },
    });
  },
});

const applyCountPage = defineOperation({
  schema: z.object({ countId: idSchema, pageIndex: z.int().min(1) }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  listReads: ({ countId }) => toRecordKeys('counts', [countId]),
  applyPayload(context, { countId, pageIndex }) {
    const count = context.requireRecord('counts', countId);
    if (count.userId !== context.user.id) throw new OperationError('permission_denied');
    const toolIds = isToolCount(count) && listCountPages(count.results)[pageIndex];
    if (!toolIds) throw new OperationError('invalid_payload', { field: 'pageIndex' });
    markToolsSeen(context, count, toolIds);
  },
});

export const countOperations = { submitCount, applyCountPage };
