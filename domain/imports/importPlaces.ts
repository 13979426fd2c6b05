import { z } from 'zod';

import { addPlace } from '@/domain/company/places';
import { ensureJobProject } from '@/domain/places/jobProjects';
import { MAX_PLACE_DEPTH } from '@/domain/places/placeTree';
import { restoreDependents, restoreUsedRecord, takeRemovedRecord } from '@/domain/removal/restoreRecord';
import { nameSchema, nullableIdSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import { defineImport } from './defineImport';
import { createOrigin } from './origins';

export const MAX_PLACE_LINE_COUNT = 100;
export const ROOT_PLACE_TYPES = ['warehouse', 'van', 'jobsite'] as const;
export type RootPlaceType = (typeof ROOT_PLACE_TYPES)[number];

const lineSchema = z.object({
  path: z.array(nameSchema).min(1).max(MAX_PLACE_DEPTH),
  rootType: z.enum(ROOT_PLACE_TYPES),
  /** For each name in `path`, the removed place whose ID a new place takes. */
  removedIds: z.array(nullableIdSchema).max(MAX_PLACE_DEPTH).default([]),
});
export type PlaceImportLine = z.input<typeof lineSchema>;

/** Creates the places of each path that do not exist yet: a root, then areas inside it. */
export const importPlaces = defineImport({
  lineSchema,
  maxLineCount: MAX_PLACE_LINE_COUNT,
  listLineReads: () => [],
  applyLine(context, { path, rootType, removedIds }, { index, importId }) {
    path.reduce<string | null>((parentPlaceId, name, depth) => {
      const nameKey = foldText(name);
      const existingPlace = context
        .queryRecords('places', 'companyId', context.companyId)
        .find((place) => place.parentPlaceId === parentPlaceId && foldText(place.name) === nameKey);
      if (existingPlace) return existingPlace.id;
      const removedId = removedIds[depth] ?? undefined;
      if (removedId && restoreUsedRecord(context, 'places', removedId)) return removedId;
      const fields = {
        name,
        type: parentPlaceId ? 'area' : rootType,
        parentPlaceId,
        responsibleUserId: null,
      } as const;
      const removedPlace = takeRemovedRecord(context, 'places', removedId);
      if (removedPlace) {
        context.setRecord('places', { ...removedPlace, ...fields });
        if (removedPlace.type === fields.type) restoreDependents(context, removedPlace.id);
        ensureJobProject(context, removedPlace.id);
      }
      const { id } = removedPlace ?? addPlace(context, fields, index * MAX_PLACE_DEPTH + depth);
      createOrigin(context, 'places', id, { importId }, { isNewId: !removedPlace });
      return id;
    }, null);
  },
});
