import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { revokeCoordinates } from '@/domain/detections/coordinates';
import { defineOperation } from '@/domain/operations/defineOperation';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';

import { joinCodeSchema, setJoinCode } from './joinCodes';
import { createPlace, updatePlace } from './places';

const MAX_CERTIFICATION_TYPE_COUNT = 100;

/** Changes the company's settings. An absent field keeps its value. */
const updateCompany = defineOperation({
  schema: z.strictObject({
    name: nameSchema.nullish(),
    locationCaptureEnabled: z.boolean().nullish(),
    certificationTypes: z.array(nameSchema).max(MAX_CERTIFICATION_TYPE_COUNT).nullish(),
  }),
  roles: ['manager'],
  listReads: () => [],
  applyPayload(context, payload) {
    const { company } = context;
    context.updateRecord('companies', company.id, {
      name: payload.name ?? company.name,
      locationCaptureEnabled: payload.locationCaptureEnabled ?? company.locationCaptureEnabled,
      certificationTypes: uniqBy(payload.certificationTypes ?? company.certificationTypes, foldText),
    });
    if (company.locationCaptureEnabled && !context.company.locationCaptureEnabled) revokeCoordinates(context);
  },
});

const replaceJoinCode = defineOperation({
  schema: z.object({ joinCode: joinCodeSchema }),
  roles: ['manager'],
  listReads: () => [],
  applyPayload: (context, { joinCode }) => setJoinCode(context, joinCode),
});

export const companyOperations = { updateCompany, replaceJoinCode, createPlace, updatePlace };
