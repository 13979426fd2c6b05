import { once } from 'node:events';
import { createServer } from 'node:http';

import { expect, onTestFinished, test } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/config';
import { OperationError } from '@/domain/operations/errors';
import { createHttpMediaStore } from '@/services/media/httpMediaStore';
import { connectUser, openTestPhone } from '@/tests/support/connectedClients';
import { readStoredRecord, seedTestCompany } from '@/tests/support/emulator';
import { waitForState, waitUntilPushed } from '@/tests/support/emulatorPhone';
import { createOperation } from '@/tests/support/serverOperations';

const HTML_PAGE = ['text/html', '<html><body>Accept the terms to go online</body></html>'];

/** Starts a loopback server that gives every request the same answer, and returns its URL. */
async function startPortal(status, contentType, body) {
  const server = createServer((_request, response) =>
    response.writeHead(status, { 'Content-Type': contentType, Connection: 'close' }).end(body),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  onTestFinished(() => void server.close());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}

test.each([
  ...[200, 400, 403, 422, 503, 511].map((status) => [status, ...HTML_PAGE]),
  [200, 'application/json', '{"online":false}'],
  [200, 'image/png', 'logo'],
])('an answer with status %i and %s is a retryable error', async (...answer) => {
  const { clients, pushBatch } = await connectUser({ companyId: 'company' });
  clients.functionsUrl = await startPortal(...answer);
  await expect(pushBatch([createOperation('updateProfile', { locale: 'es' })])).rejects.toMatchObject({
    failure: { code: 'server_unreachable' },
  });
  const mediaStore = createHttpMediaStore(clients);
  const outcomes = await Promise.allSettled([
    mediaStore.upload(new Uint8Array(8), 'tools/tool/photo'),
    mediaStore.download('tools/tool/photo'),
  ]);
  for (const { reason } of outcomes) {
    expect(reason).toBeInstanceOf(Error);
    expect(reason).not.toBeInstanceOf(OperationError);
  }
});

test('a change made behind a portal stays queued and is sent afterwards', async () => {
  const company = await seedTestCompany();
  const { clients, client } = await openTestPhone(company, 'crew');
  const { functionsUrl } = clients;
  clients.functionsUrl = await startPortal(200, ...HTML_PAGE);
  await client.submitOperation('updateProfile', { locale: 'es' });
  await waitForState(client, () => client.getStatus().isOffline);
  expect(client.getStatus()).toMatchObject({ unsyncedCount: 1, failedCount: 0 });

  clients.functionsUrl = functionsUrl;
  await waitUntilPushed(client);
  expect(await readStoredRecord(company, 'users', 'crew')).toMatchObject({ locale: 'es' });
});
