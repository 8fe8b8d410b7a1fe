import type { Services } from '@/services/services';

import { ROUTES, type HostServices } from '../rpc/protocol';
import { importServices } from '../rpc/remoteServices';
import { downloadFile } from './fileTransfer';
import { pickAudioFiles, pickDirectory, pickSquareImage, pickTextFile } from './pickers';

/** Combines the host's services with the parts that need the browser. */
export async function createPreviewServices(socket: WebSocket): Promise<Services> {
  const { preview, ...host } = await importServices<HostServices>(socket);

  function getFileUri(path: string): string {
    const pathSegments = path.slice(preview.dataDirectory.length).split('/');
    return ROUTES.files + pathSegments.map(encodeURIComponent).join('/');
  }

  return {
    ...host,
    backgroundTask: { runTask: (task) => task() },
    fileSystem: { ...host.fileSystem, getFileUri },
    imagePicker: { pickSquareImage },
    mediaFiles: {
      ...host.mediaFiles,
      pickDirectory,
      pickTextFile,
      async pickAudioFiles() {
        const queuedFiles = await preview.takeQueuedFiles();
        return queuedFiles.length > 0 ? queuedFiles : pickAudioFiles();
      },
    },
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
