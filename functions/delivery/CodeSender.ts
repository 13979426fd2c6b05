import { SECOND_MS } from '@/domain/time';

import { UndeliverableError } from './EmailSender';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const PERMANENT_ERROR_STATUSES = [400, 422];

export interface SmsMessage {
  /** In E.164 form. */
  to: string;
  text: string;
}

/** Sends sign-in codes and invites to phone numbers. */
export interface CodeSender {
  isConfigured(): boolean;
  sendMessage(message: SmsMessage): Promise<void>;
}

/** Posts each message as JSON to the gateway at `url`, with `token` as the bearer token. An empty `url` disables SMS. */
export function createHttpCodeSender(getSettings: () => { url: string; token: string }): CodeSender {
  return {
    isConfigured: () => getSettings().url !== '',
    async sendMessage({ to, text }) {
      const { url, token } = getSettings();
      if (!url.startsWith('https://')) throw new Error('SMS_GATEWAY_URL must start with https://');
      const response = await fetch(url, {
        method: 'POST',
        headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
        body: JSON.stringify({ to, text }),
        redirect: 'error',
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      });
      await response.body?.cancel();
      if (response.ok) return;
      const message = `The SMS gateway answered with status ${response.status}`;
      throw PERMANENT_ERROR_STATUSES.includes(response.status)
        ? new UndeliverableError(message)
        : new Error(message);
    },
  };
}
