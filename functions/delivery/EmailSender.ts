import { once } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { SECOND_MS } from '@/domain/time';

/** Far below nodemailer's defaults of minutes, so that a stalled server fails within a function's lifetime. */
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 15 * SECOND_MS,
  socketTimeout: 30 * SECOND_MS,
};

/** A 5xx reply to the recipient or the content. One to the login or the sender concerns all mail and can be fixed. */
const permanentErrorSchema = z.object({
  command: z.enum(['RCPT TO', 'DATA']),
  responseCode: z.number().min(500),
});

export interface EmailMessage {
  to: string;
  subject: string;
  /** Emails are plain text, so that users' text can never become markup. */
  text: string;
  /** The same on every attempt, so that a mailbox can discard a repeat. */
  messageId?: string;
}

/** The server refused this one message for good. */
export class UndeliverableError extends Error {}

export interface EmailSender {
  /** Throws `UndeliverableError` for a permanent refusal. Any other error is retryable. */
  sendEmail(message: EmailMessage): Promise<void>;
}

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
}

/** `getSettings` is called at the first send, because function parameters cannot be read during deployment. */
export function createSmtpEmailSender(getSettings: () => SmtpSettings): EmailSender {
  const getTransport = once(() => createTransport({ url: getSettings().url, ...TIMEOUTS }));
  return {
    async sendEmail({ to, subject, text, messageId }) {
      try {
        await getTransport().sendMail({
          from: getSettings().from,
          to: { name: '', address: to },
          subject,
          text,
          messageId,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        const refusal = permanentErrorSchema.safeParse(error).data;
        throw refusal
          ? new UndeliverableError(`SMTP ${refusal.command} failed with ${refusal.responseCode}`)
          : error;
      }
    },
  };
}
