import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { AppError } from '@/domain/errors';
import { createOnlineServices } from '@/services/online/createOnlineServices';
import { MEGABYTE } from '@/services/online/endpointClient';
import { TIMEOUT_MS } from '@/services/online/fetchFromEndpoint';
import { createNodeFileSystem } from '../../../dev/node/nodeFileSystem';
import { nodeHttpTransport, startHttpsServer } from './httpsServer';

const LYRICS = [{ id: '1', preview: 'Low sun', text: '[00:05.00]Low sun über Kyōto' }];

let rootDirectory;
let fileSystem;
let downloadDirectory;
let server;
let handleRequest;

const listDownloads = () => fs.readdirSync(downloadDirectory);

function createServices(overrides = {}) {
  const endpointUrl = `${server.url}/v1`;
  return createOnlineServices({
    endpointUrl,
    transport: nodeHttpTransport,
    fileSystem,
    ...overrides,
  });
}

function respondWith(body, statusCode = 200, headers = {}) {
  handleRequest.mockImplementationOnce((_request, response) => {
    response.writeHead(statusCode, { 'Content-Length': Buffer.byteLength(body), ...headers });
    response.end(body);
  });
}

/** Resolves to the response of the next request, which the test then writes by itself. */
function waitForRequest() {
  return new Promise((resolve) => {
    handleRequest.mockImplementationOnce((_request, response) => resolve(response));
  });
}

/** Returns a transport, and a function that sends bytes and waits until the client has them. */
function createObservedTransport() {
  let onReceived;
  const transport = {
    startRequest: (url, listener) =>
      nodeHttpTransport.startRequest(url, {
        ...listener,
        onProgress(receivedBytes) {
          listener.onProgress(receivedBytes);
          onReceived();
        },
      }),
  };
  const sendChunk = (response, chunk) =>
    new Promise((resolve) => {
      onReceived = resolve;
      response.write(chunk);
    });
  return { transport, sendChunk };
}

beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'undertone-online-'));
  fileSystem = createNodeFileSystem(rootDirectory);
  downloadDirectory = path.join(fileSystem.cacheDirectory, 'downloads');
  fs.mkdirSync(downloadDirectory, { recursive: true });
  handleRequest = jest.fn();
  server = await startHttpsServer(handleRequest);
});

afterEach(async () => {
  jest.useRealTimers();
  await server.close();
  fs.rmSync(rootDirectory, { recursive: true });
});

describe('lyricsSource.search', () => {
  const searchLyrics = (overrides) => createServices(overrides).lyricsSource.search('A', 'B');

  it('resolves to the results', async () => {
    respondWith(JSON.stringify(LYRICS));

    expect(await searchLyrics()).toEqual(LYRICS);
  });

  it('sends reserved characters as text', async () => {
    respondWith('[]');

    await createServices().lyricsSource.search('AC/DC & Émile', '100% #1?+');

    const url = new URL(handleRequest.mock.calls[0][0].url, server.url);
    expect(url.pathname).toBe('/v1/lyrics');
    expect(Object.fromEntries(url.searchParams)).toEqual({
      artist: 'AC/DC & Émile',
      title: '100% #1?+',
    });
  });

  it('rejects when no endpoint is configured', async () => {
    await expect(searchLyrics({ endpointUrl: null })).rejects.toMatchObject({
      code: 'ENDPOINT_NOT_CONFIGURED',
    });
  });

  it('sends nothing to an http endpoint', async () => {
    const transport = { startRequest: jest.fn() };

    const search = searchLyrics({ transport, endpointUrl: server.url.replace('https', 'http') });

    await expect(search).rejects.toMatchObject({ code: 'INSECURE_URL' });
    expect(transport.startRequest).not.toHaveBeenCalled();
  });

  it.each([204, 404, 429, 500])('maps status %i to NO_CONNECTION', async (statusCode) => {
    respondWith('', statusCode);

    await expect(searchLyrics()).rejects.toMatchObject({ code: 'NO_CONNECTION' });
  });

  it('maps a reset connection to NO_CONNECTION', async () => {
    handleRequest.mockImplementation((request) => request.socket.destroy());

    await expect(searchLyrics()).rejects.toMatchObject({ code: 'NO_CONNECTION' });
  });

  it.each(['<html>', '{}', '[{"id":1}]'])('rejects the body %s as invalid', async (body) => {
    respondWith(body);

    await expect(searchLyrics()).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });
  });

  it('stops at the size limit when the length is not declared', async () => {
    handleRequest.mockImplementation((_request, response) =>
      response.write(Buffer.alloc(5 * MEGABYTE + 1)),
    );

    await expect(searchLyrics()).rejects.toMatchObject({ code: 'RESPONSE_TOO_LARGE' });
  });

  it('times out although bytes keep arriving', async () => {
    const { transport, sendChunk } = createObservedTransport();
    const search = searchLyrics({ transport });
    const response = await waitForRequest();

    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    await sendChunk(response, '[');
    jest.advanceTimersByTime(1);

    await expect(search).rejects.toMatchObject({ code: 'NO_CONNECTION' });
  });

  it('follows a redirect within the origin', async () => {
    respondWith('', 302, { Location: '/v2/lyrics' });
    respondWith(JSON.stringify(LYRICS));

    expect(await searchLyrics()).toEqual(LYRICS);
  });

  it('refuses a redirect to another origin', async () => {
    const otherServer = await startHttpsServer((_request, response) => response.end('[]'));
    respondWith('', 302, { Location: otherServer.url });

    const search = searchLyrics().finally(otherServer.close);

    await expect(search).rejects.toMatchObject({ code: 'INSECURE_URL' });
  });

  it('refuses a redirect to http that the platform has followed', async () => {
    const head = { statusCode: 200, url: server.url.replace('https', 'http'), contentLength: 2 };
    const transport = {
      startRequest(_url, listener) {
        setImmediate(() => listener.onHead(head));
        return { abort: jest.fn() };
      },
    };

    await expect(searchLyrics({ transport })).rejects.toMatchObject({ code: 'INSECURE_URL' });
  });
});

describe('coverSource.search', () => {
  it("keeps only the images on the endpoint's origin", async () => {
    const ownUrl = `${server.url}/images/1.jpg`;
    respondWith(
      JSON.stringify([ownUrl, 'https://images.invalid/2.jpg', ownUrl.replace('https', 'http')]),
    );

    expect(await createServices().coverSource.search('A', 'B')).toEqual([ownUrl]);
  });
});

describe('coverSource.download', () => {
  it('saves the image', async () => {
    respondWith('image');

    const filePath = await createServices().coverSource.download(`${server.url}/1.jpg`);

    expect(fs.readFileSync(filePath, 'utf8')).toBe('image');
  });

  it('sends nothing to another origin', async () => {
    const transport = { startRequest: jest.fn() };

    const download = createServices({ transport }).coverSource.download('https://images.invalid/');

    await expect(download).rejects.toMatchObject({ code: 'INSECURE_URL' });
    expect(transport.startRequest).not.toHaveBeenCalled();
  });

  it('refuses a declared length above the limit', async () => {
    respondWith('', 200, { 'Content-Length': 32 * MEGABYTE + 1 });

    const download = createServices().coverSource.download(`${server.url}/1.jpg`);

    await expect(download).rejects.toMatchObject({ code: 'COVER_TOO_LARGE' });
  });
});

describe('ambientFetcher.download', () => {
  const downloadSound = (overrides, onProgress = jest.fn()) =>
    createServices(overrides).ambientFetcher.download('nature/rain #2.opus', onProgress);

  it('requests the encoded key below /ambient', async () => {
    respondWith('rain');

    await downloadSound();

    expect(handleRequest.mock.calls[0][0].url).toBe('/v1/ambient/nature/rain%20%232.opus');
  });

  it('reports increasing progress from 0 to 1', async () => {
    const onProgress = jest.fn();
    respondWith(Buffer.alloc(MEGABYTE));

    await downloadSound({}, onProgress);

    const values = onProgress.mock.calls.flat();
    expect(values).toEqual([...values].sort((a, b) => a - b));
    expect([values[0], values.at(-1)]).toEqual([0, 1]);
  });

  it('outlasts the timeout while it makes progress', async () => {
    const { transport, sendChunk } = createObservedTransport();
    const download = downloadSound({ transport });
    const response = (await waitForRequest()).writeHead(200, { 'Content-Length': 4 });

    for (const chunk of 'rain') {
      jest.advanceTimersByTime(TIMEOUT_MS - 1);
      await sendChunk(response, chunk);
    }

    expect(fs.readFileSync(await download, 'utf8')).toBe('rain');
  });

  it('times out and disconnects when the server stalls', async () => {
    const { transport, sendChunk } = createObservedTransport();
    const download = downloadSound({ transport });
    const response = (await waitForRequest()).writeHead(200, { 'Content-Length': 4 });
    const disconnection = once(response, 'close');
    await sendChunk(response, 'ra');

    jest.advanceTimersByTime(TIMEOUT_MS);

    await expect(download).rejects.toMatchObject({ code: 'NO_CONNECTION' });
    await disconnection;
  });

  it('rejects a truncated body and leaves no file', async () => {
    respondWith('ra', 200, { 'Content-Length': 4, Connection: 'close' });

    await expect(downloadSound()).rejects.toMatchObject({ code: 'NO_CONNECTION' });
    expect(listDownloads()).toEqual([]);
  });

  it('rejects a body without a declared length', async () => {
    handleRequest.mockImplementation((_request, response) => response.write('rain'));

    await expect(downloadSound()).rejects.toMatchObject({ code: 'INVALID_RESPONSE' });
  });

  it('refuses a declared length above the limit', async () => {
    respondWith('', 200, { 'Content-Length': 50 * MEGABYTE + 1 });

    await expect(downloadSound()).rejects.toMatchObject({ code: 'DOWNLOAD_TOO_LARGE' });
  });

  it('deletes the partial file when writing fails', async () => {
    async function writeToFile(filePath) {
      fs.writeFileSync(filePath, 'ra');
      throw new AppError('DISK_FULL', 'No space left on device');
    }
    const transport = {
      startRequest: (url, listener) =>
        nodeHttpTransport.startRequest(url, {
          ...listener,
          onBody: (body) => listener.onBody({ ...body, writeToFile }),
        }),
    };
    respondWith('rain');

    await expect(downloadSound({ transport })).rejects.toMatchObject({ code: 'DISK_FULL' });
    expect(listDownloads()).toEqual([]);
  });

  it('deletes the files that a killed process left', async () => {
    fs.writeFileSync(path.join(downloadDirectory, 'partial'), 'ra');
    respondWith('rain');

    const filePath = await downloadSound();

    expect(listDownloads()).toEqual([path.basename(filePath)]);
  });
});
