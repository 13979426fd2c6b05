import { partition } from 'es-toolkit';
import { z } from 'zod';

import { bleTagIdSchema } from '@/domain/ble/toolTags';
import { applyDetections, locatedDetectionSchema } from '@/domain/detections/operations';
import { listRoleRecipientIds, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import { requireStoragePlace } from '@/domain/places/repairShops';
import {
  assertPoolReadLimit,
  listPoolReads,
  MAX_POOL_UNIT_COUNT,
  mergePoolQuantities,
  poolQuantitySchema,
} from '@/domain/pools/poolRecords';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { hasChangedSinceCount, hasHolderAndPlace, isCountOutdated } from '@/domain/tools/countEvidence';
import { getSeenAtPlaceChanges } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { COUNT_PAGE_SIZE, listCountPages } from './countPages';
import { tallyPool } from './poolTally';
import {
  createExpectationCheck,
  listToolIds,
  listTools,
  MAX_COUNTED_POOL_COUNT,
  MAX_EXPECTED_TOOL_COUNT,
  MAX_UNEXPECTED_TOOL_COUNT,
  MAX_UNKNOWN_TAG_COUNT,
} from './tally';
import { COUNT_METHODS, isToolCount, SWEEP_WARNINGS, type Count } from './types';

function markToolsSeen(context: OperationContext, count: Count, pageIndex: number): void {
  const toolIds = (isToolCount(count) && listCountPages(count.results)[pageIndex]) || [];
  for (const tool of listTools(context, toolIds)) {
    const changes = getSeenAtPlaceChanges(tool, count.placeId, count.occurredAt);
    const isRepeated = tool.lastSeenPlaceAt === count.occurredAt;
    if (changes.lastSeenPlaceId && !isRepeated) context.updateRecord('tools', tool.id, changes);
  }
}

function notifyOfMissingTools(context: OperationContext, count: Count, missingTools: Tool[]): void {
  const tools = missingTools.filter((tool) => !isCountOutdated(count, tool));
  if (!tools[0]) return;
  const recipientIds = [
    ...listRoleRecipientIds(context, 'warehouse'),
    getRootPlace(context, count.placeId)?.responsibleUserId,
  ];
  notifyUsers(context, recipientIds, {
    kind: 'count_missing_tools',
    targetType: 'counts',
    targetId: count.id,
    params: {
      placeName: getPlaceLabel(context, count.placeId),
      toolName: tools[0].name,
      count: tools.length,
    },
  });
}

/** Stores what the phone found, without IDs that name no tool. Radio passes through walls, so it changes no custody. */
const submitCount = defineOperation({
  schema: z
    .object({
      placeId: idSchema,
      method: z.enum(COUNT_METHODS),
      foundToolIds: z.array(idSchema).max(MAX_EXPECTED_TOOL_COUNT),
      /** Every expected tool that was not found, also one that is with its holder. */
      missingToolIds: z.array(idSchema).max(MAX_EXPECTED_TOOL_COUNT),
      unexpectedToolIds: z.array(idSchema).max(MAX_UNEXPECTED_TOOL_COUNT),
      unknownTagIds: z.array(bleTagIdSchema).max(MAX_UNKNOWN_TAG_COUNT),
      /** The number counted of each pool that was expected or entered. Its units are in none of the lists. */
      pools: z
        .array(poolQuantitySchema.extend({ quantity: z.int().min(0).max(MAX_POOL_UNIT_COUNT) }))
        .max(MAX_COUNTED_POOL_COUNT)
        .default([])
        .transform(mergePoolQuantities),
      sweepWarning: z.enum(SWEEP_WARNINGS).nullable().default(null),
      /** Leaves the first page to `applyCountPage` too. */
      defersFirstPage: z.boolean().default(false),
    })
    .refine(({ foundToolIds, missingToolIds, unexpectedToolIds, unknownTagIds }) => {
      const ids = [...foundToolIds, ...missingToolIds, ...unexpectedToolIds, ...unknownTagIds];
      return new Set(ids).size === ids.length;
    }, 'each tool ID and tag ID must occur once'),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  // Listing the tools that were not found would bring archived ones back as missing.
  listReads: ({ placeId, foundToolIds, unexpectedToolIds, pools }) => [
    ...toRecordKeys('places', [placeId]),
    ...listPoolReads(pools),
    ...toRecordKeys('tools', [...foundToolIds, ...unexpectedToolIds]),
  ],
  applyPayload(context, { placeId, method, defersFirstPage, pools, ...lists }) {
    const isExpected = createExpectationCheck(context, placeId);
    assertPoolReadLimit(context, pools);
    const poolTallies = pools.map((pool) => tallyPool(context, pool, isExpected, context.occurredAt));
    // A tool can have joined a pool after the phone counted it by itself.
    const namedIds = new Set([...lists.foundToolIds, ...lists.missingToolIds, ...lists.unexpectedToolIds]);
    function listCountedTools(toolIds: string[], listName: keyof ReturnType<typeof tallyPool>): Tool[] {
      const units = poolTallies.flatMap((tally) => tally[listName]).filter(({ id }) => !namedIds.has(id));
      return [...units, ...listTools(context, toolIds)];
    }
    // A phone that had not synced also expects the tools that left the place before the count.
    const unfoundTools = listCountedTools(lists.missingToolIds, 'unfoundTools').filter(
      (tool) => isExpected(tool) || hasChangedSinceCount(context, tool),
    );
    const [heldTools, missingTools] = partition(unfoundTools, hasHolderAndPlace);
    const count = context.createRecord('counts', {
      placeId: requireStoragePlace(context, placeId).id,
      method,
      results: {
        kind: 'tools',
        ...lists,
        foundToolIds: listToolIds(listCountedTools(lists.foundToolIds, 'foundTools')),
        missingToolIds: listToolIds(missingTools),
        unexpectedToolIds: listToolIds(listCountedTools(lists.unexpectedToolIds, 'unexpectedTools')),
      },
      heldToolIds: listToolIds(heldTools),
      userId: context.user.id,
      occurredAt: context.occurredAt,
      at: context.now,
    });
    if (!defersFirstPage) markToolsSeen(context, count, 0);
    notifyOfMissingTools(context, count, missingTools);
  },
});

/** Marks one page of tools as seen, in the same write as their detections. Those make it anonymous. */
const applyCountPage = defineOperation({
  schema: z.object({
    countId: idSchema,
    pageIndex: z.int().min(0),
    detections: z.array(locatedDetectionSchema).max(COUNT_PAGE_SIZE).default([]),
  }),
  roles: FIELD_ROLES,
  isAllowedInDemo: true,
  isAnonymous: true,
  listReads: ({ countId }) => toRecordKeys('counts', [countId]),
  applyPayload(context, { countId, pageIndex, detections }) {
    const count = context.requireRecord('counts', countId);
    if (count.userId !== context.user.id) throw new OperationError('permission_denied');
    markToolsSeen(context, count, pageIndex);
    applyDetections(context, detections, count.occurredAt);
  },
});

export const countOperations = { submitCount, applyCountPage };
