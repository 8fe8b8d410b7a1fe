import type { SharedFile } from '@/services/fileSharing/fileSharing';
import type { PickedFile } from '@/services/mediaFiles/mediaFiles';
import type { MediaCommand, MediaSessionState } from '@/services/mediaSession/mediaSession';
import type { Services } from '@/services/services';
import type { NetworkMode } from '@test/fakes/fakeNetwork';

export const ROUTES = {
  /** WebSocket. Each connection is one launch of the app, and ends the previous launch. */
  app: '/socket/app',
  /** WebSocket with `ControlFunctions`, for the panel and the end-to-end tests. */
  control: '/socket/control',
  /** WebSocket with the engine's output, as interleaved stereo 32-bit floats. */
  audio: '/socket/audio',
  /** POST a file's content, with its `name` in the query; responds with an `UploadedFile`. */
  uploads: '/uploads',
  /** GET a file of the data directory. */
  files: '/files',
} as const;

export const STREAM_SAMPLE_RATE = 48_000;

export interface UploadedFile extends PickedFile {
  path: string;
}

/** The services that run in the host. The browser adds the pickers and whatever is synchronous. */
export interface HostServices extends Omit<
  Services,
  'backgroundTask' | 'imagePicker' | 'mediaFiles'
> {
  mediaFiles: Omit<Services['mediaFiles'], `pick${string}`>;
  preview: {
    dataDirectory: string;
    /** Resolves to the sample tracks, as if the user had picked them. */
    getSampleFiles(): Promise<PickedFile[]>;
  };
}

export interface StandInModes {
  isPermissionGranted: boolean;
  /** 'offline' also changes what `Connectivity` reports. */
  networkMode: NetworkMode;
  /** The duration of a request in the 'delay' mode. */
  networkDelayMs: number;
  /** False makes the user's files behave as Android's content URIs do. */
  hasAtomicRename: boolean;
}

export interface HostState {
  /** Why there is no sound, or null when the real engine runs. */
  engineNotice: string | null;
  modes: StandInModes;
  mediaSession: MediaSessionState | null;
}

/** What the app has asked of the stand-ins since the host started. */
export interface StandInRequests {
  sharedFiles: SharedFile[];
  savedFiles: SharedFile[];
  lyricsQueries: { artist: string; title: string }[];
  coverQueries: { artist: string; album: string }[];
  ambientKeys: string[];
  openSettingsCount: number;
}

export interface ControlFunctions {
  getState(): HostState;
  getRequests(): StandInRequests;
  setModes(modes: Partial<StandInModes>): void;
  sendMediaCommand(command: MediaCommand): void;
}

export interface ControlEvents {
  handleStateChange(state: HostState): void;
}
