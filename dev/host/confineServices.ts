import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { AppError } from '@/domain/errors';
import type { AudioEngine, FileSource } from '@/services/audioEngine/audioEngine';
import type { FileSystem } from '@/services/fileSystem/fileSystem';
import type { MediaFiles } from '@/services/mediaFiles/mediaFiles';

import { BUNDLED_SOUND_DIRECTORY } from '../node/nodeFileSystem';

interface FileServices {
  audioEngine: AudioEngine;
  fileSystem: FileSystem;
  mediaFiles: MediaFiles;
}

type ArgumentChecks<Service> = {
  [Name in keyof Service]?: Service[Name] extends (...args: infer Args) => unknown
    ? (...args: Args) => unknown
    : never;
};

function isInside(directory: string, filePath: string): boolean {
  return path.resolve(filePath).startsWith(directory + path.sep);
}

/** Returns `service` with each method in `checks` rejecting when its check throws. */
function addChecks<Service extends object>(service: Service, checks: ArgumentChecks<Service>) {
  type Method = (...args: unknown[]) => unknown;
  const checkedMethods = Object.entries(checks).map(([name, checkArguments]) => [
    name,
    async (...args: unknown[]) => {
      (checkArguments as Method)(...args);
      return (service[name as keyof Service] as Method)(...args);
    },
  ]);
  return { ...service, ...Object.fromEntries(checkedMethods) } as Service;
}

/** Limits the services to the files in `dataDirectory`, and to reading the bundled sounds. */
export function confineServices(services: FileServices, dataDirectory: string): FileServices {
  const openDescriptors = new Set<number>();

  function checkPath(filePath: string): void {
    if (!isInside(dataDirectory, filePath)) {
      throw new AppError('INVALID_ARGUMENT', `${filePath} is outside ${dataDirectory}`);
    }
  }
  function checkOptionalPath(filePath: string | null | undefined): void {
    if (filePath) {
      checkPath(filePath);
    }
  }
  function checkReadPath(filePath: string): void {
    if (!isInside(BUNDLED_SOUND_DIRECTORY, filePath)) {
      checkPath(filePath);
    }
  }
  function checkUri(uri: string): void {
    checkPath(fileURLToPath(uri));
  }
  function checkSource(source: FileSource, checkSourcePath = checkReadPath): void {
    if ('path' in source) {
      checkSourcePath(source.path);
    } else if (!openDescriptors.delete(source.fileDescriptor)) {
      const message = `File descriptor ${source.fileDescriptor} is not an unused result of openFile`;
      throw new AppError('INVALID_ARGUMENT', message);
    }
  }

  const audioEngine = addChecks(services.audioEngine, {
    loadTrack: (track) => checkSource(track.source),
    setNextTrack: (track) => track && checkSource(track.source),
    replaceTrackSource: (_playbackId, source) => checkSource(source),
    loadLayer: (_id, filePath) => checkReadPath(filePath),
    getAudioChecksum: (source) => checkSource(source),
    getFileChecksum: (source) => checkSource(source),
    measureIntactDuration: (source) => checkSource(source),
    getWaveform: (_requestId, source) => checkSource(source),
    readTags(source, coverDirectory) {
      checkSource(source);
      checkOptionalPath(coverDirectory);
    },
    writeTags(filePath, changes) {
      checkPath(filePath);
      checkOptionalPath(changes.coverPath);
    },
    storeCover(image, coverDirectory) {
      checkSource(image);
      checkPath(coverDirectory);
    },
    copyFile(source, destination) {
      checkSource(source);
      checkSource(destination, checkPath);
    },
    isPartialOverwrite(source, ...filePaths) {
      checkSource(source);
      filePaths.forEach(checkPath);
    },
    export(request) {
      checkSource(request.source);
      checkPath(request.outputPath);
      checkOptionalPath(request.tags.coverPath);
      request.layers.forEach((layer) => checkReadPath(layer.path));
    },
  });

  const fileSystem = addChecks(services.fileSystem, {
    hasFile: checkReadPath,
    listFiles: checkPath,
    createDirectory: checkPath,
    readTextFile: checkPath,
    writeTextFile: checkPath,
    deleteFile: checkPath,
    moveFile: (...filePaths) => filePaths.forEach(checkPath),
  });

  async function openFile(uri: string, mode: 'read' | 'write'): Promise<number> {
    const descriptor = await services.mediaFiles.openFile(uri, mode);
    openDescriptors.add(descriptor);
    return descriptor;
  }
  const mediaFiles = addChecks<MediaFiles>(
    { ...services.mediaFiles, openFile },
    {
      openFile: checkUri,
      hasFile: checkUri,
      readBytes: checkUri,
      replaceFile(uri, replacementPath) {
        checkUri(uri);
        checkPath(replacementPath);
      },
    },
  );

  return { audioEngine, fileSystem, mediaFiles };
}
