import { groupBy, sortBy } from 'es-toolkit';

import type { User } from '@/domain/people/types';
import type { CalendarDate } from '@/domain/records/types';
import { canWorkOnTasks } from '@/domain/roles';
import { sortByText } from '@/domain/text';

import {
  dropSupersededCards,
  getCertificationStatus,
  needsRenewal,
  type RenewalStatus,
} from './certificationStatus';
import type { Certification } from './types';

export interface CertificationAlert {
  card: Certification;
  status: RenewalStatus;
}

/** A person with their current cards. `id` is the user's. */
export interface CardHolder {
  id: string;
  user: User;
  cards: Certification[];
  /** Earliest expiry first. */
  alerts: CertificationAlert[];
}

function listAlerts(cards: readonly Certification[], today: CalendarDate): CertificationAlert[] {
  const alerts = cards.flatMap((card) => {
    const status = getCertificationStatus(card, today);
    return needsRenewal(status) ? [{ card, status }] : [];
  });
  return sortBy(alerts, [({ card }) => card.expiresOn]);
}

/** Lists, by name, the active people who work on tasks or hold a card. */
export function listCardHolders(
  users: readonly User[],
  allCards: readonly Certification[],
  today: CalendarDate,
): CardHolder[] {
  const cardsByUserId = groupBy(allCards, (card) => card.userId);
  const activeUsers = users.filter((user) => user.status === 'active');
  return sortByText(activeUsers, (user) => user.displayName).flatMap((user) => {
    const cards = dropSupersededCards(cardsByUserId[user.id] ?? []);
    if (cards.length === 0 && !canWorkOnTasks(user)) return [];
    return [{ id: user.id, user, cards, alerts: listAlerts(cards, today) }];
  });
}

/** Lists the holders who have an alert, earliest expiry first. */
export function listAlertedHolders(holders: readonly CardHolder[]): CardHolder[] {
  return sortBy(
    holders.filter(({ alerts }) => alerts.length > 0),
    [({ alerts }) => alerts[0]?.card.expiresOn],
  );
}
