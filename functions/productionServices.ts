import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { setGlobalOptions } from 'firebase-functions/options';
import { defineSecret, defineString } from 'firebase-functions/params';

import { requireSetting } from '@/lib/settings';

import { createSmtpEmailSender } from './email/EmailSender';
import type { ServerServices } from './serverContext';

const linkHost = defineString('LINK_HOST');
const emailFrom = defineString('EMAIL_FROM');
const smtpUrl = defineSecret('SMTP_URL');
const signInCodeSecret = defineSecret('SIGN_IN_CODE_SECRET');

function requireValue(parameter: { name: string; value(): string }): string {
  return requireSetting(parameter.name, parameter.value());
}

export function createProductionServerServices(): ServerServices {
  setGlobalOptions({ secrets: [smtpUrl, signInCodeSecret], memory: '1GiB' });
  const app = initializeApp();
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: createSmtpEmailSender(() => ({ url: requireValue(smtpUrl), from: requireValue(emailFrom) })),
    getSettings: () => ({
      linkHost: requireValue(linkHost),
      signInCodeSecret: requireValue(signInCodeSecret),
    }),
    getTime: Date.now,
  };
}
