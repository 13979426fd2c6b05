import { delay } from 'es-toolkit';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import { Committer } from './commit/Committer';
import { createFirestoreDatabase } from './commit/firestoreDatabase';
import type { RecordDatabase } from './commit/RecordDatabase';
import type { CodeSender } from './delivery/CodeSender';
import type { EmailSender } from './delivery/EmailSender';
import { MemberLimiter } from './limits/MemberLimiter';
import { consumeRateLimit } from './limits/rateLimits';
import { createPayloadPrefixStore, type PayloadPrefixStore } from './sync/payloadParts';

export interface ServerSettings {
  /** The host of label, invite and record links. */
  linkHost: string;
  signInCodeSecret: string;
  /** The email addresses, in lower case, that may create a company. `*` stands for any. */
  companyCreatorEmails: string[];
  /** The ISO 3166 codes, in lower case, of the countries to which SMS is sent. */
  smsCountries: string[];
  /** The most SMS that the deployment sends in one UTC day. */
  smsDailyLimit: number;
}

/** What an entry point hands to the functions. */
export interface ServerServices {
  firestore: Firestore;
  auth: Auth;
  emailSender: EmailSender;
  codeSender: CodeSender;
  /** Called per request, because function parameters cannot be read during deployment. */
  getSettings(): ServerSettings;
  getTime(): number;
}

/** The state of one function instance. */
export interface ServerContext {
  services: ServerServices;
  database: RecordDatabase;
  committer: Committer;
  memberLimiter: MemberLimiter;
  payloadPrefixStore: PayloadPrefixStore;
}

export function createServerContext(services: ServerServices): ServerContext {
  const database = createFirestoreDatabase(services.firestore);
  const getTime = () => services.getTime();
  const context: ServerContext = {
    services,
    database,
    committer: new Committer({
      database,
      getTime,
      waitWithJitter: (maxDelayMs) => delay(Math.random() * maxDelayMs),
    }),
    memberLimiter: new MemberLimiter({
      getTime,
      consumeLimit: (limit, key, useCount) => consumeRateLimit(context, limit, key, useCount),
    }),
    payloadPrefixStore: createPayloadPrefixStore(services.firestore, getTime),
  };
  return context;
}
