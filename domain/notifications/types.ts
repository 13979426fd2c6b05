import type { CertificationNotificationKind } from '@/domain/certifications/types';
import type { CountNotificationKind } from '@/domain/counts/types';
import type { CustodyNotificationKind } from '@/domain/custody/types';
import type { MaterialNotificationKind } from '@/domain/materials/types';
import type { MessageNotificationKind } from '@/domain/messages/types';
import type { MessageParams } from '@/domain/operations/errors';
import type { PeopleNotificationKind } from '@/domain/people/types';
import type { ProjectNotificationKind } from '@/domain/projects/types';
import type { BaseRecord, CollectionName, Timestamp } from '@/domain/records/types';
import type { RequestNotificationKind } from '@/domain/requests/types';
import type { ToolNotificationKind } from '@/domain/tools/types';

/** Each kind has a message under `notificationKinds` in `locales/`. */
export type NotificationKind =
  | CertificationNotificationKind
  | CountNotificationKind
  | CustodyNotificationKind
  | MaterialNotificationKind
  | MessageNotificationKind
  | PeopleNotificationKind
  | ProjectNotificationKind
  | RequestNotificationKind
  | ToolNotificationKind;

export interface NotificationContent {
  kind: NotificationKind;
  /** The collection of the record that the notification opens. */
  targetType: CollectionName;
  targetId: string;
  /** `count` selects the plural form; `reasonCode` and `note` are shown as a second line. */
  params: MessageParams;
}

export interface Notification extends BaseRecord, NotificationContent {
  userId: string;
  read: boolean;
  /** Orders the notifications of one commit, which share `at`. */
  occurredAt: Timestamp;
  at: Timestamp;
}

/** The emails that one commit causes. */
export interface QueuedEmail extends BaseRecord {
  notificationIds: string[];
  inviteIds: string[];
  at: Timestamp;
}
