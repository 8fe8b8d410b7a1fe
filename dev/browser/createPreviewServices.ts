import type { Services } from '@/services/services';

import { ROUTES, type HostServices } from '../rpc/protocol';
import { downloadFile } from './fileTransfer';
import { pickAudioFiles, pickDirectory, pickSquareImage, pickTextFile } from './pickers';

/** Combines the host's services with the parts that need the browser. */
export function createPreviewServices({ preview, ...host }: HostServices): Services {
  function getFileUri(path: string): string {
    const pathSegments = path.slice(preview.dataDirectory.length).split('/');
    return ROUTES.files + pathSegments.map(encodeURIComponent).join('/');
  }

  return {
    ...host,
    backgroundTask: { runTask: (task) => task() },
    fileSystem: { ...host.fileSystem, getFileUri },
    imagePicker: { pickSquareImage },
    mediaFiles: { ...host.mediaFiles, pickAudioFiles, pickDirectory, pickTextFile },
    fileSharing: {
      async shareFile(file) {
        await downloadFile(getFileUri(file.path), file.name);
        return host.fileSharing.shareFile(file);
      },
      async saveFile(file) {
        await downloadFile(getFileUri(file.path), file.name);
        return host.fileSharing.saveFile(file);
      },
    },
  };
}
