import type { CodeSender } from '@/functions/delivery/CodeSender';
import type { EmailSender } from '@/functions/delivery/EmailSender';

/** Returns the address under which the local mailbox shows the SMS to `phone`. */
export function getSmsMailboxAddress(phone: string): string {
  return `${phone}@sms.example.com`;
}

/** Logs each SMS and copies it to the local mailbox. */
export function createFakeCodeSender(emailSender: EmailSender): CodeSender {
  return {
    isConfigured: () => true,
    async sendMessage({ to, text }) {
      console.log(`SMS to ${to}: ${text}`);
      await emailSender.sendEmail({ to: getSmsMailboxAddress(to), subject: `SMS to ${to}`, text });
    },
  };
}
