import { z } from 'zod';

import type { Company } from '@/domain/company/types';
import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { ROLES } from '@/domain/roles';
import { idSchema } from '@/domain/schemas';

export const MAX_DETECTION_COUNT = 200;

const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Coordinates = z.infer<typeof coordinatesSchema>;

const detectionSchema = z.object({
  toolId: idSchema,
  batteryMillivolts: z.int().min(1).max(0xffff).nullish(),
});
export type Detection = z.infer<typeof detectionSchema>;

/** Demo visitors share one company, so their positions are never captured. */
export function isLocationCaptured(company: Company | undefined): boolean {
  return !!company?.locationCaptureEnabled && !company.isDemo;
}

const detectionLineSchema = detectionSchema.extend({
  /** Carries only the battery level of a tool that this phone has recently reported as seen. */
  isBatteryUpdate: z.boolean().nullish(),
});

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
  applyPayload(context, payload) {
    const { company, occurredAt } = context;
    const { lat = null, lng = null } = (isLocationCaptured(company) && payload.coordinates) || {};
    payload.detections.forEach(({ toolId, batteryMillivolts, isBatteryUpdate }, index) => {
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
      context.setRecord('seenEvents', { id, toolId, type: 'seen', lat, lng, occurredAt, at: context.now });
      if (isLatest)
        context.updateRecord('tools', toolId, { lastSeenAt: occurredAt, lastSeenLat: lat, lastSeenLng: lng });
    });
  },
});

export const detectionOperations = { recordDetections };
