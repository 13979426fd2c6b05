import type { ArchiveNotificationKind } from '@/domain/archive/types';
import type { CertificationNotificationKind } from '@/domain/certifications/types';
import type { CountNotificationKind } from '@/domain/counts/types';
import type { CustodyNotificationKind } from '@/domain/custody/types';
import type { DigestNotificationKind } from '@/domain/digest/types';
import type { ErasureNotificationKind } from '@/domain/erasure/types';
import type { MaterialNotificationKind } from '@/domain/materials/types';
import type { MergeNotificationKind } from '@/domain/merging/types';
import type { MessageNotificationKind } from '@/domain/messages/types';
import type { PeopleNotificationKind } from '@/domain/people/types';
import type { PoolNotificationKind } from '@/domain/pools/types';
import type { ProjectNotificationKind } from '@/domain/projects/types';
import type { RecordTypes } from '@/domain/records/types';
import type { RequestNotificationKind } from '@/domain/requests/types';
import type { SignatureNotificationKind } from '@/domain/signatures/types';
import type { TheftNotificationKind } from '@/domain/thefts/types';
import type { ToolNotificationKind } from '@/domain/tools/types';

/** Each kind has a message under `notificationKinds` in `locales/`. */
export type NotificationKind =
  | ArchiveNotificationKind
  | CertificationNotificationKind
  | CountNotificationKind
  | CustodyNotificationKind
  | DigestNotificationKind
  | ErasureNotificationKind
  | MaterialNotificationKind
  | MergeNotificationKind
  | MessageNotificationKind
  | PeopleNotificationKind
  | PoolNotificationKind
  | ProjectNotificationKind
  | RequestNotificationKind
  | SignatureNotificationKind
  | TheftNotificationKind
  | ToolNotificationKind;

export type Notification = RecordTypes['notifications'];
export type NotificationContent = Pick<Notification, 'kind' | 'targetType' | 'targetId' | 'params'>;
export type QueuedEmail = RecordTypes['queuedEmails'];
