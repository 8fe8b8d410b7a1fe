import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

// Codegen cannot import types, so objects are untyped here. Their shapes are declared in
// src/services/audioEngine/audioEngine.ts and validated in engine/src/facade/ArgumentParsing.cpp.
export interface Spec extends TurboModule {
  loadTrack(track: CodegenTypes.UnsafeObject, positionMs: number): Promise<void>;
  setNextTrack(track: CodegenTypes.UnsafeObject | null): Promise<void>;
  replaceTrackSource(playbackId: number, source: CodegenTypes.UnsafeObject): Promise<void>;
  unloadTrack(): void;
  startPlayback(): void;
  pausePlayback(): void;
  seek(positionMs: number): void;
  setEffect(effect: CodegenTypes.UnsafeObject, fadeMs: number): void;
  setBalance(left: number, right: number): void;
  setSegments(segments: CodegenTypes.UnsafeObject[]): void;
  setCrossfade(fadeMs: number): void;

  loadLayer(id: string, path: string): Promise<void>;
  unloadLayer(id: string): void;
  setLayer(id: string, volume: number, active: boolean): void;
  setMasterAmbientVolume(volume: number): void;
  setSleepTimer(timer: CodegenTypes.UnsafeObject | null): void;

  readTags(
    source: CodegenTypes.UnsafeObject,
    coverDirectory: string | null,
  ): Promise<CodegenTypes.UnsafeObject>;
  writeTags(path: string, changes: CodegenTypes.UnsafeObject): Promise<void>;
  storeCover(image: CodegenTypes.UnsafeObject, coverDirectory: string): Promise<string>;
  getAudioChecksum(source: CodegenTypes.UnsafeObject): Promise<string>;
  getFileChecksum(source: CodegenTypes.UnsafeObject): Promise<string>;
  measureIntactDuration(source: CodegenTypes.UnsafeObject): Promise<number>;
  copyFile(
    source: CodegenTypes.UnsafeObject,
    destination: CodegenTypes.UnsafeObject,
  ): Promise<void>;
  isPartialOverwrite(
    source: CodegenTypes.UnsafeObject,
    originalPath: string,
    replacementPath: string,
  ): Promise<boolean>;

  getWaveform(
    requestId: number,
    source: CodegenTypes.UnsafeObject,
    bucketDurationMs: number,
  ): Promise<number[]>;
  cancelWaveform(requestId: number): void;

  startExport(request: CodegenTypes.UnsafeObject): Promise<CodegenTypes.UnsafeObject>;
  cancelExport(jobId: string): void;

  /** Carries every event as `{ name, payload }`, which keeps the events in order. */
  readonly onEvent: CodegenTypes.EventEmitter<CodegenTypes.UnsafeObject>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAudioEngine');
