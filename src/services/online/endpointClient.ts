import type { z } from 'zod';
import { AppError, getErrorDetail } from '@/domain/errors';
import { createId } from '@/domain/id';
import type { FileSystem } from '@/services/fileSystem/fileSystem';
import { getBaseUrl, hasSameHttpsOrigin } from './endpointUrl';
import { type EndpointRequest, fetchFromEndpoint, type SizeLimit } from './fetchFromEndpoint';
import type { HttpBody, HttpTransport } from './httpTransport';

export const MEGABYTE = 1024 * 1024;

const SEARCH_SIZE_LIMIT: SizeLimit = { maxBytes: 5 * MEGABYTE, errorCode: 'RESPONSE_TOO_LARGE' };

export interface EndpointOptions {
  endpointUrl: string | null;
  transport: HttpTransport;
  fileSystem: Pick<FileSystem, 'cacheDirectory' | 'createDirectory' | 'listFiles' | 'deleteFile'>;
}

/** Every method throws or rejects with an `AppError` unless an HTTPS endpoint is configured. */
export interface EndpointClient {
  /** `path` starts with a slash and is already percent-encoded. */
  resolveUrl(path: string): string;
  isEndpointUrl(url: string): boolean;
  fetchJson<Result>(
    path: string,
    query: Record<string, string>,
    schema: z.ZodType<Result>,
  ): Promise<Result>;
  /** Resolves to the path of the complete file. A failure leaves no file. */
  downloadFile(request: Omit<EndpointRequest, 'kind'>): Promise<string>;
}

function formatQuery(query: Record<string, string>): string {
  return Object.entries(query)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}

async function parseBody<Result>(body: HttpBody, schema: z.ZodType<Result>): Promise<Result> {
  try {
    return schema.parse(JSON.parse(await body.readText()));
  } catch (error) {
    throw new AppError('INVALID_RESPONSE', getErrorDetail(error));
  }
}

export function createEndpointClient(options: EndpointOptions): EndpointClient {
  const { endpointUrl, transport, fileSystem } = options;
  const downloadDirectory = `${fileSystem.cacheDirectory}/downloads`;

  async function deleteStaleDownloads(): Promise<void> {
    for (const { name } of await fileSystem.listFiles(downloadDirectory)) {
      await fileSystem.deleteFile(`${downloadDirectory}/${name}`);
    }
  }

  // Whatever is there belongs to a process that was killed. A failure is retried at the next launch.
  const staleDownloadCleanup = deleteStaleDownloads().catch(() => undefined);

  async function saveBody(body: HttpBody): Promise<string> {
    await staleDownloadCleanup;
    await fileSystem.createDirectory(downloadDirectory);
    const path = `${downloadDirectory}/${createId()}`;
    try {
      await body.writeToFile(path);
    } catch (error) {
      await fileSystem.deleteFile(path);
      throw error;
    }
    return path;
  }

  const resolveUrl = (path: string) => `${getBaseUrl(endpointUrl)}${path}`;
  const isEndpointUrl = (url: string) => hasSameHttpsOrigin(url, getBaseUrl(endpointUrl));

  return {
    resolveUrl,
    isEndpointUrl,
    async fetchJson(path, query, schema) {
      const body = await fetchFromEndpoint(transport, {
        url: `${resolveUrl(path)}?${formatQuery(query)}`,
        kind: 'search',
        sizeLimit: SEARCH_SIZE_LIMIT,
      });
      return parseBody(body, schema);
    },
    async downloadFile(request) {
      if (!isEndpointUrl(request.url)) {
        throw new AppError('INSECURE_URL', `${request.url} is not on the endpoint's origin`);
      }
      return saveBody(await fetchFromEndpoint(transport, { ...request, kind: 'download' }));
    },
  };
}
