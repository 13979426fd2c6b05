import type { CalendarDate, CollectionName, RecordReader } from '@/domain/records/types';

/** In the order in which a digest lists them. Each has a heading under `digestSections` in `locales/`. */
export const DIGEST_SECTIONS = [
  'ownOverdue',
  'ownDueToday',
  'ownCardsExpired',
  'ownCardsExpiring',
  'othersOverdue',
  'othersDueToday',
  'inspectionsFailed',
  'inspectionsOverdue',
  'inspectionsDueSoon',
  'repairsOverdue',
  'repairsDueToday',
  'rentalsOverdue',
  'rentalsEndingToday',
  'rentalsEndingSoon',
] as const;
export type DigestSection = (typeof DIGEST_SECTIONS)[number];

export type DigestNotificationKind = 'digest';

export interface DigestEntry {
  userId: string;
  section: DigestSection;
  /** Shown as it is, in any language. */
  name: string;
}

/** A kind of record that a date brings into the digest. */
export interface DigestSource {
  collection: CollectionName;
  dateField: string;
  /** The candidates are the records whose `dateField` is at most this many days after today. */
  leadDayCount: number;
  /** And at least this many, for a date that stays on its record after it has passed. */
  minLeadDayCount?: number;
  /** Reads the candidates again, because they may have changed since they were selected. */
  listEntries(reader: RecordReader, candidateIds: readonly string[], today: CalendarDate): DigestEntry[];
}

export interface DigestScanner {
  listIds(collection: CollectionName): Promise<string[]>;
  /** Lists the distinct non-empty strings in `field`, at the cost of one read for each. */
  listDistinctValues(collection: CollectionName, field: string): Promise<string[]>;
}

/** A source whose dates are derived, so that no stored date selects its candidates. */
export interface ScanningDigestSource extends Pick<DigestSource, 'listEntries'> {
  selectCandidates(scanner: DigestScanner): Promise<string[]>;
}
