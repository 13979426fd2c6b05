import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { deleteApp, getApp } from 'firebase-admin/app';
import * as logger from 'firebase-functions/logger';
import { expect, onTestFinished, vi } from 'vitest';

import { getCollectionPath } from '@/domain/registry/paths';
import { HOUR_MS } from '@/domain/time';
import { requestSignInCode } from '@/functions/auth/requestSignInCode';
import { retryQueuedEmails } from '@/functions/delivery/retryQueuedEmails';
import { storeCompany } from '@/functions/demo/storeCompany';
import { createProductionServerServices } from '@/functions/productionServices';
import { createServerContext } from '@/functions/serverContext';

import { getTestServer } from './emulator';
import { pushOperation } from './serverOperations';
import { getOutcome } from './signInServer';
import { startSmsGateway } from './smsGateway';
import { SMTP_PASSWORD, startSmtpServer } from './smtpServer';
import { createTestCompany } from './testCompany';

export const GATEWAY_TOKEN = 'gateway-test-token';
const SIGN_IN_CODE_SECRET = 'sign-in-test-secret';

export function applySettings(settings) {
  for (const [name, value] of Object.entries(settings)) vi.stubEnv(name, value);
}

/** Expects `expectedText` in the log, and no secret or sign-in code. The test file must mock the logger. */
export function expectSafeLog(expectedText) {
  const log = [...logger.error.mock.calls, ...logger.warn.mock.calls]
    .flat()
    .map((value) => inspect(value, { depth: null }))
    .join('\n')
    .replace(/^\s+at .*$/gm, '');
  expect(log).toContain(expectedText);
  expect(log).not.toMatch(/\b\d{6}\b/);
  for (const secret of [SMTP_PASSWORD, GATEWAY_TOKEN, SIGN_IN_CODE_SECRET]) expect(log).not.toContain(secret);
}

/**
 * Runs the production services with the settings of release 1.0.0 and `settings`, against an SMTP server and an SMS
 * gateway on loopback. They use their own emulator project, where no trigger competes with the test for the queue.
 */
export async function startProductionServer(settings = {}) {
  // Points firebase-admin at the emulators.
  getTestServer();
  const [{ mailbox, url: smtpUrl }, gateway] = await Promise.all([startSmtpServer(), startSmsGateway()]);
  applySettings({
    FIREBASE_CONFIG: JSON.stringify({ projectId: `demo-${randomUUID()}` }),
    LINK_HOST: 'tools.example.com',
    EMAIL_FROM: 'Toolmuster <no-reply@example.com>',
    SMTP_URL: smtpUrl,
    SIGN_IN_CODE_SECRET,
    COMPANY_CREATOR_EMAILS: '',
    SMS_GATEWAY_URL: gateway.url,
    SMS_GATEWAY_TOKEN: GATEWAY_TOKEN,
    SMS_COUNTRIES: 'US,CA,PR,MX',
    SMS_DAILY_LIMIT: '1000',
    ...settings,
  });
  const clock = { now: Date.now() };
  const context = createServerContext({ ...createProductionServerServices(), getTime: () => clock.now });
  onTestFinished(async () => {
    await deleteApp(getApp());
    vi.unstubAllEnvs();
    vi.clearAllMocks();
  });
  const company = createTestCompany({ now: clock.now - HOUR_MS });
  const joinCode = company.addJoinCode();
  await storeCompany(context, company);

  async function listRecords(collection) {
    const { docs } = await context.services.firestore
      .collection(getCollectionPath(company.companyId, collection))
      .get();
    return docs.map((document) => document.data());
  }

  return {
    context,
    mailbox,
    smtpUrl,
    gateway,
    joinCode,
    requestCode: (address, fields = {}) =>
      getOutcome(requestSignInCode(context, { address, locale: 'en', ...fields }, 'client')),
    async invitePerson(addresses) {
      const person = {
        displayName: 'Pat Lee',
        role: 'crew',
        locale: 'en',
        badgeCode: company.createLabelCode(),
      };
      const result = await pushOperation(
        company,
        'manager',
        'invitePerson',
        { ...person, ...addresses },
        context,
      );
      expect(result.status).toBe('applied');
    },
    /** Runs the hourly job after `delayMs`, and returns the state of the only invite. */
    async processQueue(delayMs = HOUR_MS) {
      clock.now += delayMs;
      await retryQueuedEmails(context);
      const [[invite], entries] = await Promise.all(['invites', 'queuedEmails'].map(listRecords));
      return { failureCode: invite.deliveryFailureCode, isQueued: entries.length > 0 };
    },
  };
}
