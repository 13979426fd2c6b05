import { orderBy, sumBy } from 'es-toolkit';

import { toNameKey, toPlaceKey } from '@/console/src/import/rows/placePaths';
import { getContact } from '@/domain/people/contacts';
import type { User } from '@/domain/people/types';
import { getPlaceLabel, listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { Place } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { canHoldTools } from '@/domain/roles';

import { groupByKey } from './groupByKey';

/** Turns "Lee, Pat" into "Pat Lee". */
export function toDisplayName(name: string): string {
  return name.split(/, ?/).reverse().join(' ').trim();
}

/** Returns a function that finds `users` by email address or name, also as "Last, First". */
export function indexUsers(source: RecordSource, users: readonly User[]): (text: string) => User[] {
  const usersByEmail = groupByKey(users, (user) => getContact(source, user.id).email);
  const usersByName = groupByKey(users, (user) => toNameKey(user.displayName));
  return (text) => {
    const key = toNameKey(text);
    return usersByEmail.get(key) ?? usersByName.get(key) ?? usersByName.get(toDisplayName(key)) ?? [];
  };
}

/** Finds the company's places, and the people who can hold tools, by the names in a file. */
export class LocationIndex {
  private readonly placesByPath: Map<string, Place[]>;
  private readonly placesByName: Map<string, Place[]>;
  readonly listUsers: (text: string) => User[];

  constructor(
    private readonly source: RecordSource,
    importId: string,
    acceptsPeople: boolean,
  ) {
    const places = source.listRecords('places');
    const users = acceptsPeople ? source.listRecords('users').filter(canHoldTools) : [];
    this.placesByPath = groupByKey(places, (place) => toPlaceKey(getPlaceLabel(source, place.id)));
    // An area that this import has created must not change what another row meant in the preview.
    this.placesByName = groupByKey(
      places,
      (place) => source.getRecord('importOrigins', place.id)?.importId !== importId && toPlaceKey(place.name),
    );
    this.listUsers = indexUsers(source, users);
  }

  /** Matches a whole path, or else the name of an area. */
  listPlaces(placeName: string): Place[] {
    const key = toPlaceKey(placeName);
    return this.placesByPath.get(key) ?? this.placesByName.get(key) ?? [];
  }

  /** Returns the warehouse with the most tools. */
  findMainWarehouse(): Place | undefined {
    const { source } = this;
    const countTools = (place: Place) =>
      sumBy(listPlaceIdsWithin(source, place.id), (placeId) =>
        source.countRecords('tools', 'expectedPlaceId', placeId),
      );
    // The older one wins a tie, so that a warehouse that this import creates does not take over.
    return orderBy(
      source.queryRecords('places', 'type', 'warehouse'),
      [countTools, (place) => place.sequenceNumber ?? Infinity],
      ['desc', 'asc'],
    )[0];
  }
}
