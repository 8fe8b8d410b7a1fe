import { createHash } from 'node:crypto';
import { closeSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { parseBuffer } from 'music-metadata';

import { AppError, getErrorDetail } from '@/domain/errors';
import type { AudioEngine, FileSource, TrackMetadata } from '@/services/audioEngine/audioEngine';
import { createFakeAudioEngine } from '@test/fakes/fakeAudioEngine';
import { encodeFakeAudio } from '@test/fakes/fakeAudioFile';
import { createFakeDisk } from '@test/fakes/fakeDisk';

import { CHANNEL_COUNT, SAMPLE_RATE, type NodeEngine } from '../engine/createNodeEngine';

const POSITION_INTERVAL_MS = 50;

function readSource(source: FileSource): Buffer {
  if ('path' in source) {
    return readFileSync(source.path);
  }
  const content = readFileSync(source.fileDescriptor);
  closeSync(source.fileDescriptor);
  return content;
}

function hashBytes(bytes: Uint8Array): string {
  return createHash('sha1').update(bytes).digest('hex');
}

function writeCover(image: Uint8Array, coverDirectory: string): string {
  const hash = hashBytes(image);
  mkdirSync(coverDirectory, { recursive: true });
  writeFileSync(path.join(coverDirectory, `${hash}.jpg`), image);
  writeFileSync(path.join(coverDirectory, `${hash}-small.jpg`), image);
  return `${hash}.jpg`;
}

async function readTags(source: FileSource, coverDirectory: string | null): Promise<TrackMetadata> {
  const content = readSource(source);
  const { common, format } = await parseBuffer(content, undefined, { duration: true }).catch(
    (error: unknown) => Promise.reject(new AppError('UNSUPPORTED_FORMAT', getErrorDetail(error))),
  );
  const image = common.picture?.[0]?.data;
  return {
    title: common.title ?? null,
    artist: common.artist ?? null,
    album: common.album ?? null,
    comment: common.comments?.[0]?.text ?? null,
    lyrics: common.lyrics?.[0]?.text ?? null,
    hasCover: image !== undefined,
    coverFileName: image && coverDirectory ? writeCover(image, coverDirectory) : null,
    durationMs: Math.round((format.duration ?? 0) * 1000),
    fileFormat: format.lossless ? 'flac' : 'mp3',
    sampleRate: format.sampleRate ?? SAMPLE_RATE,
    channelCount: format.numberOfChannels ?? CHANNEL_COUNT,
    bitsPerSample: format.lossless ? (format.bitsPerSample ?? null) : null,
    sizeBytes: content.length,
    audioFingerprint: hashBytes(content),
  };
}

async function refuseCall(): Promise<never> {
  throw new AppError('INTERNAL', 'Writing audio files requires the real engine');
}

/**
 * The fake engine, adapted to real files for a machine that cannot build the real one. It reads
 * tags and advances the position, but makes no sound and writes no audio file.
 */
export function createSilentEngine(): NodeEngine {
  const disk = createFakeDisk();
  const fake = createFakeAudioEngine(disk);
  const placeholder = { path: '/placeholder' };
  disk.writeFile(placeholder.path, encodeFakeAudio());
  const timeline = { positionMs: 0, durationMs: Infinity, sinceEventMs: 0 };

  const audioEngine: AudioEngine = {
    ...fake,
    readTags,
    async loadTrack(track, positionMs) {
      Object.assign(timeline, { positionMs, durationMs: Infinity });
      await fake.loadTrack({ ...track, source: placeholder }, positionMs);
      timeline.durationMs = (await readTags(track.source, null)).durationMs;
    },
    setNextTrack: async (track) => void (track && readSource(track.source)),
    seek(positionMs) {
      timeline.positionMs = positionMs;
      if (fake.state.track) {
        fake.emitPosition(positionMs);
      }
    },
    loadLayer: (id) => fake.loadLayer(id, placeholder.path),
    measureIntactDuration: async (source) => (await readTags(source, null)).durationMs,
    async getWaveform(requestId, source, bucketDurationMs) {
      const { durationMs } = await readTags(source, null);
      disk.writeFile(placeholder.path, encodeFakeAudio({ durationMs }));
      return fake.getWaveform(requestId, placeholder, bucketDurationMs);
    },
    storeCover: async (image, coverDirectory) => writeCover(readSource(image), coverDirectory),
    writeTags: refuseCall,
    copyFile: refuseCall,
    export: refuseCall,
  };

  function advanceTimeline(elapsedMs: number): void {
    timeline.positionMs += elapsedMs;
    timeline.sinceEventMs += elapsedMs;
    if (timeline.positionMs >= timeline.durationMs) {
      fake.emitEnded();
    } else if (timeline.sinceEventMs >= POSITION_INTERVAL_MS) {
      timeline.sinceEventMs = 0;
      fake.emitPosition(timeline.positionMs);
    }
  }

  return {
    audioEngine,
    renderFrames(frameCount) {
      if (fake.state.isPlaying) {
        advanceTimeline((frameCount / SAMPLE_RATE) * 1000);
      }
      return new Float32Array(frameCount * CHANNEL_COUNT);
    },
    getUnderrunCount: () => 0,
    waitUntilIdle() {},
    dispose() {},
  };
}
