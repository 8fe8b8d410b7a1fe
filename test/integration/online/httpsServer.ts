import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { writeFile } from 'node:fs/promises';
import type { RequestListener } from 'node:http';
import https from 'node:https';
import type { AddressInfo } from 'node:net';
import type { HttpRequestListener, HttpTransport } from '@/services/online/httpTransport';

/** A private key and its self-signed certificate for loopback, in one PEM text. */
const PEM = execFileSync(
  'openssl',
  [
    ...['req', '-x509', '-nodes', '-newkey', 'ec', '-pkeyopt', 'ec_paramgen_curve:P-256'],
    ...['-subj', '/CN=127.0.0.1', '-addext', 'subjectAltName=IP:127.0.0.1', '-keyout', '-'],
  ],
  { encoding: 'utf8', stdio: 'pipe' },
);

export interface HttpsServer {
  url: string;
  close(): Promise<void>;
}

export async function startHttpsServer(handleRequest: RequestListener): Promise<HttpsServer> {
  const server = https.createServer({ key: PEM, cert: PEM }, handleRequest);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `https://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await new Promise((resolve) => server.close(resolve));
    },
  };
}

function sendRequest(url: string, listener: HttpRequestListener, signal: AbortSignal): void {
  // Both phone platforms block cleartext traffic.
  if (!url.startsWith('https:')) {
    listener.onFailure('cleartext is not permitted');
    return;
  }
  const request = https.get(url, { ca: PEM, agent: false, signal }, (response) => {
    const { location, 'content-length': contentLength } = response.headers;
    if (location !== undefined) {
      response.resume();
      sendRequest(new URL(location, url).href, listener, signal);
      return;
    }
    const chunks: Buffer[] = [];
    let sizeBytes = 0;
    response.on('data', (chunk: Buffer) => {
      chunks.push(chunk);
      sizeBytes += chunk.length;
      listener.onProgress(sizeBytes);
    });
    // Deliberately also for a truncated body: detecting that is the job of the code under test.
    response.on('close', () =>
      listener.onBody({
        sizeBytes,
        readText: async () => Buffer.concat(chunks).toString(),
        writeToFile: (path) => writeFile(path, chunks),
      }),
    );
    listener.onHead({
      statusCode: response.statusCode ?? 0,
      url,
      contentLength: contentLength === undefined ? null : Number(contentLength),
    });
  });
  request.on('error', (error) => listener.onFailure(error.message));
}

/** Trusts the servers of `startHttpsServer`, and follows redirects as the phone does. */
export const nodeHttpTransport: HttpTransport = {
  startRequest(url, listener) {
    const controller = new AbortController();
    sendRequest(url, listener, controller.signal);
    return controller;
  },
};
