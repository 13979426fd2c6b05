import { orderBy, sumBy } from 'es-toolkit';

import { ImportError } from '@/console/src/import/importIssues';
import { joinPlacePath, splitPlaceName, toPlaceKey } from '@/console/src/import/rows/placePaths';
import type { RootPlaceType } from '@/domain/imports/importPlaces';
import { getPlaceLabel, listPlaceIdsWithin } from '@/domain/places/placeTree';
import type { Place } from '@/domain/places/types';
import type { RecordSource } from '@/domain/records/RecordStore';
import { foldText } from '@/domain/text';

import { groupByKey } from './groupByKey';

/** More than this means that the wrong column is mapped to the place. */
const MAX_NEW_PLACE_COUNT = 1000;
const VAN_NAME = /\b(?:van|truck|trailer|pickup|vehicle|camion(?:eta)?|troca|remolque)(?![a-z])/;
const JOBSITE_NAME = /\b(?:job|jobsite|site|project|obra|proyecto|sitio)(?![a-z])/;

export function inferPlaceType(name: string): RootPlaceType {
  if (VAN_NAME.test(foldText(name))) return 'van';
  return JOBSITE_NAME.test(foldText(name)) ? 'jobsite' : 'warehouse';
}

export interface ResolvedPlace {
  /** Undefined until the import has created the place. */
  id: string | undefined;
  label: string;
}

/** Finds the company's places by the names in a file, and collects those that the import must create. */
export class PlaceResolver {
  private readonly placesByPath: Map<string, Place[]>;
  private readonly placesByName: Map<string, Place[]>;
  private readonly newPathsByKey = new Map<string, string[]>();
  /** Where a new record goes when its row names no place: the warehouse with the most tools. */
  readonly defaultPlace: ResolvedPlace;

  constructor(private readonly source: RecordSource) {
    const places = source.listRecords('places');
    this.placesByPath = groupByKey(places, (place) => toPlaceKey(getPlaceLabel(source, place.id)));
    this.placesByName = groupByKey(places, (place) => toPlaceKey(place.name));
    const countTools = (place: Place) =>
      sumBy(listPlaceIdsWithin(source, place.id), (placeId) =>
        source.countRecords('tools', 'expectedPlaceId', placeId),
      );
    // The older one wins a tie, so that a warehouse that this import creates does not take over.
    const [warehouse] = orderBy(
      source.queryRecords('places', 'type', 'warehouse'),
      [countTools, (place) => place.sequenceNumber ?? Infinity],
      ['desc', 'asc'],
    );
    this.defaultPlace = { id: warehouse?.id, label: warehouse?.name ?? '' };
  }

  /** Matches a whole path, or else the name of an area. */
  listMatchingPlaces(placeName: string): Place[] {
    const key = toPlaceKey(placeName);
    return this.placesByPath.get(key) ?? this.placesByName.get(key) ?? [];
  }

  /** Returns the place with `placeName`, and plans its creation if it does not exist. */
  requirePlace(placeName: string): ResolvedPlace {
    const [place, otherPlace] = this.listMatchingPlaces(placeName);
    const label = place && getPlaceLabel(this.source, place.id);
    if (label && otherPlace) throw new ImportError('ambiguousPlace', { value: placeName, example: label });
    if (label) return { id: place.id, label };
    const key = toPlaceKey(placeName);
    if (!this.newPathsByKey.has(key) && this.newPathsByKey.size === MAX_NEW_PLACE_COUNT)
      throw new ImportError('tooManyPlaces', { maximum: MAX_NEW_PLACE_COUNT });
    const path = splitPlaceName(placeName);
    this.newPathsByKey.set(key, path);
    return { id: undefined, label: joinPlacePath(path) };
  }

  listNewPaths(): string[][] {
    return [...this.newPathsByKey.values()];
  }

  hasRoot(name: string): boolean {
    return this.placesByPath.has(toPlaceKey(name));
  }
}
