import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import * as repository from '@/database/lyricsRepository';
import { assertLyricsSize, createLyrics, type Lyrics, type StoredLyrics } from '@/domain/lyrics';

import type { StoreContext } from './storeContext';

export interface TrackLyrics {
  lyrics: Lyrics | null;
  /** Text that was typed in the editor, and neither saved nor discarded. */
  draftText: string | null;
}

export interface LyricsState {
  /** Has only the tracks that were loaded. */
  entriesByTrackId: Map<string, TrackLyrics>;
  loadLyrics(trackId: string): Promise<void>;
  /** Rejects with LYRICS_TOO_LARGE. */
  saveLyrics(lyrics: Omit<StoredLyrics, 'updatedAt'>): Promise<void>;
  deleteLyrics(trackId: string): Promise<void>;
  updateOffset(trackId: string, getOffsetMs: (currentOffsetMs: number) => number): Promise<void>;
  /** Null deletes the draft. Rejects with LYRICS_TOO_LARGE. */
  saveDraft(trackId: string, draftText: string | null): Promise<void>;
}

export type LyricsStore = StoreApi<LyricsState>;

export function createLyricsStore({ database }: StoreContext): LyricsStore {
  // One operation at a time, so that a slow load cannot publish over a later save.
  const runExclusive = pLimit(1);

  async function selectEntry(trackId: string): Promise<TrackLyrics> {
    const storedLyrics = await repository.selectLyrics(database, trackId);
    const draftText = await repository.selectDraft(database, trackId);
    return { lyrics: storedLyrics && createLyrics(storedLyrics), draftText };
  }

  return createStore<LyricsState>((set, get) => {
    /** Publishes the entry that `update` resolves to, having loaded the current one if needed. */
    function updateEntry(trackId: string, update: (entry: TrackLyrics) => Promise<TrackLyrics>) {
      return runExclusive(async () => {
        const { entriesByTrackId } = get();
        const loadedEntry = entriesByTrackId.get(trackId);
        const entry = await update(loadedEntry ?? (await selectEntry(trackId)));
        if (entry !== loadedEntry) {
          set({ entriesByTrackId: new Map(entriesByTrackId).set(trackId, entry) });
        }
      });
    }

    return {
      entriesByTrackId: new Map(),

      loadLyrics: (trackId) => updateEntry(trackId, async (entry) => entry),

      saveLyrics: (lyrics) =>
        updateEntry(lyrics.trackId, async (entry) => {
          assertLyricsSize(lyrics.text);
          const storedLyrics = { ...lyrics, updatedAt: Date.now() };
          await repository.replaceLyrics(database, storedLyrics);
          return { ...entry, lyrics: createLyrics(storedLyrics) };
        }),

      deleteLyrics: (trackId) =>
        updateEntry(trackId, async (entry) => {
          await repository.deleteLyrics(database, trackId);
          return { ...entry, lyrics: null };
        }),

      updateOffset: (trackId, getOffsetMs) =>
        updateEntry(trackId, async (entry) => {
          if (!entry.lyrics) {
            return entry;
          }
          const offsetMs = getOffsetMs(entry.lyrics.offsetMs);
          await repository.updateOffset(database, trackId, offsetMs);
          return { ...entry, lyrics: { ...entry.lyrics, offsetMs } };
        }),

      saveDraft: (trackId, draftText) =>
        updateEntry(trackId, async (entry) => {
          if (draftText === entry.draftText) {
            return entry;
          }
          if (draftText === null) {
            await repository.deleteDraft(database, trackId);
          } else {
            assertLyricsSize(draftText);
            await repository.replaceDraft(database, trackId, draftText);
          }
          return { ...entry, draftText };
        }),
    };
  });
}
