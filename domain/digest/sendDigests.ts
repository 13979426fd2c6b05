import { groupBy } from 'es-toolkit';

import { notifyUsers } from '@/domain/notifications/notifyUsers';
import type { RecordTransaction } from '@/domain/operations/context';
import { deriveRecordId } from '@/domain/records/recordIds';
import type { CalendarDate, Timestamp } from '@/domain/records/types';
import { toZonedDate } from '@/domain/timeZones';

import { toDigestParams } from './digestParams';
import type { DigestEntry } from './types';

const DIGEST_START_HOUR = 6;
/** Until then, later runs make up for one that failed. */
const DIGEST_END_HOUR = 12;
/** For a company without a time zone. Its morning falls on the same date throughout the United States. */
const FALLBACK_DIGEST_TIME_ZONE = 'America/Chicago';
const MAX_DIGESTS_PER_COMMIT = 100;

/** Returns the date whose digest can be sent at `now`, or null when it is not morning in `companyTimeZone`. */
export function getDigestDate(now: Timestamp, companyTimeZone: string | null): CalendarDate | null {
  const timeZone = companyTimeZone ?? FALLBACK_DIGEST_TIME_ZONE;
  const hour = Number(
    new Intl.DateTimeFormat('en-US', { timeZone, hour: 'numeric', hourCycle: 'h23' }).format(now),
  );
  return hour >= DIGEST_START_HOUR && hour < DIGEST_END_HOUR ? toZonedDate(now, timeZone) : null;
}

/** Notifies the people in `entries` who have no digest for `date` yet. Returns whether more remain for another commit. */
export function sendDigests(
  transaction: RecordTransaction,
  date: CalendarDate,
  entries: readonly DigestEntry[],
): boolean {
  const getRecordId = (userId: string) => deriveRecordId(`digest/${date}/${userId}`, 'notifications');
  const unsentDigests = Object.entries(groupBy(entries, (entry) => entry.userId)).filter(
    ([userId]) =>
      !transaction.getRecord('notifications', getRecordId(userId)) &&
      transaction.getRecord('users', userId)?.status === 'active',
  );
  for (const [userId, userEntries] of unsentDigests.slice(0, MAX_DIGESTS_PER_COMMIT)) {
    notifyUsers(
      transaction,
      [userId],
      {
        kind: 'digest',
        targetType: 'companies',
        targetId: transaction.companyId,
        params: toDigestParams(userEntries),
      },
      { getRecordId },
    );
  }
  return unsentDigests.length > MAX_DIGESTS_PER_COMMIT;
}
