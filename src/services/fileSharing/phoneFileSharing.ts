import { saveDocuments } from '@react-native-documents/picker';
import { copyFile } from 'react-native-fs';
import Share from 'react-native-share';
import { AppError } from '@/domain/errors';
import type { FileSystem } from '../fileSystem/fileSystem';
import { getContentPath } from '../fileSystem/phonePaths';
import { catchPickerCancellation, throwFileError } from '../phoneErrors';
import type { FileSharing, SharedFile } from './fileSharing';

export function createPhoneFileSharing(fileSystem: FileSystem): FileSharing {
  const stagingDirectory = `${fileSystem.cacheDirectory}/shared`;

  /** Both systems show a file under its name on disk, and Android shares only from the cache. */
  async function stageFile({ path, name }: SharedFile): Promise<string> {
    if (path.startsWith(`${fileSystem.cacheDirectory}/`) && path.endsWith(`/${name}`)) {
      return fileSystem.getFileUri(path);
    }
    // The receiving app reads after the sheet has closed, so a copy stays until the next one.
    for (const entry of await fileSystem.listFiles(stagingDirectory)) {
      await fileSystem.deleteFile(`${stagingDirectory}/${entry.name}`);
    }
    const stagedPath = `${stagingDirectory}/${name}`;
    await fileSystem.createDirectory(stagingDirectory);
    await copyFile(getContentPath(path), getContentPath(stagedPath)).catch(throwFileError);
    return fileSystem.getFileUri(stagedPath);
  }

  return {
    async shareFile(file) {
      const url = await stageFile(file);
      await Share.open({ url, type: file.mimeType, failOnCancel: false }).catch(throwFileError);
    },
    async saveFile(file) {
      const responses = await catchPickerCancellation(
        saveDocuments({
          sourceUris: [await stageFile(file)],
          fileName: file.name,
          mimeType: file.mimeType,
          // Otherwise iOS moves the file.
          copy: true,
        }),
      );
      if (responses?.[0].error) {
        throw new AppError('IO_FAILED', `Saving ${file.name} failed: ${responses[0].error}`);
      }
      return responses !== null;
    },
  };
}
