import { inviteKeySchema } from '@/domain/auth/inviteLinks';
import {
  createCompanySchema,
  joinCompanySchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '@/domain/auth/signIn';
import { definePublicCallable } from '@/functions/callables/definePublicCallable';
import { getInvite } from '@/functions/invites/getInvite';
import type { ServerContext } from '@/functions/serverContext';

import { requestSignInCode } from './requestSignInCode';
import { verifySignInCode } from './signIn';
import { createCompany, joinCompany } from './signUp';

export function createAuthFunctions(context: ServerContext) {
  return {
    requestSignInCode: definePublicCallable(context, requestCodeSchema, requestSignInCode),
    verifySignInCode: definePublicCallable(context, verifyCodeSchema, verifySignInCode),
    joinCompany: definePublicCallable(context, joinCompanySchema, joinCompany),
    createCompany: definePublicCallable(context, createCompanySchema, createCompany),
    getInvite: definePublicCallable(context, inviteKeySchema, getInvite),
  };
}
