import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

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

function requireValue(parameter: { name: string; value(): string }): string {
  return requireSetting(parameter.name, parameter.value());
}

function parseList(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s,;]+/)
    .filter(Boolean);
}

export function createProductionServerServices(): ServerServices {
  setGlobalOptions({ secrets: [smtpUrl, signInCodeSecret, smsGatewayToken], memory: '1GiB' });
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: createSmtpEmailSender(() => ({ url: requireValue(smtpUrl), from: requireValue(emailFrom) })),
    codeSender: createHttpCodeSender(() => ({ url: smsGatewayUrl.value(), token: smsGatewayToken.value() })),
    getSettings: () => ({
      linkHost: requireValue(linkHost),
      signInCodeSecret: requireValue(signInCodeSecret),
      companyCreatorEmails: parseList(companyCreatorEmails.value()),
      smsCountries: parseList(smsCountries.value()),
      smsDailyLimit: smsDailyLimit.value(),
    }),
    getTime: Date.now,
  };
}
