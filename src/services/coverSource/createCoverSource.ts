import { z } from 'zod';
import { type EndpointClient, MEGABYTE } from '@/services/online/endpointClient';
import type { SizeLimit } from '@/services/online/fetchFromEndpoint';
import type { CoverSource } from './coverSource';

const COVER_SIZE_LIMIT: SizeLimit = { maxBytes: 32 * MEGABYTE, errorCode: 'COVER_TOO_LARGE' };

const urlsSchema = z.array(z.string());

export function createCoverSource(client: EndpointClient): CoverSource {
  return {
    async search(artist, album) {
      const urls = await client.fetchJson('/covers', { artist, album }, urlsSchema);
      // Showing an image from another origin would tell a third party what the user listens to.
      return [...new Set(urls)].filter(client.isEndpointUrl);
    },
    download: (url) => client.downloadFile({ url, sizeLimit: COVER_SIZE_LIMIT }),
  };
}
