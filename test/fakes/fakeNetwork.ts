import { AppError } from '@/domain/errors';
import type { LyricsSearchResult } from '@/services/lyricsSource/lyricsSource';

import { PLAIN_LYRICS, SYNCED_LYRICS } from './sampleLyrics';

export type NetworkMode = 'success' | 'delay' | 'offline' | 'httpError' | 'notConfigured';
export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

const DOWNLOAD_STEP_COUNT = 10;

/** The mode that the three fake endpoint services share. */
export function createFakeNetwork() {
  const network = {
    mode: 'success' as NetworkMode,
    /** The duration of a request in the 'delay' mode. */
    delayMs: 3000,
    /** Waits for `fraction` of a request's duration, and rejects as the real services do. */
    async simulateTransfer(fraction = 1): Promise<void> {
      if (network.mode === 'delay') {
        await new Promise<void>((resolve) => setTimeout(resolve, network.delayMs * fraction));
      }
      if (network.mode === 'offline') {
        throw new AppError('NO_CONNECTION', 'The network is unreachable');
      }
      if (network.mode === 'httpError') {
        throw new AppError('NO_CONNECTION', 'The endpoint responded with HTTP status 503');
      }
      if (network.mode === 'notConfigured') {
        throw new AppError('ENDPOINT_NOT_CONFIGURED', 'The endpoint URL is null');
      }
    },
  };
  return network;
}

/** Finds `results` for every title but one with the word "instrumental". */
export function createFakeLyricsSource(network: FakeNetwork) {
  const fake = {
    results: [
      { id: 'synced', preview: 'Streetlights hum a quiet tune', text: SYNCED_LYRICS },
      { id: 'plain', preview: 'Paper boats on a morning stream', text: PLAIN_LYRICS },
    ],
    queries: [] as { artist: string; title: string }[],
    async search(artist: string, title: string): Promise<LyricsSearchResult[]> {
      const { results } = fake;
      fake.queries.push({ artist, title });
      await network.simulateTransfer();
      return /instrumental/i.test(title) ? [] : results;
    },
  };
  return fake;
}

/**
 * Finds `urls` for every album but one with the word "unreleased". `createFile` resolves to the
 * path of a temporary file with the image at one of them.
 */
export function createFakeCoverSource(
  network: FakeNetwork,
  urls: string[],
  createFile: (url: string) => Promise<string>,
) {
  const fake = {
    results: urls,
    queries: [] as { artist: string; album: string }[],
    async search(artist: string, album: string): Promise<string[]> {
      const { results } = fake;
      fake.queries.push({ artist, album });
      await network.simulateTransfer();
      return /unreleased/i.test(album) ? [] : results;
    },
    async download(url: string): Promise<string> {
      await network.simulateTransfer();
      return createFile(url);
    },
  };
  return fake;
}

/** `createFile` resolves to the path of a temporary file with the loop for `remoteKey`. */
export function createFakeAmbientFetcher(
  network: FakeNetwork,
  createFile: (remoteKey: string) => Promise<string>,
) {
  const requestedKeys: string[] = [];
  return {
    requestedKeys,
    async download(remoteKey: string, onProgress: (progress: number) => void): Promise<string> {
      requestedKeys.push(remoteKey);
      for (let step = 1; step <= DOWNLOAD_STEP_COUNT; step++) {
        await network.simulateTransfer(1 / DOWNLOAD_STEP_COUNT);
        onProgress(step / DOWNLOAD_STEP_COUNT);
      }
      return createFile(remoteKey);
    },
  };
}
