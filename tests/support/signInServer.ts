import { randomInt, randomUUID } from 'node:crypto';

import { DEV_SERVER_SETTINGS } from '@/dev/functions/devServerServices';
import { findSignInAddress } from '@/functions/auth/lookups';
import { requestSignInCode } from '@/functions/auth/requestSignInCode';
import { verifySignInCode } from '@/functions/auth/signIn';
import { createServerContext } from '@/functions/serverContext';

import { getTestServer } from './emulator';

const AREA_CODES = [201, 203, 205, 206, 207, 208, 209, 210, 212, 213, 214, 215, 216, 217, 218, 219];

export function createTestEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a number from the range reserved for fiction that no user of the test backend has. */
export async function createTestPhone() {
  for (;;) {
    const phone = `+1${AREA_CODES[randomInt(AREA_CODES.length)]}5550${randomInt(100, 200)}`;
    if (!(await findSignInAddress(getTestServer(), phone))) return phone;
  }
}

export function extractCode({ text }) {
  return text.match(/\b\d{6}\b/)[0];
}

export function getWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

/** Resolves to `ok`, or to the code of the error with which `promise` rejects. */
export function getOutcome(promise) {
  return promise.then(
    () => 'ok',
    (error) => error.failure?.code ?? error.code ?? error.message,
  );
}

/** Returns a function instance with a manual clock, recorded messages and, through its own secret, its own limits. */
export function createSignInServer(settingOverrides = {}) {
  const settings = { ...DEV_SERVER_SETTINGS, signInCodeSecret: randomUUID(), ...settingOverrides };
  const clock = { now: Date.now() };
  const messages = [];
  const recordMessage = async (message) => void messages.push(message);
  const context = createServerContext({
    ...getTestServer().services,
    emailSender: { sendEmail: recordMessage },
    codeSender: { isConfigured: () => true, sendMessage: recordMessage },
    getSettings: () => settings,
    getTime: () => clock.now,
  });
  const server = {
    context,
    clock,
    messages,
    requestCode: (address, fields = {}, clientKey = 'client') =>
      requestSignInCode(context, { address, locale: 'en', ...fields }, clientKey),
    async receiveCode(address, fields = {}) {
      await server.requestCode(address, fields);
      return extractCode(messages.findLast(({ to }) => to === address));
    },
    verifyCode: (address, code, fields = {}, clientKey = 'client') =>
      verifySignInCode(context, { address, code, ...fields }, clientKey),
    signIn: async (address, fields = {}) =>
      server.verifyCode(address, await server.receiveCode(address), fields),
  };
  return server;
}
