import type { RecordTypes } from '@/domain/records/types';

export type SeenEvent = RecordTypes['seenEvents'];
