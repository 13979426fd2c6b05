import { intersection, union } from 'es-toolkit';

import { toNameKey } from '@/console/src/import/rows/placePaths';
import { listAddresses } from '@/domain/people/addresses';
import { getContact } from '@/domain/people/contacts';
import type { User } from '@/domain/people/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import type { Timestamp } from '@/domain/records/types';
import { sortByText } from '@/domain/text';

import { listPeople, type Person } from './people';

/** Finds the records that `applicant` may already have. `candidates` starts with the likeliest. */
export function matchApplicant(source: RecordSource, actor: User, applicant: Person, now: Timestamp) {
  const { matchedUserId } = getContact(source, applicant.id);
  const people = listPeople(source, now).filter(
    ({ id, state, erasureScope }) => state !== 'pending' && !erasureScope && id !== actor.id,
  );
  const addressMatches = people.filter(
    (person) =>
      person.id === matchedUserId || intersection(listAddresses(person), listAddresses(applicant)).length > 0,
  );
  const nameMatches = people.filter(
    (person) => toNameKey(person.displayName) === toNameKey(applicant.displayName),
  );
  const peopleWithoutAccess = sortByText(
    people.filter(({ state }) => state !== 'joined'),
    (person) => person.displayName,
  );
  // A company phone passes from one employee to the next, so a disabled person's address alone is a partial match.
  const exactMatch =
    addressMatches.find(({ id }) => id === matchedUserId) ?? intersection(addressMatches, nameMatches)[0];
  const likelyPeople = union(addressMatches, nameMatches);
  return {
    candidates: union(likelyPeople, peopleWithoutAccess),
    exactMatch,
    hasPartialMatch: likelyPeople.length > 0,
  };
}
