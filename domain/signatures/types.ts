import type { RecordTypes } from '@/domain/records/types';

export type Signature = RecordTypes['signatures'];

export type SignatureNotificationKind = 'accepted_in_person' | 'rejected_in_person';
