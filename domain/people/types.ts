import type { RecordTypes } from '@/domain/records/types';

export const LOCALES = ['en', 'es'] as const;
export type Locale = (typeof LOCALES)[number];
export type User = RecordTypes['users'];
export type UserContact = RecordTypes['userContacts'];
export type SignInAddress = RecordTypes['signInAddresses'];
export type AddressChange = RecordTypes['addressChanges'];
export type Invite = RecordTypes['invites'];

export type PeopleErrorCode =
  | 'address_taken'
  | 'address_required'
  | 'own_address'
  | 'admin_required'
  | 'already_joined'
  | 'invite_limit_reached'
  | 'user_status_changed'
  | 'user_erased'
  | 'user_holds_tools'
  | 'last_manager'
  | 'cannot_disable_self';
export type PeopleNotificationKind =
  | 'join_requested'
  | 'join_approved'
  | 'tools_to_recover'
  | 'tasks_to_reassign'
  | 'address_attached'
  | 'own_address_attached';
