import { z } from 'zod';

import type { OperationContext } from '@/domain/operations/context';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import type { Timestamp } from '@/domain/records/types';
import { ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

import { coordinatesSchema, mayKeepCoordinates } from './coordinates';

export const MAX_DETECTION_COUNT = 200;

const detectionSchema = z.object({
  toolId: idSchema,
  batteryMillivolts: z.int().min(1).max(0xffff).nullish(),
});
export type Detection = z.infer<typeof detectionSchema>;

const detectionLineSchema = detectionSchema.extend({
  /** Carries only the battery level of a tool that this phone has recently reported as seen. */
  isBatteryUpdate: z.boolean().nullish(),
});

export const locatedDetectionSchema = detectionLineSchema.extend({
  coordinates: coordinatesSchema.nullish(),
});
export type LocatedDetection = z.infer<typeof locatedDetectionSchema>;

/** Idempotent. Only an anonymous operation may call it, so that no commit links coordinates to a user. */
export function applyDetections(
  context: OperationContext,
  detections: LocatedDetection[],
  occurredAt: Timestamp,
): void {
  detections.forEach(({ toolId, batteryMillivolts, isBatteryUpdate, coordinates }, index) => {
    const id = context.createId('seenEvents', index);
    const isRepeated = context.getRecord('seenEvents', id) !== undefined;
    const tool = context.getRecord('tools', toolId);
    if (!tool || isRepeated) return;
    const isLatest = occurredAt >= (tool.lastSeenAt ?? 0);
    // An old battery level is still better than none.
    if (tool.bleTagId && batteryMillivolts && (isLatest || tool.bleBatteryMillivolts === null)) {
      context.updateRecord('tools', toolId, { bleBatteryMillivolts: batteryMillivolts });
    }
    if (isBatteryUpdate) return;
    const { lat = null, lng = null } = (mayKeepCoordinates(context.company, occurredAt) && coordinates) || {};
    context.setRecord('seenEvents', { id, toolId, type: 'seen', lat, lng, occurredAt, at: context.now });
    if (isLatest)
      context.updateRecord('tools', toolId, { lastSeenAt: occurredAt, lastSeenLat: lat, lastSeenLng: lng });
  });
}

/** Records tools that were scanned or heard at one time and position. Never conflicts. */
const recordDetections = defineOperation({
  schema: z.object({
    detections: z.array(detectionLineSchema).min(1).max(MAX_DETECTION_COUNT),
    coordinates: coordinatesSchema.nullable(),
  }),
  roles: ROLES,
  isAllowedInDemo: true,
  isAnonymous: true,
  // A tool keeps only its latest sighting and battery level.
  listCompactionKeys: ({ detections }) =>
    detections.flatMap(({ toolId, batteryMillivolts, isBatteryUpdate }) => [
      ...(isBatteryUpdate ? [] : [`seen/${toolId}`]),
      ...(batteryMillivolts ? [`battery/${toolId}`] : []),
    ]),
  listReads: ({ detections }) =>
    toRecordKeys(
      'tools',
      detections.map((detection) => detection.toolId),
    ),
  applyPayload: (context, { detections, coordinates }) =>
    applyDetections(
      context,
      detections.map((detection) => ({ ...detection, coordinates })),
      context.occurredAt,
    ),
});

export const detectionOperations = { recordDetections };
