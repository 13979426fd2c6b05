import { once } from 'es-toolkit';
import { createTransport } from 'nodemailer';

export interface EmailMessage {
  to: string;
  subject: string;
  /** Emails are plain text, so that users' text can never become markup. */
  text: string;
}

export interface EmailSender {
  sendEmail(message: EmailMessage): Promise<void>;
}

interface SmtpSettings {
  /** For example `smtps://user:password@smtp.example.com`. */
  url: string;
  from: string;
}

/** `getSettings` is called at the first send, because function parameters cannot be read during deployment. */
export function createSmtpEmailSender(getSettings: () => SmtpSettings): EmailSender {
  const getTransport = once(() => createTransport(getSettings().url));
  return {
    async sendEmail({ to, subject, text }) {
      await getTransport().sendMail({
        from: getSettings().from,
        to: { name: '', address: to },
        subject,
        text,
      });
    },
  };
}
