import type { RecordTypes } from '@/domain/records/types';

export const INTERVAL_UNITS = ['months', 'days'] as const;

export interface InspectionInterval {
  count: number;
  unit: (typeof INTERVAL_UNITS)[number];
}

export type InspectionSchedule = RecordTypes['inspectionSchedules'];
