import RNFS from 'react-native-fs';
import { getContentPath } from '../fileSystem/phonePaths';
import { throwFileError } from '../phoneErrors';
import type { HttpBody, HttpResponseHead, HttpTransport } from './httpTransport';

const WRITE_CHUNK_BYTES = 1024 * 1024;

function readBlob(blob: Blob, method: 'readAsText' | 'readAsDataURL'): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result));
    reader.onerror = () => reject(reader.error);
    reader[method](blob);
  });
}

/** The blob stays in native memory; only one chunk at a time passes through JavaScript. */
async function writeBlob(blob: Blob, path: string): Promise<void> {
  await RNFS.writeFile(path, '');
  for (let offset = 0; offset < blob.size; offset += WRITE_CHUNK_BYTES) {
    const chunk = blob.slice(offset, Math.min(offset + WRITE_CHUNK_BYTES, blob.size));
    const dataUrl = await readBlob(chunk, 'readAsDataURL');
    await RNFS.appendFile(path, dataUrl.slice(dataUrl.lastIndexOf(',') + 1), 'base64');
  }
}

function getHead(request: XMLHttpRequest): HttpResponseHead {
  const contentLength = request.getResponseHeader('Content-Length');
  // iOS decompresses a body but keeps the length of the compressed one.
  const isCompressed = request.getResponseHeader('Content-Encoding') !== null;
  return {
    statusCode: request.status,
    url: request.responseURL,
    contentLength: contentLength === null || isCompressed ? null : Number(contentLength),
  };
}

function getBody(request: XMLHttpRequest): HttpBody {
  const blob: Blob = request.response;
  return {
    sizeBytes: blob.size,
    readText: () => readBlob(blob, 'readAsText'),
    writeToFile: (path) => writeBlob(blob, getContentPath(path)).catch(throwFileError),
  };
}

/**
 * Uses XMLHttpRequest because React Native's `fetch` reports no progress, and `downloadFile` of
 * react-native-fs hides redirects and sends the shared cookies on iOS.
 */
export const phoneHttpTransport: HttpTransport = {
  startRequest(url, listener) {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    request.withCredentials = false;
    // Not at HEADERS_RECEIVED: React Native sets `responseURL` only after that event.
    let hasReportedHead = false;
    function reportHead(): void {
      if (!hasReportedHead) {
        hasReportedHead = true;
        listener.onHead(getHead(request));
      }
    }
    request.onprogress = ({ loaded }) => {
      // Android also reports the progress of a redirect's body, before the final response.
      if (request.readyState >= request.HEADERS_RECEIVED) {
        reportHead();
        listener.onProgress(loaded);
      }
    };
    request.onload = () => {
      // Read first, because the listener may abort the request, which clears its response.
      const body = getBody(request);
      reportHead();
      listener.onBody(body);
    };
    request.onerror = () => listener.onFailure('network request failed');
    request.ontimeout = () => listener.onFailure('network request timed out');
    request.send();
    return request;
  },
};
