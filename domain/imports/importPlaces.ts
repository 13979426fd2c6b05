import { z } from 'zod';

import { addPlace } from '@/domain/company/places';
import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import { defineImport } from './defineImport';

export const MAX_PLACE_LINE_COUNT = 100;
export const ROOT_PLACE_TYPES = ['warehouse', 'van', 'jobsite'] as const;
export type RootPlaceType = (typeof ROOT_PLACE_TYPES)[number];

/** Creates the places of each path that do not exist yet: a root, then areas inside it. */
export const importPlaces = defineImport({
  lineSchema: z.object({
    path: z.array(nameSchema).min(1).max(MAX_PLACE_DEPTH),
    rootType: z.enum(ROOT_PLACE_TYPES),
  }),
  maxLineCount: MAX_PLACE_LINE_COUNT,
  listLineReads: () => [],
  applyLine(context, { path, rootType }, lineIndex) {
    path.reduce<string | null>((parentPlaceId, name, depth) => {
      const nameKey = foldText(name);
      const existingPlace = context
        .queryRecords('places', 'companyId', context.companyId)
        .find((place) => place.parentPlaceId === parentPlaceId && foldText(place.name) === nameKey);
      if (existingPlace) return existingPlace.id;
      const type = parentPlaceId ? 'area' : rootType;
      const index = lineIndex * MAX_PLACE_DEPTH + depth;
      return addPlace(context, { name, type, parentPlaceId, responsibleUserId: null }, index).id;
    }, null);
  },
});
