import { z } from 'zod';

import { defineOperation } from '@/domain/operations/defineOperation';
import { ROLES } from '@/domain/roles';

import { LOCALES } from './types';

/** Changes the submitting user's own settings. An absent field keeps its value. */
export const updateProfile = defineOperation({
  schema: z.strictObject({
    locale: z.enum(LOCALES).nullish(),
    emailNotificationsEnabled: z.boolean().nullish(),
  }),
  roles: ROLES,
  listReads: () => [],
  applyPayload(context, payload) {
    const { user } = context;
    context.updateRecord('users', user.id, {
      locale: payload.locale ?? user.locale,
      emailNotificationsEnabled: payload.emailNotificationsEnabled ?? user.emailNotificationsEnabled,
    });
  },
});
