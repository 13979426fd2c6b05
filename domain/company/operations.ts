import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { revokeCoordinates } from '@/domain/detections/coordinates';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import { defineOperation } from '@/domain/operations/defineOperation';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import { joinCodeSchema, setJoinCode } from './joinCodes';
import { createPlace, updatePlace } from './places';

const MAX_CERTIFICATION_TYPE_COUNT = 100;

/** Changes the company's settings. An absent field keeps its value. */
const updateCompany = defineOperation({
  schema: z.strictObject({
    ...EDIT_FIELDS,
    name: nameSchema.nullish(),
    currency: z
      .string()
      .regex(/^[A-Z]{3}$/)
      .optional(),
    locationCaptureEnabled: z.boolean().nullish(),
    certificationTypes: z
      .array(nameSchema)
      .max(MAX_CERTIFICATION_TYPE_COUNT)
      .overwrite((types) => uniqBy(types, foldText))
      .nullish(),
  }),
  roles: ['manager'],
  listReads: () => [],
  applyPayload(context, edit) {
    const changes = applyEdit(context, 'companies', context.companyId, {
      seenValues: edit.seenValues,
      name: edit.name ?? undefined,
      currency: edit.currency,
      locationCaptureEnabled: edit.locationCaptureEnabled ?? undefined,
      certificationTypes: edit.certificationTypes ?? undefined,
    });
    if (changes.locationCaptureEnabled === false) revokeCoordinates(context);
  },
});

const replaceJoinCode = defineOperation({
  schema: z.object({ joinCode: joinCodeSchema }),
  roles: ['manager'],
  listReads: () => [],
  applyPayload: (context, { joinCode }) => setJoinCode(context, joinCode),
});

export const companyOperations = { updateCompany, replaceJoinCode, createPlace, updatePlace };
