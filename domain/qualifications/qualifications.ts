import { isEqual, orderBy, uniqBy } from 'es-toolkit';

import { MAX_CALENDAR_DATE } from '@/domain/calendarDate';
import type { RecordTransaction } from '@/domain/operations/context';
import type { User } from '@/domain/people/types';
import { defineMigration } from '@/domain/records/defineMigration';
import type { CalendarDate, RecordReader, RecordTypes } from '@/domain/records/types';
import { hasRole } from '@/domain/roles';
import { foldText } from '@/domain/text';

/** The number of `deriveStoredQualifications` among the migrations. */
export const QUALIFICATIONS_FORMAT_VERSION = 10;

type HeldCardType = RecordTypes['qualifications']['heldTypes'][number];

/** A required type of which a person has no valid card. */
export interface MissingQualification {
  type: string;
  /** Null if they have no verified card of the type. */
  expiredOn: CalendarDate | null;
}

function deriveHeldTypes(reader: RecordReader, userId: string): HeldCardType[] {
  const cards = reader
    .queryRecords('certifications', 'userId', userId)
    .filter((card) => card.state === 'verified');
  const sortedCards = orderBy(
    cards,
    [({ type }) => foldText(type), ({ expiresOn }) => expiresOn ?? MAX_CALENDAR_DATE],
    ['asc', 'desc'],
  );
  return uniqBy(sortedCards, ({ type }) => foldText(type)).map(({ type, expiresOn }) => ({
    type,
    expiresOn,
  }));
}

/** Follows every write of a card of `userId`. It writes only a change, so it does not reveal a pending card. */
export function updateQualifications(transaction: RecordTransaction, userId: string): void {
  const heldTypes = deriveHeldTypes(transaction, userId);
  if (!isEqual(heldTypes, transaction.getRecord('qualifications', userId)?.heldTypes ?? []))
    transaction.setRecord('qualifications', { id: userId, userId, heldTypes });
}

export const deriveStoredQualifications = defineMigration({
  collection: 'certifications',
  migrateRecord: (transaction, card) => updateQualifications(transaction, card.userId),
});

/** The warehouse reads no cards, so it knows nothing until the migration has derived their records. */
export function canReadQualifications(reader: RecordReader, viewer: User, userId: string): boolean {
  if (viewer.id === userId || hasRole(viewer, 'foreman', 'manager')) return true;
  const formatVersion = reader.getRecord('companies', viewer.companyId)?.formatVersion ?? 0;
  return hasRole(viewer, 'warehouse') && formatVersion >= QUALIFICATIONS_FORMAT_VERSION;
}

/** Types match whatever their case and accents, as in the company's list. A card is valid through `expiresOn`. */
export function listMissingQualifications(
  reader: RecordReader,
  userId: string,
  requiredTypes: readonly string[],
  date: CalendarDate,
): MissingQualification[] {
  if (requiredTypes.length === 0) return [];
  // Stored cards have no derived record until the migration reaches them.
  const heldTypes = reader.getRecord('qualifications', userId)?.heldTypes ?? deriveHeldTypes(reader, userId);
  return requiredTypes.flatMap((type): MissingQualification[] => {
    const heldType = heldTypes.find((candidate) => foldText(candidate.type) === foldText(type));
    if (!heldType) return [{ type, expiredOn: null }];
    return heldType.expiresOn && heldType.expiresOn < date ? [{ type, expiredOn: heldType.expiresOn }] : [];
  });
}
