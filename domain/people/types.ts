import type { BaseRecord, Timestamp } from '@/domain/records/types';

export const ROLES = ['crew', 'foreman', 'warehouse', 'manager'] as const;
export type Role = (typeof ROLES)[number];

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
}

/** A user's sign-in addresses, which crew cannot read. Its ID is the user's. */
export interface UserContact extends BaseRecord {
  email: string | null;
  /** In E.164 form. */
  phone: string | null;
}

/** Maps an email address or phone number to its one enabled user. Its ID derives from the address. */
export interface SignInAddress extends BaseRecord {
  companyId: string;
  userId: string;
}

export interface Invite extends BaseRecord {
  userId: string;
  invitedByUserId: string;
  expiresAt: Timestamp;
  acceptedAt: Timestamp | null;
}

export type PeopleErrorCode = never;
export type PeopleNotificationKind = never;
