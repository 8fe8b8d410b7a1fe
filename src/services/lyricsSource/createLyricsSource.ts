import { z } from 'zod';
import type { EndpointClient } from '@/services/online/endpointClient';
import type { LyricsSource } from './lyricsSource';

const resultsSchema = z.array(z.object({ id: z.string(), preview: z.string(), text: z.string() }));

export function createLyricsSource(client: EndpointClient): LyricsSource {
  return {
    search: (artist, title) => client.fetchJson('/lyrics', { artist, title }, resultsSchema),
  };
}
