import { addCalendarDays, MIN_CALENDAR_DATE } from '@/domain/calendarDate';
import { DIGEST_SOURCES } from '@/domain/digest/digestSources';
import { INSPECTION_DIGEST_SOURCES } from '@/domain/digest/inspectionSources';
import { getDigestDate, sendDigests } from '@/domain/digest/sendDigests';
import type { CalendarDate } from '@/domain/records/types';
import { getCollectionPath } from '@/domain/registry/paths';
import { readRecord } from '@/functions/commit/readRecord';
import { deliverOnce } from '@/functions/delivery/deliverOnce';
import type { ServerContext } from '@/functions/serverContext';

import { createDigestScanner } from './createDigestScanner';

async function commitDigests(
  { services, committer }: ServerContext,
  companyId: string,
  date: CalendarDate,
): Promise<void> {
  const selections = await Promise.all(
    DIGEST_SOURCES.map(async (source) => {
      const { minLeadDayCount } = source;
      const minDate =
        minLeadDayCount === undefined ? MIN_CALENDAR_DATE : addCalendarDays(date, minLeadDayCount);
      const snapshot = await services.firestore
        .collection(getCollectionPath(companyId, source.collection))
        .where(source.dateField, '>=', minDate)
        .where(source.dateField, '<=', addCalendarDays(date, source.leadDayCount))
        .select()
        .get();
      return { source, candidateIds: snapshot.docs.map((document) => document.id) };
    }),
  );
  const scanner = createDigestScanner(services.firestore, companyId);
  const scannedSelections = await Promise.all(
    INSPECTION_DIGEST_SOURCES.map(async (source) => ({
      source,
      candidateIds: await source.selectCandidates(scanner),
    })),
  );
  let hasUnsentDigests = true;
  while (hasUnsentDigests) {
    hasUnsentDigests = await committer.commitTransaction(companyId, (transaction) =>
      sendDigests(
        transaction,
        date,
        [...selections, ...scannedSelections].flatMap(({ source, candidateIds }) =>
          source.listEntries(transaction, candidateIds, date),
        ),
      ),
    );
  }
}

/**
 * Sends the company's digests if it is morning there. The notifications' IDs allow one per person and date;
 * `deliverOnce` spares the morning's later runs the work.
 */
export async function sendCompanyDigests(context: ServerContext, companyId: string): Promise<void> {
  const company = await readRecord(context.database, companyId, 'companies', companyId);
  const date = company && !company.isDemo && getDigestDate(context.services.getTime(), company.timeZone);
  if (date)
    await deliverOnce(context, `${companyId}.digest.${date}`, () => commitDigests(context, companyId, date));
}
