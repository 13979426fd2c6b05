import type { BaseRecord, CalendarDate, Timestamp } from '@/domain/records/types';
import type { Role } from '@/domain/roles';

export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];

export interface User extends BaseRecord {
  companyId: string;
  displayName: string;
  role: Role;
  /** Grants a manager's permissions in addition to those of `role`. */
  isAdmin: boolean;
  badgeCode: string;
  locale: Locale;
  status: 'pending' | 'active' | 'disabled';
  emailNotificationsEnabled: boolean;
  /** A token is valid only while its claim of the same name equals this value. */
  sessionVersion: number;
  /** Set while the user is disabled: when, and the places for which they were responsible. */
  departure: { at: Timestamp; placeIds: string[] } | null;
}

/** A user's sign-in addresses, which crew cannot read. Its ID is the user's. */
export interface UserContact extends BaseRecord {
  email: string | null;
  /** In E.164 form. */
  phone: string | null;
  /** The time of the first sign-in. While it is null, signing in requires an open invite. */
  joinedAt: Timestamp | null;
  /** The only invite of this user that can be accepted. */
  inviteId: string | null;
}

/** Maps an email address or phone number to its one enabled user. Its ID derives from the address. */
export interface SignInAddress extends BaseRecord {
  companyId: string;
  userId: string;
}

export interface Invite extends BaseRecord {
  userId: string;
  invitedByUserId: string;
  /** The email address or phone number that the invite was sent to. */
  address: string;
  /** The UTC date, by which the daily limits are counted. */
  sentOn: CalendarDate;
  expiresAt: Timestamp;
  acceptedAt: Timestamp | null;
}

export type PeopleErrorCode =
  | 'address_taken'
  | 'address_required'
  | 'already_joined'
  | 'invite_limit_reached'
  | 'user_status_changed'
  | 'user_holds_tools'
  | 'last_manager'
  | 'cannot_disable_self';
export type PeopleNotificationKind = 'join_requested' | 'join_approved' | 'tools_to_recover';
