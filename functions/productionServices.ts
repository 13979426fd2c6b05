import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';

import { emailSchema } from '@/domain/people/addresses';
import { requireSetting } from '@/lib/settings';

import { createHttpCodeSender } from './delivery/CodeSender';
import { createSmtpEmailSender } from './delivery/EmailSender';
import type { ServerServices } from './serverContext';

const linkHost = defineString('LINK_HOST');
const emailFrom = defineString('EMAIL_FROM');
const companyCreatorEmails = defineString('COMPANY_CREATOR_EMAILS', { default: '' });
const smsGatewayUrl = defineString('SMS_GATEWAY_URL', { default: '' });
const smsCountries = defineString('SMS_COUNTRIES', { default: 'US,CA,PR,MX' });
const smsDailyLimit = defineInt('SMS_DAILY_LIMIT', { default: 1000 });
const smsGatewayToken = defineSecret('SMS_GATEWAY_TOKEN');
const smtpUrl = defineSecret('SMTP_URL');
const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');

const creatorEmailSchema = z.literal('*').or(emailSchema);
const countryCodeSchema = z.string().regex(/^[a-z]{2}$/);

interface TextParameter {
  name: string;
  value(): string;
}

function requireValue(parameter: TextParameter): string {
  return requireSetting(parameter.name, parameter.value());
}

/** Returns the valid entries of `parameter` in lower case. Throws when it has only invalid ones. */
function parseList(parameter: TextParameter, entrySchema: z.ZodType<string>, description: string): string[] {
  const entries =
    parameter
      .value()
      .toLowerCase()
      .match(/[^\s,;]+/g) ?? [];
  const validEntries = entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []);
  if (entries.length > 0 && validEntries.length === 0)
    throw new Error(`${parameter.name} must list ${description}, separated by commas`);
  return validEntries;
}

export function createProductionServerServices(): ServerServices {
  setGlobalOptions({ secrets: [smtpUrl, signInCodeSecret, smsGatewayToken], memory: '1GiB' });
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: createSmtpEmailSender(() => ({ url: requireValue(smtpUrl), from: requireValue(emailFrom) })),
    codeSender: createHttpCodeSender(() => ({
      // The optional settings are not parameters: a non-interactive deploy fails for an unset one, even with a default.
      ...process.env,
      SMS_GATEWAY_URL: smsGatewayUrl.value(),
      SMS_GATEWAY_TOKEN: smsGatewayToken.value(),
    })),
    getSettings: () => ({
      linkHost: requireValue(linkHost),
      signInCodeSecret: requireValue(signInCodeSecret),
      // Getters, so that an invalid list fails only the requests that use it.
      get companyCreatorEmails() {
        return parseList(companyCreatorEmails, creatorEmailSchema, 'email addresses or *');
      },
      get smsCountries() {
        return parseList(smsCountries, countryCodeSchema, 'two-letter country codes');
      },
      smsDailyLimit: smsDailyLimit.value(),
    }),
    getTime: Date.now,
  };
}
