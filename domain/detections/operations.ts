import { z } from 'zod';

import { defineOperation, toRecordKeys } from '@/domain/operations/defineOperation';
import { ROLES } from '@/domain/people/types';
import { idSchema } from '@/domain/schemas';

export const MAX_DETECTION_COUNT = 200;

const coordinatesSchema = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });
export type Coordinates = z.infer<typeof coordinatesSchema>;

const detectionSchema = z.object({
  toolId: idSchema,
  batteryMillivolts: z.int().min(1).max(0xffff).nullish(),
});
export type Detection = z.infer<typeof detectionSchema>;

/** Records tools that were scanned or heard at one time and position. Never conflicts. */
const recordDetections = defineOperation({
  schema: z.object({
    detections: z.array(detectionSchema).min(1).max(MAX_DETECTION_COUNT),
    coordinates: coordinatesSchema.nullable(),
  }),
  roles: ROLES,
  isAllowedInDemo: true,
  isAnonymous: true,
  listReads: ({ detections }) =>
    toRecordKeys(
      'tools',
      detections.map((detection) => detection.toolId),
    ),
  applyPayload(context, payload) {
    const { company, occurredAt } = context;
    const coordinates = company.locationCaptureEnabled && !company.isDemo ? payload.coordinates : null;
    const { lat = null, lng = null } = coordinates ?? {};
    payload.detections.forEach(({ toolId, batteryMillivolts }, index) => {
      const id = context.createId('seenEvents', index);
      const isRepeated = context.getRecord('seenEvents', id) !== undefined;
      const tool = context.getRecord('tools', toolId);
      if (!tool || isRepeated) return;
      context.setRecord('seenEvents', { id, toolId, type: 'seen', lat, lng, occurredAt, at: context.now });
      if (occurredAt < (tool.lastSeenAt ?? 0)) return;
      context.updateRecord('tools', toolId, {
        lastSeenAt: occurredAt,
        lastSeenLat: lat,
        lastSeenLng: lng,
        bleBatteryMillivolts: tool.bleTagId ? (batteryMillivolts ?? tool.bleBatteryMillivolts) : null,
      });
    });
  },
});

export const detectionOperations = { recordDetections };
