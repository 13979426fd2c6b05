import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { noop } from 'es-toolkit';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/config';

export const SMTP_PASSWORD = 'smtp-test-password';

/**
 * Starts an SMTP server on loopback for one test. `mailbox.faults` maps a command to `hang`, `drop` or a reply, in
 * which `{input}` stands for the password or the subject. `mailbox.repliesByAddress` refuses single recipients.
 */
export async function startSmtpServer() {
  const mailbox = { emails: [], faults: {}, repliesByAddress: new Map() };
  const sockets = new Set();
  const dropConnections = () => sockets.forEach((socket) => socket.destroy());

  function answerCommand(fault, callback, { input = '', getResult = noop } = {}) {
    if (!fault) return callback(null, getResult());
    if (fault === 'hang') return;
    if (fault === 'drop') return dropConnections();
    const text = fault.slice(4).replace('{input}', input);
    callback(Object.assign(new Error(text), { responseCode: parseInt(fault, 10) }));
  }

  const server = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onConnect: (_session, callback) => answerCommand(mailbox.faults.CONN, callback),
    onAuth: ({ username, password }, _session, callback) =>
      answerCommand(password === SMTP_PASSWORD ? mailbox.faults.AUTH : '535 Wrong password', callback, {
        input: password,
        getResult: () => ({ user: username }),
      }),
    onMailFrom: (_address, _session, callback) => answerCommand(mailbox.faults['MAIL FROM'], callback),
    onRcptTo: ({ address }, _session, callback) =>
      answerCommand(mailbox.repliesByAddress.get(address) ?? mailbox.faults['RCPT TO'], callback),
    async onData(stream, { envelope }, callback) {
      const email = await PostalMime.parse(await buffer(stream));
      const recipients = envelope.rcptTo.map(({ address }) => address);
      answerCommand(mailbox.faults.DATA, callback, {
        input: email.subject,
        getResult: () => void mailbox.emails.push({ ...email, recipients }),
      });
    },
  });
  // A client that times out resets its connection.
  server.on('error', noop);
  const listener = server.listen(0, LOOPBACK_HOST).on('connection', (socket) => sockets.add(socket));
  await once(listener, 'listening');
  onTestFinished(() => {
    dropConnections();
    server.close();
  });
  return { mailbox, url: `smtp://sender:${SMTP_PASSWORD}@${LOOPBACK_HOST}:${listener.address().port}` };
}
