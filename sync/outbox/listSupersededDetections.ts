import { OPERATIONS } from '@/domain/registry/operations';

import type { OutboxItem } from './outboxItem';

function listObservationKeys({ op, payload }: OutboxItem): string[] {
  const detections = op === 'recordDetections' && OPERATIONS[op].schema.safeParse(payload).data?.detections;
  return (detections || []).flatMap(({ toolId, batteryMillivolts, isBatteryUpdate }) => [
    ...(isBatteryUpdate ? [] : [`seen/${toolId}`]),
    ...(batteryMillivolts ? [`battery/${toolId}`] : []),
  ]);
}

/**
 * A tool keeps only its latest sighting and battery level. Lists those of `items`, given in outbox order, whose
 * sightings and battery levels are all replaced by later items.
 */
export function listSupersededDetections(items: Iterable<OutboxItem>): OutboxItem[] {
  const laterKeys = new Set<string>();
  return Array.from(items)
    .reverse()
    .filter((item) => {
      const keys = listObservationKeys(item);
      const isSuperseded = keys.length > 0 && keys.every((key) => laterKeys.has(key));
      for (const key of keys) laterKeys.add(key);
      return isSuperseded;
    });
}
