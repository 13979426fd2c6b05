import { once } from 'node:events';
import { createServer } from 'node:http';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

import { LOOPBACK_HOST, type Ports } from '@/dev/config';
import type { EmailMessage } from '@/functions/delivery/EmailSender';

const MAX_MESSAGE_COUNT = 2000;

/** Starts an SMTP server that delivers nothing, and an HTTP server that shows its mail at `/` and `/messages`. */
export async function startMailServer(ports: Ports): Promise<() => void> {
  const messages: EmailMessage[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      buffer(stream)
        .then(async (bytes) => {
          const { subject = '', text = '' } = await PostalMime.parse(bytes);
          for (const recipient of envelope.rcptTo) messages.unshift({ to: recipient.address, subject, text });
          messages.splice(MAX_MESSAGE_COUNT);
        })
        .then(() => callback(), callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  const mailboxServer = createServer((request, response) => {
    const isJson = request.url === '/messages';
    const pageText = messages
      .map(({ to, subject, text }) => `To: ${to}\nSubject: ${subject}\n\n${text}`)
      .join('\n----------\n\n');
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/plain; charset=utf-8');
    response.end(isJson ? JSON.stringify(messages) : pageText || 'No mail yet.');
  });
  await Promise.all([
    once(smtpServer.listen(ports.smtp, LOOPBACK_HOST), 'listening'),
    once(mailboxServer.listen(ports.mailbox, LOOPBACK_HOST), 'listening'),
  ]);
  return () => {
    smtpServer.close();
    mailboxServer.close();
  };
}
