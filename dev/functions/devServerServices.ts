import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_LINK_HOST, DEV_PROJECT_ID, getPorts, LOOPBACK_HOST } from '@/dev/config';
import { createSmtpEmailSender } from '@/functions/email/EmailSender';
import type { ServerServices } from '@/functions/serverContext';

/** Returns services for the emulators and the SMTP server at `basePort`. Each call has its own connections. */
export function createDevServerServices(basePort: number): ServerServices {
  const ports = getPorts(basePort);
  // Without this, firebase-admin probes for a cloud metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  process.env.FIRESTORE_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.firestore}`;
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${LOOPBACK_HOST}:${ports.auth}`;
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  return {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: createSmtpEmailSender(() => ({
      url: `smtp://${LOOPBACK_HOST}:${ports.smtp}`,
      from: 'Toolmuster <no-reply@example.com>',
    })),
    getSettings: () => ({ linkHost: DEV_LINK_HOST, signInCodeSecret: 'local-development-secret' }),
    getTime: Date.now,
  };
}
