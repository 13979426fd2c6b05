import { uniqBy } from 'es-toolkit';
import { z } from 'zod';

import { revokeCoordinates } from '@/domain/detections/coordinates';
import { EDIT_FIELDS } from '@/domain/editedFields';
import { applyEdit } from '@/domain/operations/applyEdit';
import { defineOperation } from '@/domain/operations/defineOperation';
import { addressSchema } from '@/domain/people/addresses';
import { nameSchema } from '@/domain/schemas';
import { foldText } from '@/domain/text';
import { timeZoneSchema } from '@/domain/timeZones';

import { joinCodeSchema, setJoinCode } from './joinCodes';
import { createPlace, updatePlace } from './places';
import { applyPlaceType } from './placeTypes';
import { weekendToggleDatesSchema } from './weekendCharges';

export const MAX_CERTIFICATION_TYPE_COUNT = 100;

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
    timeZone: timeZoneSchema.optional(),
    officeContact: addressSchema.nullish(),
    smsNotificationsEnabled: z.boolean().optional(),
    weekendToggleDates: weekendToggleDatesSchema.optional(),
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
      timeZone: edit.timeZone,
      officeContact: edit.officeContact,
      smsNotificationsEnabled: edit.smsNotificationsEnabled,
      weekendToggleDates: edit.weekendToggleDates,
      certificationTypes: edit.certificationTypes ?? undefined,
    });
    if (changes.locationCaptureEnabled === false) revokeCoordinates(context);
  },
});

/** Gives a company without a time zone that of a manager's browser. */
const initializeTimeZone = defineOperation({
  schema: z.object({ timeZone: timeZoneSchema }),
  roles: ['manager'],
  isSilent: true,
  listReads: () => [],
  applyPayload(context, { timeZone }) {
    if (!context.company.timeZone) context.updateRecord('companies', context.companyId, { timeZone });
  },
});

const replaceJoinCode = defineOperation({
  schema: z.object({ joinCode: joinCodeSchema }),
  roles: ['manager'],
  listReads: () => [],
  applyPayload: (context, { joinCode }) => setJoinCode(context, joinCode),
});

export const companyOperations = {
  updateCompany,
  initializeTimeZone,
  replaceJoinCode,
  createPlace,
  updatePlace,
  applyPlaceType,
};
