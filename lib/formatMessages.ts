import type { TFunction } from 'i18next';

import type { NotificationContent } from '@/domain/notifications/types';
import type { Failure, MessageParams } from '@/domain/operations/errors';

import { formatDigest } from './formatDigest';
import { formatEditConflict } from './formatFields';
import { formatDueDate, formatJob } from './formatLoanTerms';
import { formatDateTime } from './formatTime';

/** Translates a key that comes from stored data, which a newer release may have written. */
function translateStoredKey(t: TFunction, key: string, params: MessageParams, defaultValue: string): string {
  const count = typeof params.count === 'number' ? params.count : undefined;
  return t(key, { defaultValue, count, replace: params });
}

/** Returns the message for `failure`. A lost conflict gets further lines with the cause, who and when. */
export function formatFailure(t: TFunction, { code, params }: Failure): string {
  const message = translateStoredKey(t, `errors.${code}`, params, t('errors.internal_error'));
  if (code === 'changed_by_someone_else' && params.field)
    return `${message}\n${formatEditConflict(t, params)}`;
  if (code !== 'changed_by_someone_else' || !params.status) return message;
  const cause =
    params.status === 'in_transit'
      ? t('errors.already_in_transit')
      : translateStoredKey(t, `toolStatuses.${params.status}`, {}, '');
  const detail = t('sync.conflictDetail', {
    toolName: params.toolName,
    cause: params.locationName ? `${cause} (${params.locationName})` : cause,
    userName: params.userName,
    time: formatDateTime(t, Number(params.changedAt)),
  });
  return `${message}\n${detail}`;
}

/** Returns a preset reason in the reader's language, followed by the writer's free text. */
export function formatReason(t: TFunction, reasonCode: string | null, note: string | null): string {
  const preset =
    reasonCode && !(reasonCode === 'other' && note)
      ? translateStoredKey(t, `reasons.${reasonCode}`, {}, '')
      : '';
  return [preset, note].filter(Boolean).join(': ');
}

function formatNotificationDetail(t: TFunction, params: MessageParams): string {
  if ('dueBackDate' in params) return formatDueDate(t, String(params.dueBackDate));
  if ('jobsiteName' in params) return formatJob(t, String(params.jobsiteName));
  return formatReason(t, String(params.reasonCode ?? ''), String(params.note ?? ''));
}

export function formatNotification(
  t: TFunction,
  { kind, params }: NotificationContent,
): { title: string; detail: string } {
  if (kind === 'digest') return formatDigest(t, params);
  return {
    title: translateStoredKey(t, `notificationKinds.${kind}`, params, t('notifications.unknownKind')),
    detail: formatNotificationDetail(t, params),
  };
}

export function formatOperationName(t: TFunction, op: string): string {
  return translateStoredKey(t, `operations.${op}`, {}, t('sync.unknownChange'));
}

export function formatDependentOperations(t: TFunction, operations: readonly { op: string }[]): string {
  const names = new Set(operations.map(({ op }) => formatOperationName(t, op)));
  return t('sync.dependentChanges', { count: operations.length, names: Array.from(names).join(', ') });
}
