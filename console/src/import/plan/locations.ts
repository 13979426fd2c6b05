import { joinPlacePath, toNameKey } from '@/console/src/import/rows/placePaths';
import { createRandomCode } from '@/console/src/randomCodes';
import type { PersonImportLine } from '@/domain/imports/importPeople';
import type { PlaceImportLine, RootPlaceType } from '@/domain/imports/importPlaces';
import type { Locale, User } from '@/domain/people/types';
import { getPlaceLabel, listPlaceChain } from '@/domain/places/placeTree';
import type { Place } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { foldText } from '@/domain/text';

import { groupByKey } from './groupByKey';

const VAN_NAME = /\b(?:van|truck|trailer|pickup|vehicle|camion(?:eta)?|troca|remolque)(?![a-z])/;
const JOBSITE_NAME = /\b(?:job|jobsite|site|project|obra|proyecto|sitio)(?![a-z])/;

/** A person or a place. One that the import must create has a line, and an `id` that is only a placeholder. */
export interface RowLocation {
  collection: 'users' | 'places';
  id: string;
  label: string;
  placeLine?: Required<PlaceImportLine>;
  /** The IDs of a new place and of its new ancestors. */
  newPlaceIds?: string[];
  personLine?: PersonImportLine;
}

/** Never a warehouse, whose tools count as available. */
export function inferPlaceType(name: string): RootPlaceType {
  return VAN_NAME.test(foldText(name)) ? 'van' : 'jobsite';
}

/** Requires a number, because "Van" and "Job" are also names of people. */
export function isNumberedPlaceName(name: string): boolean {
  return /\d/.test(name) && [VAN_NAME, JOBSITE_NAME].some((pattern) => pattern.test(foldText(name)));
}

/** Describes existing and new locations. A new one takes the ID of a removed record of its name. */
export class LocationFactory {
  private readonly removedPlaces: Map<string, Place[]>;
  private readonly removedUsers: Map<string, User[]>;

  constructor(
    private readonly source: RecordSource,
    removedSource: RecordSource,
    private readonly locale: Locale,
  ) {
    this.removedPlaces = groupByKey(
      removedSource.listRecords('places'),
      (place) => `${place.parentPlaceId ?? ''}/${toNameKey(place.name)}`,
    );
    this.removedUsers = groupByKey(removedSource.listRecords('users'), (user) => toNameKey(user.displayName));
  }

  getUser(id: string | null | undefined): RowLocation | undefined {
    const user = this.source.getRecord('users', id);
    return user && { collection: 'users', id: user.id, label: user.displayName };
  }

  getPlace(id: string | null | undefined): RowLocation | undefined {
    return id ? { collection: 'places', id, label: getPlaceLabel(this.source, id) } : undefined;
  }

  createPerson(displayName: string): RowLocation {
    const removedId = this.removedUsers.get(toNameKey(displayName))?.[0]?.id;
    const personLine = {
      displayName,
      role: 'crew',
      locale: this.locale,
      badgeCode: createRandomCode(),
      removedId,
    } as const;
    return { collection: 'users', id: `new/${toNameKey(displayName)}`, label: displayName, personLine };
  }

  createRoot(name: string, rootType: RootPlaceType): RowLocation {
    return this.appendPlace({ path: [], rootType, removedIds: [] }, name);
  }

  createArea(parent: RowLocation, name: string): RowLocation {
    const path = listPlaceChain(this.source, parent.id).map((place) => place.name);
    // The type of a root that exists is ignored.
    const parentLine = parent.placeLine ?? { path, rootType: 'jobsite', removedIds: path.map(() => null) };
    return this.appendPlace(parentLine, name, parent);
  }

  private appendPlace(
    parentLine: Required<PlaceImportLine>,
    name: string,
    parent?: RowLocation,
  ): RowLocation {
    const key = `${parent?.id ?? ''}/${toNameKey(name)}`;
    const removedId = this.removedPlaces.get(key)?.[0]?.id ?? null;
    const path = [...parentLine.path, name];
    const placeLine = { ...parentLine, path, removedIds: [...parentLine.removedIds, removedId] };
    const id = removedId ?? key;
    return {
      collection: 'places',
      id,
      label: joinPlacePath(path),
      placeLine,
      newPlaceIds: [...(parent?.newPlaceIds ?? []), id],
    };
  }
}
