import { mapValues } from 'es-toolkit';
import { z } from 'zod';

import { SECOND_MS } from '@/domain/time';

import { parseGatewaySettings, type GatewayEnvironment, type GatewaySettings } from './gatewaySettings';
import { UndeliverableError } from './UndeliverableError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
const DEFAULT_REFUSAL_STATUSES = [400, 422];

const networkErrorSchema = z.object({ cause: z.object({ code: z.string() }) });

export interface SmsMessage {
  /** In E.164 form. */
  to: string;
  text: string;
}

/** Sends sign-in codes and invites to phone numbers. */
export interface CodeSender {
  /** Throws when a setting is invalid. */
  isConfigured(): boolean;
  /** Throws `UndeliverableError` when the number is refused permanently. Any other error is retryable. */
  sendMessage(message: SmsMessage): Promise<void>;
}

async function postMessage(settings: GatewaySettings, { to, text }: SmsMessage): Promise<Response> {
  const fields = { ...settings.constantFields, [settings.toField]: to, [settings.textField]: text };
  const [contentType, body] =
    settings.encoding === 'form'
      ? ['application/x-www-form-urlencoded', new URLSearchParams(mapValues(fields, String)).toString()]
      : ['application/json', JSON.stringify(fields)];
  try {
    return await fetch(settings.url, {
      method: 'POST',
      headers: { Authorization: settings.authorization, 'Content-Type': contentType },
      body,
      redirect: 'manual',
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
  } catch (error) {
    const code = networkErrorSchema.safeParse(error).data?.cause.code;
    throw code ? new Error(`The request to SMS_GATEWAY_URL failed with ${code}`) : error;
  }
}

/** Gateways answer 400 for a wrong sender too. `refusalCodes` are the error codes that concern the recipient. */
function isNumberRefusal({ refusalCodes }: GatewaySettings, status: number, body: string): boolean {
  if (!refusalCodes) return DEFAULT_REFUSAL_STATUSES.includes(status);
  return status < 500 && body.split(/\W+/).some((word) => refusalCodes.includes(word));
}

/** Posts each message to the gateway that `getEnvironment` describes. An empty `SMS_GATEWAY_URL` disables SMS. */
export function createHttpCodeSender(getEnvironment: () => GatewayEnvironment): CodeSender {
  return {
    isConfigured() {
      const environment = getEnvironment();
      if (!environment.SMS_GATEWAY_URL) return false;
      parseGatewaySettings(environment);
      return true;
    },
    async sendMessage(message) {
      const settings = parseGatewaySettings(getEnvironment());
      const response = await postMessage(settings, message);
      if (response.ok) return response.body?.cancel();
      // The body stays out of the error, because it can quote the number and the sign-in code.
      const errorMessage = `The request to SMS_GATEWAY_URL failed with status ${response.status}`;
      throw isNumberRefusal(settings, response.status, await response.text())
        ? new UndeliverableError(errorMessage)
        : new Error(errorMessage);
    },
  };
}
