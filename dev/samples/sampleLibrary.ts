import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';

import { drawCover } from './covers';
import { encodeAudioFile } from './encodeAudioFile';
import { SONG_SAMPLE_RATE } from './instruments';
import { SAMPLE_TRACKS, type SampleTrack } from './sampleTracks';
import { synthesizeSong } from './synthesizeSong';

const CACHE_DIRECTORY = path.resolve(__dirname, '../build/samples');

/** Encodes in a temporary directory, so that another process never reads a partial file. */
async function createTrackFile(track: SampleTrack, trackPath: string): Promise<void> {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const temporaryDirectory = await mkdtemp(path.join(CACHE_DIRECTORY, 'partial-'));
  const temporaryPath = path.join(temporaryDirectory, track.fileName);
  let coverPath: string | undefined;
  try {
    if (track.cover) {
      coverPath = path.join(temporaryDirectory, 'cover.png');
      await writeFile(coverPath, drawCover(track.cover));
    }
    const options = { sampleRate: SONG_SAMPLE_RATE, tags: track.tags, coverPath };
    await encodeAudioFile(temporaryPath, synthesizeSong(track.song), options);
    await rename(temporaryPath, trackPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

async function getTrackPath(track: SampleTrack): Promise<string> {
  const trackPath = path.join(CACHE_DIRECTORY, track.fileName);
  if (!existsSync(trackPath)) {
    await createTrackFile(track, trackPath);
  }
  return trackPath;
}

/** Resolves to the files of the sample tracks, and creates them on first use. */
export function getSampleTrackPaths(): Promise<string[]> {
  const limitConcurrency = pLimit(3);
  return Promise.all(SAMPLE_TRACKS.map((track) => limitConcurrency(getTrackPath, track)));
}
