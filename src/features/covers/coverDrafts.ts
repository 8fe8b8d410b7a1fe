import pLimit from 'p-limit';

import { AppError } from '@/domain/errors';
import type { Services } from '@/services/services';

import { getSmallCoverName } from './coverFiles';

const DOWNLOAD_CONCURRENCY = 3;

/** An image that may become a track's cover. */
export interface CoverDraft {
  imagePath: string;
  /** A downscaled copy for an `<Image>`. */
  previewUri: string;
}

/** The temporary images of one visit to the tag editor. Promises reject with an `AppError`. */
export interface CoverDrafts {
  /** Resolves to null when the user cancels. */
  pickFromGallery(): Promise<CoverDraft | null>;
  /** Rejects with CANCELLED, without a request, when `signal` aborts before the download's turn. */
  downloadCover(url: string, signal: AbortSignal): Promise<CoverDraft>;
  /** Deletes every image, after the downloads that are still running. */
  deleteFiles(): Promise<void>;
}

export function createCoverDrafts({
  audioEngine,
  coverSource,
  fileSystem,
  imagePicker,
}: Pick<Services, 'audioEngine' | 'coverSource' | 'fileSystem' | 'imagePicker'>): CoverDrafts {
  const previewDirectory = `${fileSystem.cacheDirectory}/cover-previews`;
  const limitDownloads = pLimit(DOWNLOAD_CONCURRENCY);
  const draftsByUrl = new Map<string, CoverDraft>();
  const temporaryPaths = new Set<string>();
  const downloads: Promise<CoverDraft>[] = [];

  /** Rejects with INVALID_IMAGE or COVER_TOO_LARGE, so that a bad image fails before a save. */
  async function createDraft(imagePath: string): Promise<CoverDraft> {
    temporaryPaths.add(imagePath);
    await fileSystem.createDirectory(previewDirectory);
    const fileName = await audioEngine.storeCover({ path: imagePath }, previewDirectory);
    const previewPath = `${previewDirectory}/${fileName}`;
    temporaryPaths.add(previewPath).add(`${previewDirectory}/${getSmallCoverName(fileName)}`);
    return { imagePath, previewUri: fileSystem.getFileUri(previewPath) };
  }

  async function downloadDraft(url: string, signal: AbortSignal): Promise<CoverDraft> {
    if (signal.aborted) {
      throw new AppError('CANCELLED', `The download of ${url} was aborted`);
    }
    const draft = draftsByUrl.get(url) ?? (await createDraft(await coverSource.download(url)));
    draftsByUrl.set(url, draft);
    return draft;
  }

  return {
    async pickFromGallery() {
      const imagePath = await imagePicker.pickSquareImage();
      return imagePath === null ? null : createDraft(imagePath);
    },

    downloadCover(url, signal) {
      const download = limitDownloads(downloadDraft, url, signal);
      downloads.push(download);
      return download;
    },

    async deleteFiles() {
      await Promise.allSettled(downloads);
      for (const path of temporaryPaths) {
        await fileSystem.deleteFile(path);
      }
    },
  };
}
