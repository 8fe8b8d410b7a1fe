import type { AmbientFetcher } from './ambientFetcher/ambientFetcher';
import type { AudioEngine } from './audioEngine/audioEngine';
import type { BackgroundTask } from './backgroundTask/backgroundTask';
import type { Connectivity } from './connectivity/connectivity';
import type { CoverSource } from './coverSource/coverSource';
import type { FileSharing } from './fileSharing/fileSharing';
import type { FileSystem } from './fileSystem/fileSystem';
import type { ImagePicker } from './imagePicker/imagePicker';
import type { LyricsSource } from './lyricsSource/lyricsSource';
import type { MediaFiles } from './mediaFiles/mediaFiles';
import type { MediaPermission } from './mediaPermission/mediaPermission';
import type { MediaSession } from './mediaSession/mediaSession';
import type { Sqlite } from './sqlite/sqlite';

/** Every outside dependency of the app. An entry point creates these and passes them to `App`. */
export interface Services {
  ambientFetcher: AmbientFetcher;
  audioEngine: AudioEngine;
  backgroundTask: BackgroundTask;
  connectivity: Connectivity;
  coverSource: CoverSource;
  fileSharing: FileSharing;
  fileSystem: FileSystem;
  imagePicker: ImagePicker;
  lyricsSource: LyricsSource;
  mediaFiles: MediaFiles;
  mediaPermission: MediaPermission;
  mediaSession: MediaSession;
  sqlite: Sqlite;
}
