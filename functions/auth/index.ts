import { inviteKeySchema } from '@/domain/auth/inviteLinks';
import {
  confirmOwnAddressSchema,
  createCompanySchema,
  joinCompanySchema,
  ownAddressSchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '@/domain/auth/signIn';
import { sessionSchema } from '@/domain/operations/protocol';
import { defineMemberCallable } from '@/functions/callables/defineCallable';
import { definePublicCallable } from '@/functions/callables/definePublicCallable';
import { getInvite } from '@/functions/invites/getInvite';
import type { ServerContext } from '@/functions/serverContext';

import { confirmOwnAddress, getOwnAddresses, requestOwnAddressCode } from './ownAddresses';
import { requestSignInCode } from './requestSignInCode';
import { resumeApprovedSession, verifySignInCode } from './signIn';
import { createCompany, joinCompany } from './signUp';

export function createAuthFunctions(context: ServerContext) {
  return {
    requestSignInCode: definePublicCallable(context, requestCodeSchema, requestSignInCode),
    verifySignInCode: definePublicCallable(context, verifyCodeSchema, verifySignInCode),
    joinCompany: definePublicCallable(context, joinCompanySchema, joinCompany),
    createCompany: definePublicCallable(context, createCompanySchema, createCompany),
    getInvite: definePublicCallable(context, inviteKeySchema, getInvite),
    resumeApprovedSession: defineMemberCallable(sessionSchema, resumeApprovedSession.bind(null, context)),
    getOwnAddresses: defineMemberCallable(sessionSchema, getOwnAddresses.bind(null, context)),
    requestOwnAddressCode: defineMemberCallable(ownAddressSchema, requestOwnAddressCode.bind(null, context)),
    confirmOwnAddress: defineMemberCallable(confirmOwnAddressSchema, confirmOwnAddress.bind(null, context)),
  };
}
