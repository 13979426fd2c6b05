import { compact } from 'es-toolkit';
import { z } from 'zod';

import { UndeliverableError } from './UndeliverableError';

/** The permanent replies of RFC 5321 and RFC 7504 that concern a mailbox. */
const RECIPIENT_REPLY_CODES = [501, 550, 551, 553, 556];
/** The enhanced status codes of RFC 3463 and RFC 7505 that concern the destination address or its mailbox. */
const RECIPIENT_STATUS_PATTERN = /^5\.(1\.([1-46]|10)|2\.[0-2])$/;
const ENHANCED_STATUS_PATTERN = /^\d{3}[ -](\d\.\d{1,3}\.\d{1,3})\b/;

const smtpErrorSchema = z
  .object({
    code: z.string(),
    originalCode: z.string(),
    command: z.string(),
    response: z.string(),
    responseCode: z.number(),
  })
  .partial()
  .catch({});

/** Relays also report a refused login, sender or quota at `RCPT TO`, which only `enhancedStatus` tells apart. */
function isRecipientRefusal(responseCode: number, enhancedStatus: string | undefined): boolean {
  return enhancedStatus
    ? responseCode >= 500 && RECIPIENT_STATUS_PATTERN.test(enhancedStatus)
    : RECIPIENT_REPLY_CODES.includes(responseCode);
}

/**
 * Converts nodemailer's `error` to one that is safe to log. It keeps only the codes, because the text can quote
 * `SMTP_URL`, the recipient or a subject with a sign-in code.
 */
export function toDeliveryError(error: unknown): Error {
  const { code, originalCode, command = 'setup', response, responseCode = 0 } = smtpErrorSchema.parse(error);
  const enhancedStatus = response?.match(ENHANCED_STATUS_PATTERN)?.[1];
  const codes = compact([code, originalCode, responseCode, enhancedStatus]).join(' ');
  const message = `SMTP ${command} failed with ${codes || 'no error code'}`;
  if (command === 'RCPT TO' && isRecipientRefusal(responseCode, enhancedStatus))
    return new UndeliverableError(message);
  return new Error(`${message}. If it persists, check SMTP_URL, EMAIL_FROM and the sender's quota`);
}
