import type { SharedFile } from '@/services/fileSharing/fileSharing';
import type { MediaCommand, MediaSessionState } from '@/services/mediaSession/mediaSession';
import { createEmitter, type Subscription } from '@/services/subscription';

export function createFakeMediaPermission() {
  const fake = {
    isGranted: true,
    requestCount: 0,
    openSettingsCount: 0,
    async requestAccess(): Promise<boolean> {
      fake.requestCount++;
      return fake.isGranted;
    },
    async openSettings(): Promise<void> {
      fake.openSettingsCount++;
    },
  };
  return fake;
}

export function createFakeMediaSession() {
  const commands = createEmitter<MediaCommand>();
  const stateChanges = createEmitter<MediaSessionState | null>();
  const fake = {
    state: null as MediaSessionState | null,
    async setState(state: MediaSessionState | null): Promise<void> {
      fake.state = state;
      stateChanges.emit(state);
    },
    onCommand: commands.subscribe,
    onStateChange: stateChanges.subscribe,
    emitCommand: commands.emit,
  };
  return fake;
}

export function createFakeConnectivity() {
  const changes = createEmitter<boolean>();
  let isOnline = true;
  return {
    onChange(listener: (isOnline: boolean) => void): Subscription {
      listener(isOnline);
      return changes.subscribe(listener);
    },
    isOnline: () => isOnline,
    setOnline(value: boolean): void {
      isOnline = value;
      changes.emit(value);
    },
  };
}

export function createFakeImagePicker() {
  const fake = {
    /** The path of a file on the fake disk. Null means that the user cancels. */
    pickedPath: null as string | null,
    pickSquareImage: async (): Promise<string | null> => fake.pickedPath,
  };
  return fake;
}

export function createFakeFileSharing() {
  const fake = {
    sharedFiles: [] as SharedFile[],
    savedFiles: [] as SharedFile[],
    shouldCancelSave: false,
    async shareFile(file: SharedFile): Promise<void> {
      fake.sharedFiles.push(file);
    },
    async saveFile(file: SharedFile): Promise<boolean> {
      if (!fake.shouldCancelSave) {
        fake.savedFiles.push(file);
      }
      return !fake.shouldCancelSave;
    },
  };
  return fake;
}
