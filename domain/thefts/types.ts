import type { RecordTypes } from '@/domain/records/types';

export type TheftReport = RecordTypes['theftReports'];
export type TheftLine = RecordTypes['theftLines'];

export type TheftNotificationKind = 'theft_reported' | 'theft_withdrawn';
