import { type EndpointClient, MEGABYTE } from '@/services/online/endpointClient';
import type { SizeLimit } from '@/services/online/fetchFromEndpoint';
import type { AmbientFetcher } from './ambientFetcher';

const SOUND_SIZE_LIMIT: SizeLimit = { maxBytes: 50 * MEGABYTE, errorCode: 'DOWNLOAD_TOO_LARGE' };

export function createAmbientFetcher(client: EndpointClient): AmbientFetcher {
  return {
    async download(remoteKey, onProgress) {
      const encodedKey = remoteKey.split('/').map(encodeURIComponent).join('/');
      const url = client.resolveUrl(`/ambient/${encodedKey}`);
      return client.downloadFile({ url, sizeLimit: SOUND_SIZE_LIMIT, onProgress });
    },
  };
}
