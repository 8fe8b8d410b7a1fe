import RNFS from 'react-native-fs';
import { phoneHttpTransport } from './phoneHttpTransport';

jest.mock('react-native-fs', () => ({ writeFile: jest.fn(), appendFile: jest.fn() }));

const SOUND_URL = 'https://media.example/rain.opus';

class FakeXmlHttpRequest {
  HEADERS_RECEIVED = 2;
  readyState = 1;
  withCredentials = true;
  open() {}
  send() {}

  receiveHead(headers) {
    Object.assign(this, { readyState: 2, status: 200, responseURL: SOUND_URL });
    this.getResponseHeader = (name) => headers[name] ?? null;
  }

  receiveBody(blob) {
    Object.assign(this, { readyState: 4, response: blob });
    this.onload();
  }
}

class FakeFileReader {
  async readAsDataURL(blob) {
    this.result = `data:;base64,${Buffer.from(await blob.arrayBuffer()).toString('base64')}`;
    this.onload();
  }
}

describe('startRequest', () => {
  let listener;
  let request;

  beforeEach(() => {
    Object.assign(globalThis, { XMLHttpRequest: FakeXmlHttpRequest, FileReader: FakeFileReader });
    listener = { onHead: jest.fn(), onProgress: jest.fn(), onBody: jest.fn() };
    request = phoneHttpTransport.startRequest(SOUND_URL, listener);
  });

  it('sends no cookies', () => {
    expect(request.withCredentials).toBe(false);
  });

  it('ignores progress that precedes the final response', () => {
    request.onprogress({ loaded: 100 });

    expect(listener.onProgress).not.toHaveBeenCalled();
  });

  it('reports the head of a response that has no progress event', () => {
    request.receiveHead({ 'Content-Length': '4' });
    request.receiveBody(new Blob(['rain']));

    expect(listener.onHead.mock.calls).toEqual([
      [{ statusCode: 200, url: SOUND_URL, contentLength: 4 }],
    ]);
  });

  it('reports no length for a compressed body', () => {
    request.receiveHead({ 'Content-Length': '4', 'Content-Encoding': 'gzip' });
    request.onprogress({ loaded: 2 });

    expect(listener.onHead).toHaveBeenCalledWith(expect.objectContaining({ contentLength: null }));
  });

  it('writes a body of several chunks unchanged', async () => {
    const bytes = Buffer.alloc(2_500_000, 'drizzle');
    request.receiveHead({});
    request.receiveBody(new Blob([bytes]));

    await listener.onBody.mock.calls[0][0].writeToFile('/cache/rain');

    const chunks = RNFS.appendFile.mock.calls.map(([, text, encoding]) =>
      Buffer.from(text, encoding),
    );
    expect(Buffer.concat(chunks).equals(bytes)).toBe(true);
  });
});
