import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import tls from 'node:tls';

import { memoize } from 'es-toolkit';
import execa from 'execa';
import { onTestFinished, vi } from 'vitest';

import { LOOPBACK_HOST } from '@/dev/config';

const getCertificate = memoize(async () => {
  const directory = await mkdtemp(path.join(tmpdir(), 'toolmuster-tls-'));
  const { stdout: cert } = await execa.command(
    `openssl req -x509 -newkey rsa:2048 -nodes -keyout key.pem -subj /CN=gateway -addext subjectAltName=IP:${LOOPBACK_HOST}`,
    { cwd: directory },
  );
  const key = await readFile(path.join(directory, 'key.pem'));
  await rm(directory, { recursive: true });
  return { cert, key };
});

/** Makes `fetch` trust `cert`, and returns a function that undoes it. Node 20 reads extra CAs only at start-up. */
function trustCertificate(cert) {
  const { connect } = tls;
  const spy = vi.spyOn(tls, 'connect').mockImplementation((options) => connect({ ...options, ca: cert }));
  return () => spy.mockRestore();
}

/** Starts an HTTPS server on loopback for one test. It records each request and calls `gateway.sendResponse`. */
export async function startSmsGateway() {
  const certificate = await getCertificate();
  const server = createServer(certificate, async (request, response) => {
    const { method, url, headers } = request;
    const body = await text(request);
    gateway.requests.push({ method, url, headers, body });
    gateway.sendResponse(response.setHeader('Connection', 'close'), body);
  });
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  const gateway = {
    url: `https://${LOOPBACK_HOST}:${server.address().port}/messages`,
    requests: [],
    distrustCertificate: trustCertificate(certificate.cert),
    /** The response quotes the request, as those of real gateways do. */
    setResponse(status, fields = {}, headers = {}) {
      gateway.sendResponse = (response, request) =>
        response.writeHead(status, headers).end(JSON.stringify({ ...fields, request }));
    },
  };
  gateway.setResponse(201);
  onTestFinished(() => {
    gateway.distrustCertificate();
    server.close().closeAllConnections();
  });
  return gateway;
}
