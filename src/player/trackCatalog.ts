import type { FileSource, TrackSettings } from '@/services/audioEngine/audioEngine';

/** What the player needs to know about the library. */
export interface TrackCatalog {
  openTrackFile(trackId: string): Promise<FileSource>;
  getTrackSettings(trackId: string): TrackSettings;
  /** False for a track that is known to be missing, and for a wholly skipped one. */
  isTrackPlayable(trackId: string): boolean;
  getCrossfadeMs(): number;
}
