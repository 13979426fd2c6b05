import { partition } from 'es-toolkit';
import { z } from 'zod';

import { bleTagIdSchema } from '@/domain/ble/toolTags';
import { applyDetections, locatedDetectionSchema } from '@/domain/detections/operations';
import { listUserIdsWithRole, notifyUsers } from '@/domain/notifications/notifyUsers';
import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { OperationError } from '@/domain/operations/errors';
import { getPlaceLabel, getRootPlace } from '@/domain/places/placeTree';
import { FIELD_ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';
import { hasChangedSinceCount, hasHolderAndPlace, isCountOutdated } from '@/domain/tools/countEvidence';
import { getSeenAtPlaceChanges } from '@/domain/tools/toolRecords';
import type { Tool } from '@/domain/tools/types';

import { COUNT_PAGE_SIZE, listCountPages } from './countPages';
import {
  createExpectationCheck,
  listToolIds,
  listTools,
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
    ...listUserIdsWithRole(context, 'warehouse'),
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
  listReads: ({ placeId, foundToolIds, missingToolIds, unexpectedToolIds }) => [
    ...toRecordKeys('places', [placeId]),
    ...toRecordKeys('tools', [...foundToolIds, ...missingToolIds, ...unexpectedToolIds]),
  ],
  applyPayload(context, { placeId, method, defersFirstPage, ...lists }) {
    const isExpected = createExpectationCheck(context, placeId);
    // A phone that had not synced also expects the tools that left the place before the count.
    const unfoundTools = listTools(context, lists.missingToolIds).filter(
      (tool) => isExpected(tool) || hasChangedSinceCount(context, tool),
    );
    const [heldTools, missingTools] = partition(unfoundTools, hasHolderAndPlace);
    const count = context.createRecord('counts', {
      placeId: context.requireRecord('places', placeId).id,
      method,
      results: {
        kind: 'tools',
        ...lists,
        foundToolIds: listToolIds(listTools(context, lists.foundToolIds)),
        missingToolIds: listToolIds(missingTools),
        unexpectedToolIds: listToolIds(listTools(context, lists.unexpectedToolIds)),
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
