import type { CacheEntry } from '@/domain/ambientCache';
import { isKnownSound, type AmbientSound } from '@/domain/ambientSound';
import { AppError, getErrorDetail } from '@/domain/errors';
import type { Services } from '@/services/services';

const DURATION_TOLERANCE_MS = 100;

type SoundServices = Pick<Services, 'ambientFetcher' | 'audioEngine' | 'fileSystem'>;

/** The files of the downloaded sounds. Each is named after its sound's id. */
export function createSoundFiles({ ambientFetcher, audioEngine, fileSystem }: SoundServices) {
  const directory = `${fileSystem.cacheDirectory}/ambient`;
  const getPath = (soundId: string) => `${directory}/${soundId}`;

  /** Resolves to the file's size when it has the catalogue's length and the engine decodes it. */
  async function verifyDownload(sound: AmbientSound, path: string): Promise<number> {
    const layerId = `verify-${sound.id}`;
    try {
      const { durationMs, sizeBytes } = await audioEngine.readTags({ path }, null);
      if (durationMs < sound.durationMs - DURATION_TOLERANCE_MS) {
        throw new Error(`durationMs is ${durationMs}, expected ${sound.durationMs}`);
      }
      await audioEngine.loadLayer(layerId, path);
      return sizeBytes;
    } catch (error) {
      throw new AppError('INVALID_RESPONSE', `${sound.remoteKey}: ${getErrorDetail(error)}`);
    } finally {
      audioEngine.unloadLayer(layerId);
    }
  }

  return {
    getPath,
    hasFile: (soundId: string) => fileSystem.hasFile(getPath(soundId)),
    deleteFile: (soundId: string) => fileSystem.deleteFile(getPath(soundId)),

    /** Resolves to the size of the verified file at `getPath`. A failure leaves no file. */
    async downloadFile(sound: AmbientSound, onProgress: (progress: number) => void) {
      const temporaryPath = await ambientFetcher.download(sound.remoteKey, onProgress);
      try {
        const sizeBytes = await verifyDownload(sound, temporaryPath);
        await fileSystem.createDirectory(directory);
        await fileSystem.moveFile(temporaryPath, getPath(sound.id));
        return sizeBytes;
      } catch (error) {
        await fileSystem.deleteFile(temporaryPath);
        throw error;
      }
    },

    /** Resolves to the ids whose entry, file and catalogue record do not all agree. */
    async findInvalidIds(entries: CacheEntry[]): Promise<string[]> {
      const files = await fileSystem.listFiles(directory);
      const fileSizes = new Map(files.map((file) => [file.name, file.sizeBytes]));
      const entrySizes = new Map(entries.map((entry) => [entry.soundId, entry.sizeBytes]));
      return [...new Set([...fileSizes.keys(), ...entrySizes.keys()])].filter(
        (id) => !isKnownSound(id) || fileSizes.get(id) !== entrySizes.get(id),
      );
    },
  };
}
