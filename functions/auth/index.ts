import { inviteKeySchema } from '@/domain/auth/inviteLinks';
import {
  createCompanySchema,
  joinCompanySchema,
  requestCodeSchema,
  verifyCodeSchema,
} from '@/domain/auth/signIn';
import type { ServerContext } from '@/functions/serverContext';

import { definePublicCallable } from './definePublicCallable';
import { getInvite } from './getInvite';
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
