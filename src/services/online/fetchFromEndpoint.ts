import { AppError, type ErrorCode } from '@/domain/errors';
import { hasSameHttpsOrigin } from './endpointUrl';
import type { HttpBody, HttpResponseHead, HttpTransport } from './httpTransport';

export const TIMEOUT_MS = 10_000;

export interface SizeLimit {
  maxBytes: number;
  errorCode: ErrorCode;
}

export interface EndpointRequest {
  url: string;
  /** A search times out as a whole; a download only when it makes no progress. */
  kind: 'search' | 'download';
  sizeLimit: SizeLimit;
  /** Receives 0 to 1. */
  onProgress?: (progress: number) => void;
}

function checkSize(sizeBytes: number, { maxBytes, errorCode }: SizeLimit): void {
  if (sizeBytes > maxBytes) {
    throw new AppError(
      errorCode,
      `Response of ${sizeBytes} bytes exceeds the limit of ${maxBytes}`,
    );
  }
}

function checkHead(head: HttpResponseHead, request: EndpointRequest): void {
  if (!hasSameHttpsOrigin(head.url, request.url)) {
    throw new AppError('INSECURE_URL', `Redirect to ${head.url} leaves the endpoint's origin`);
  }
  if (head.statusCode !== 200) {
    throw new AppError('NO_CONNECTION', `Endpoint answered with status ${head.statusCode}`);
  }
  // Without the length, a truncated file cannot be told from a complete one.
  if (request.kind === 'download' && head.contentLength === null) {
    throw new AppError('INVALID_RESPONSE', 'Download has no Content-Length or is compressed');
  }
  checkSize(head.contentLength ?? 0, request.sizeLimit);
}

function checkComplete(sizeBytes: number, contentLength: number | null): void {
  if (contentLength !== null && sizeBytes < contentLength) {
    throw new AppError('NO_CONNECTION', `Body ended after ${sizeBytes} of ${contentLength} bytes`);
  }
}

/** Resolves to the complete body, or aborts the request at the first broken rule and rejects. */
export function fetchFromEndpoint(
  transport: HttpTransport,
  request: EndpointRequest,
): Promise<HttpBody> {
  return new Promise((resolve, reject) => {
    let contentLength: number | null = null;
    let isSettled = false;
    let timer: ReturnType<typeof setTimeout> | undefined;

    function failRequest(error: unknown): void {
      isSettled = true;
      clearTimeout(timer);
      connection.abort();
      reject(error);
    }

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(
        () => failRequest(new AppError('NO_CONNECTION', `Timeout after ${TIMEOUT_MS} ms`)),
        TIMEOUT_MS,
      );
    }

    function reportProgress(receivedBytes: number): void {
      if (request.kind === 'download') {
        restartTimer();
      }
      if (contentLength) {
        request.onProgress?.(Math.min(1, receivedBytes / contentLength));
      }
    }

    /** Ignores events after the promise has settled, and fails the request when `handler` throws. */
    function guardHandler<Event>(handler: (event: Event) => void) {
      return (event: Event): void => {
        try {
          if (!isSettled) {
            handler(event);
          }
        } catch (error) {
          failRequest(error);
        }
      };
    }

    const connection = transport.startRequest(request.url, {
      onHead: guardHandler((head) => {
        checkHead(head, request);
        contentLength = head.contentLength;
        reportProgress(0);
      }),
      onProgress: guardHandler((receivedBytes) => {
        checkSize(receivedBytes, request.sizeLimit);
        reportProgress(receivedBytes);
      }),
      onBody: guardHandler((body) => {
        checkSize(body.sizeBytes, request.sizeLimit);
        checkComplete(body.sizeBytes, contentLength);
        reportProgress(body.sizeBytes);
        isSettled = true;
        clearTimeout(timer);
        resolve(body);
      }),
      onFailure: guardHandler((message) => failRequest(new AppError('NO_CONNECTION', message))),
    });
    restartTimer();
  });
}
