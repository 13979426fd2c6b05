import { difference, orderBy, sortBy } from 'es-toolkit';

import { countDaysBetween } from '@/domain/calendarDate';
import type { DigestEntry, DigestSource } from '@/domain/digest/types';
import type { CalendarDate, RecordReader } from '@/domain/records/types';
import { sortByText } from '@/domain/text';

import {
  DUE_SOON_DAY_COUNT,
  expiresAfter,
  isCertificationValid,
  listCurrentCertifications,
} from './certificationStatus';
import type { Certification } from './types';

/** The days left on a card on which its owner's digest names it. The last is its first day as expired. */
const RENEWAL_REMINDER_DAY_COUNTS = [DUE_SOON_DAY_COUNT, 14, 7, 1, -1];

/** Lists all of a person's cards: the current ones by type, then the superseded ones, newest first. */
export function listPersonCards(reader: RecordReader, userId: string): Certification[] {
  const currentCards = sortByText(listCurrentCertifications(reader, userId), (card) => card.type);
  const supersededCards = difference(reader.queryRecords('certifications', 'userId', userId), currentCards);
  return [...currentCards, ...orderBy(supersededCards, ['submittedAt'], ['desc'])];
}

/** Lists, by type, the one valid card of each type that a person holds. */
export function listValidCards(reader: RecordReader, userId: string, today: CalendarDate): Certification[] {
  const cards = listCurrentCertifications(reader, userId).filter((card) => isCertificationValid(card, today));
  return sortByText(cards, (card) => card.type);
}

/** Lists the cards within `DUE_SOON_DAY_COUNT` days of their expiry, on either side, that have no pending renewal. */
export function listCardsToRenew(reader: RecordReader, userId: string, today: CalendarDate): Certification[] {
  const cards = listCurrentCertifications(reader, userId);
  const dueCards = cards.filter(
    (card) =>
      card.state === 'verified' &&
      card.expiresOn !== null &&
      Math.abs(countDaysBetween(today, card.expiresOn)) <= DUE_SOON_DAY_COUNT &&
      !cards.some(
        (other) => other.state === 'pending' && other.type === card.type && expiresAfter(other, card),
      ),
  );
  return sortBy(dueCards, ['expiresOn']);
}

export const CARD_DIGEST_SOURCE: DigestSource = {
  collection: 'certifications',
  dateField: 'expiresOn',
  leadDayCount: Math.max(...RENEWAL_REMINDER_DAY_COUNTS),
  minLeadDayCount: Math.min(...RENEWAL_REMINDER_DAY_COUNTS),
  listEntries: (reader, cardIds, today) =>
    cardIds.flatMap((id): DigestEntry | [] => {
      const card = reader.getRecord('certifications', id);
      if (!card?.expiresOn) return [];
      const { userId, type, expiresOn } = card;
      if (!RENEWAL_REMINDER_DAY_COUNTS.includes(countDaysBetween(today, expiresOn))) return [];
      if (!listCardsToRenew(reader, userId, today).some((dueCard) => dueCard.id === id)) return [];
      const section = expiresOn < today ? 'ownCardsExpired' : 'ownCardsExpiring';
      return { userId, section, name: `${type} (${expiresOn})` };
    }),
};
