import type { CacheEntry } from '@/domain/ambientCache';
import { isKnownSound, type AmbientSound } from '@/domain/ambientSound';
import { AppError, getErrorDetail } from '@/domain/errors';
import type { Services } from '@/services/services';

/** Less than one Opus packet. */
const DURATION_TOLERANCE_MS = 10;

type SoundServices = Pick<Services, 'ambientFetcher' | 'audioEngine' | 'fileSystem'>;

/** The files of the downloaded sounds. Each is named after its sound's id. */
export function createSoundFiles({ ambientFetcher, audioEngine, fileSystem }: SoundServices) {
  const directory = `${fileSystem.cacheDirectory}/ambient`;
  const getPath = (soundId: string) => `${directory}/${soundId}`;

  /** Resolves to the file's size when the whole file decodes to the catalogue's duration. */
  async function verifyDownload(sound: AmbientSound, path: string): Promise<number> {
    try {
      const [{ sizeBytes }, decodedMs] = await Promise.all([
        audioEngine.readTags({ path }, null),
        audioEngine.measureIntactDuration({ path }),
      ]);
      if (decodedMs < sound.durationMs - DURATION_TOLERANCE_MS) {
        throw new Error(`decoded ${decodedMs} ms, expected ${sound.durationMs} ms`);
      }
      return sizeBytes;
    } catch (error) {
      throw new AppError('INVALID_RESPONSE', `${sound.remoteKey}: ${getErrorDetail(error)}`);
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
