import type { AudioEngine, TagChanges } from '@/services/audioEngine/audioEngine';

import { encodeFakeAudio, readFakeAudio, type FakeAudio } from './fakeAudioFile';
import type { FakeDisk } from './fakeDisk';

function hashText(text: string): string {
  let hash = 0;
  for (let index = 0; index < text.length; index++) {
    hash = (hash * 31 + text.charCodeAt(index)) >>> 0;
  }
  return hash.toString(16);
}

/** The fake engine's file operations, on the fake audio files of `disk`. */
export function createFakeEngineFiles(disk: FakeDisk) {
  function writeCover(image: string, coverDirectory: string): string {
    const hash = hashText(image);
    disk.writeFile(`${coverDirectory}/${hash}.jpg`, image);
    disk.writeFile(`${coverDirectory}/${hash}-small.jpg`, image);
    return `${hash}.jpg`;
  }

  function applyTagChanges(audio: FakeAudio, changes: TagChanges): FakeAudio {
    const changedAudio = { ...audio };
    for (const field of ['title', 'artist', 'album', 'comment'] as const) {
      if (changes[field] !== undefined) {
        changedAudio[field] = changes[field] || null;
      }
    }
    if (changes.coverPath !== undefined) {
      changedAudio.cover = changes.coverPath ? disk.readText(changes.coverPath) : null;
    }
    return changedAudio;
  }

  return {
    async readTags(source, coverDirectory) {
      const path = disk.consumeSource(source);
      const { cover, ...metadata } = readFakeAudio(disk, path);
      return {
        ...metadata,
        hasCover: cover !== null,
        coverFileName: cover && coverDirectory ? writeCover(cover, coverDirectory) : null,
        sizeBytes: disk.readFile(path).length,
      };
    },
    async writeTags(path, changes) {
      disk.writeFile(path, encodeFakeAudio(applyTagChanges(readFakeAudio(disk, path), changes)));
    },
    async storeCover(image, coverDirectory) {
      return writeCover(disk.readText(disk.consumeSource(image)), coverDirectory);
    },
    async getAudioChecksum(source) {
      return readFakeAudio(disk, disk.consumeSource(source)).audioFingerprint;
    },
    async getFileChecksum(source) {
      return hashText(disk.readText(disk.consumeSource(source)));
    },
    async measureIntactDuration(source) {
      return readFakeAudio(disk, disk.consumeSource(source)).durationMs;
    },
    async copyFile(source, destination) {
      const sourcePath = disk.consumeSource(source);
      disk.writeFile(disk.consumeSource(destination), disk.readFile(sourcePath));
    },
    async isPartialOverwrite(source, originalPath, replacementPath) {
      const versions = [originalPath, replacementPath].map(disk.readFile);
      return disk
        .readFile(disk.consumeSource(source))
        .every((byte, index) => versions.some((version) => version[index] === byte));
    },
    async getWaveform(_requestId, source, bucketDurationMs) {
      const { durationMs } = readFakeAudio(disk, disk.consumeSource(source));
      const length = Math.ceil(durationMs / bucketDurationMs);
      return Array.from({ length }, (_, index) => 64 + ((index * 37) % 160));
    },
    async export({ jobId, source, outputPath, format, effect, tags }) {
      const audio = applyTagChanges(readFakeAudio(disk, disk.consumeSource(source)), tags);
      const durationMs = Math.round(audio.durationMs / effect.speed);
      disk.writeFile(
        outputPath,
        encodeFakeAudio({ ...audio, durationMs, fileFormat: format, audioFingerprint: jobId }),
      );
      return { durationMs, sizeBytes: disk.readFile(outputPath).length };
    },
  } satisfies Partial<AudioEngine>;
}
