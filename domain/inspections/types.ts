import type { RecordTypes } from '@/domain/records/types';

export const INTERVAL_UNITS = ['months', 'days'] as const;

export interface InspectionInterval {
  count: number;
  unit: (typeof INTERVAL_UNITS)[number];
}

export type InspectionSchedule = RecordTypes['inspectionSchedules'];

export const INSPECTION_OUTCOMES = ['pass', 'fail'] as const;
export type Inspection = RecordTypes['inspections'];

export type InspectionErrorCode =
  | 'schedule_name_taken'
  | 'too_many_schedules'
  | 'no_inspection_schedule'
  | 'inspection_batch_full'
  | 'inspection_date_in_future';
