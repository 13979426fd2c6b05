import { createTransport } from 'nodemailer';

import { SECOND_MS } from '@/domain/time';

import { toDeliveryError } from './smtpErrors';

/** Far below nodemailer's defaults of minutes, so that a stalled server fails within a function's lifetime. */
const TIMEOUTS = {
  connectionTimeout: 10 * SECOND_MS,
  greetingTimeout: 15 * SECOND_MS,
  socketTimeout: 30 * SECOND_MS,
};

export interface EmailMessage {
  to: string;
  subject: string;
  /** Emails are plain text, so that users' text can never become markup. */
  text: string;
  /** The same on every attempt, so that a mailbox can discard a repeat. */
  messageId?: string;
}

export interface EmailSender {
  /** Throws `UndeliverableError` when the recipient is refused permanently. Any other error is retryable. */
  sendEmail(message: EmailMessage): Promise<void>;
}

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
}

/** `getSettings` is called for each send, because function parameters cannot be read during deployment. */
export function createSmtpEmailSender(getSettings: () => SmtpSettings): EmailSender {
  return {
    async sendEmail({ to, subject, text, messageId }) {
      const { url, from } = getSettings();
      if (!/^\s*smtps?:\/\//i.test(url)) throw new Error('SMTP_URL must start with smtps:// or smtp://');
      if (!from.includes('@')) throw new Error('EMAIL_FROM must contain an email address');
      try {
        await createTransport({ url, ...TIMEOUTS }).sendMail({
          from,
          to: { name: '', address: to },
          subject,
          text,
          messageId,
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        throw toDeliveryError(error);
      }
    },
  };
}
