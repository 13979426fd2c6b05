import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_LINK_HOST, DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '@/dev/config';
import { createSmtpEmailSender } from '@/functions/delivery/EmailSender';
import type { ServerServices, ServerSettings } from '@/functions/serverContext';

import { createFakeCodeSender } from './fakeCodeSender';

export const DEV_SERVER_SETTINGS: ServerSettings = {
  linkHost: DEV_LINK_HOST,
  signInCodeSecret: 'local-development-secret',
  companyCreatorEmails: ['*'],
  smsCountries: ['us', 'ca', 'pr', 'mx'],
  smsDailyLimit: 1000,
};

/** Returns services for the emulators and the SMTP server at `basePort`. Each call has its own connections. */
export function createDevServerServices(basePort: number): ServerServices {
  const ports = getPorts(basePort);
  // Without this, firebase-admin probes for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  const emailSender = createSmtpEmailSender(() => ({
    url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
    from: 'Toolmuster <no-reply@example.com>',
  }));
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender,
    codeSender: createFakeCodeSender(emailSender),
    getSettings: () => DEV_SERVER_SETTINGS,
    getTime: Date.now,
  };
}
