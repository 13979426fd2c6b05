import { orderBy } from 'es-toolkit';

import type { Notification } from './types';

/** Returns `notifications` newest first. */
export function sortNotifications(notifications: readonly Notification[]): Notification[] {
  return orderBy(notifications, ['at', 'occurredAt'], ['desc']);
}
