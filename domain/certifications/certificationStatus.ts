import { countDaysBetween, MAX_CALENDAR_DATE } from '@/domain/calendarDate';
import type { CalendarDate, RecordReader } from '@/domain/records/types';

import type { Certification } from './types';

export const DUE_SOON_DAY_COUNT = 30;

export type RenewalStatus = 'due_soon' | 'expired';
export type ExpiryStatus = 'valid' | RenewalStatus;
export type CertificationStatus = ExpiryStatus | 'pending' | 'rejected' | 'revoked';
export type ListedCardStatus = CertificationStatus | 'replaced';

/** Why a person does not meet the requirement for one type of card. */
export interface CertificationGap {
  type: string;
  cause: 'expired' | 'unverified' | 'absent';
}

/** `today` is the device's local date. A card is valid through the day `expiresOn`. */
export function getExpiryStatus(expiresOn: CalendarDate | null, today: CalendarDate): ExpiryStatus {
  if (expiresOn === null) return 'valid';
  if (expiresOn < today) return 'expired';
  return countDaysBetween(today, expiresOn) <= DUE_SOON_DAY_COUNT ? 'due_soon' : 'valid';
}

export function getCertificationStatus(card: Certification, today: CalendarDate): CertificationStatus {
  if (card.isRevoked) return 'revoked';
  return card.state === 'verified' ? getExpiryStatus(card.expiresOn, today) : card.state;
}

export function needsRenewal(status: CertificationStatus): status is RenewalStatus {
  return status === 'expired' || status === 'due_soon';
}

/** Only a verified, unexpired card is valid. */
export function isCertificationValid(card: Certification, today: CalendarDate): boolean {
  return card.state === 'verified' && getExpiryStatus(card.expiresOn, today) !== 'expired';
}

export function expiresAfter(
  card: Pick<Certification, 'expiresOn'>,
  other: Pick<Certification, 'expiresOn'>,
): boolean {
  return (card.expiresOn ?? MAX_CALENDAR_DATE) > (other.expiresOn ?? MAX_CALENDAR_DATE);
}

function isSupersededBy(card: Certification, other: Certification): boolean {
  if (other.type !== card.type || card.state === 'pending') return false;
  const isOtherNewer = other.submittedAt > card.submittedAt;
  if (card.state === 'rejected') return isOtherNewer;
  if (other.state !== 'verified') return false;
  if (other.expiresOn === card.expiresOn) return isOtherNewer;
  return expiresAfter(other, card);
}

/**
 * Returns one person's `cards` without the superseded ones. A verified card is superseded by a verified one of
 * its type that lasts longer, and a rejected card by any later submission of its type.
 */
export function dropSupersededCards(cards: readonly Certification[]): Certification[] {
  return cards.filter((card) => !cards.some((other) => isSupersededBy(card, other)));
}

export function listCurrentCertifications(reader: RecordReader, userId: string): Certification[] {
  return dropSupersededCards(reader.queryRecords('certifications', 'userId', userId));
}

/** As `getCertificationStatus`, for a list that includes superseded cards. */
export function getListedCardStatus(
  reader: RecordReader,
  card: Certification,
  today: CalendarDate,
): ListedCardStatus {
  const isReplaced =
    card.state === 'verified' &&
    reader.queryRecords('certifications', 'userId', card.userId).some((other) => isSupersededBy(card, other));
  return isReplaced ? 'replaced' : getCertificationStatus(card, today);
}

/** Lists the `requiredTypes` of which one person's `cards` include no valid one. */
export function listCertificationGaps(
  cards: readonly Certification[],
  requiredTypes: readonly string[],
  today: CalendarDate,
): CertificationGap[] {
  return requiredTypes.flatMap((type): CertificationGap[] => {
    const typeCards = cards.filter((card) => card.type === type);
    if (typeCards.some((card) => isCertificationValid(card, today))) return [];
    const states = typeCards.map((card) => card.state);
    if (states.includes('verified')) return [{ type, cause: 'expired' }];
    return [{ type, cause: states.includes('pending') ? 'unverified' : 'absent' }];
  });
}
