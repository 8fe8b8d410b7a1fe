import { createAmbientFetcher } from '@/services/ambientFetcher/createAmbientFetcher';
import { createCoverSource } from '@/services/coverSource/createCoverSource';
import { createLyricsSource } from '@/services/lyricsSource/createLyricsSource';
import type { Services } from '@/services/services';
import { createEndpointClient, type EndpointOptions } from './endpointClient';

/** Call once per launch: it deletes the downloads that an earlier process left behind. */
export function createOnlineServices(
  options: EndpointOptions,
): Pick<Services, 'ambientFetcher' | 'coverSource' | 'lyricsSource'> {
  const client = createEndpointClient(options);
  return {
    ambientFetcher: createAmbientFetcher(client),
    coverSource: createCoverSource(client),
    lyricsSource: createLyricsSource(client),
  };
}
