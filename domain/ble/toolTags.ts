import { z } from 'zod';

import type { RecordReader } from '@/domain/records/types';
import type { Tool } from '@/domain/tools/types';

/** A 3 V lithium coin cell holds above 2.7 V for most of its life and then falls quickly. */
export const LOW_BATTERY_MILLIVOLTS = 2500;
const INSTANCE_DIGIT_COUNT = 12;

export const bleTagIdSchema = z.string().regex(/^[0-9a-f]{32}$/);

export function findToolByBleTag(reader: RecordReader, bleTagId: string): Tool | undefined {
  return reader.queryRecords('tools', 'bleTagId', bleTagId)[0];
}

export function hasLowTagBattery({ bleTagId, bleBatteryMillivolts, status }: Tool): boolean {
  return (
    bleTagId !== null &&
    bleBatteryMillivolts !== null &&
    bleBatteryMillivolts < LOW_BATTERY_MILLIVOLTS &&
    status !== 'retired'
  );
}

/** Returns the instance part of `bleTagId` in groups, such as "0A1B 2C3D 4E5F". Makers print it on the tag. */
export function formatTagInstance(bleTagId: string): string {
  return bleTagId
    .slice(-INSTANCE_DIGIT_COUNT)
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1 ');
}
