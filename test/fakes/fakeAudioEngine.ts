import { AppError, type ErrorCode } from '@/domain/errors';
import type {
  AudioEngine,
  EndedEvent,
  EngineErrorEvent,
  ExportProgressEvent,
  PlaybackTrack,
  PositionEvent,
  WaveformProgressEvent,
} from '@/services/audioEngine/audioEngine';
import { createEmitter } from '@/services/subscription';

import { readFakeAudio } from './fakeAudioFile';
import type { FakeDisk } from './fakeDisk';
import { createFakeEngineFiles } from './fakeEngineFiles';

type EngineMethods = Omit<AudioEngine, `on${string}`>;
type MethodName = keyof EngineMethods;

function ignoreCall(): void {}

/** Records every call, keeps the transport state, and emits only the events that a test scripts. */
export function createFakeAudioEngine(disk: FakeDisk) {
  const calls: { method: MethodName; args: unknown[] }[] = [];
  const state = {
    track: null as PlaybackTrack | null,
    nextTrack: null as PlaybackTrack | null,
    isPlaying: false,
  };
  /** What the next call of a method waits for before it runs. */
  const preconditions = new Map<MethodName, () => Promise<void>>();
  const cancelledJobIds = new Set<string>();
  const position = createEmitter<PositionEvent>();
  const ended = createEmitter<EndedEvent>();
  const sleepTimerExpired = createEmitter<undefined>();
  const waveformProgress = createEmitter<WaveformProgressEvent>();
  const exportProgress = createEmitter<ExportProgressEvent>();
  const error = createEmitter<EngineErrorEvent>();
  const files = createFakeEngineFiles(disk);
  let releaseHeldExport = ignoreCall;

  function openTrack(track: PlaybackTrack): PlaybackTrack {
    readFakeAudio(disk, disk.consumeSource(track.source));
    return track;
  }

  function getPlaybackId(): number {
    if (!state.track) {
      throw new Error('The fake engine has no loaded track');
    }
    return state.track.playbackId;
  }

  const methods: EngineMethods = {
    ...files,
    async loadTrack(track) {
      Object.assign(state, { track: openTrack(track), nextTrack: null, isPlaying: false });
    },
    async setNextTrack(track) {
      state.nextTrack = track && openTrack(track);
    },
    async replaceTrackSource(_playbackId, source) {
      readFakeAudio(disk, disk.consumeSource(source));
    },
    unloadTrack() {
      Object.assign(state, { track: null, nextTrack: null, isPlaying: false });
    },
    startPlayback() {
      state.isPlaying = state.track !== null;
    },
    pausePlayback() {
      state.isPlaying = false;
    },
    async loadLayer(_id, path) {
      readFakeAudio(disk, path);
    },
    async export(request) {
      if (cancelledJobIds.delete(request.jobId)) {
        disk.consumeSource(request.source);
        throw new AppError('CANCELLED', `Export ${request.jobId} was cancelled`);
      }
      return files.export(request);
    },
    cancelExport(jobId) {
      cancelledJobIds.add(jobId);
      releaseHeldExport();
    },
    seek: ignoreCall,
    setEffect: ignoreCall,
    setBalance: ignoreCall,
    setSegments: ignoreCall,
    setCrossfade: ignoreCall,
    unloadLayer: ignoreCall,
    setLayer: ignoreCall,
    setMasterAmbientVolume: ignoreCall,
    setSleepTimer: ignoreCall,
    cancelWaveform: ignoreCall,
  };

  function recordCalls(method: MethodName) {
    return (...args: unknown[]) => {
      calls.push({ method, args });
      const runMethod = () => Reflect.apply(methods[method], undefined, args);
      const precondition = preconditions.get(method);
      preconditions.delete(method);
      return precondition ? precondition().then(runMethod) : runMethod();
    };
  }

  const methodNames = Object.keys(methods) as MethodName[];
  const recordingMethods = Object.fromEntries(methodNames.map((name) => [name, recordCalls(name)]));

  return {
    ...(recordingMethods as EngineMethods),
    onPosition: position.subscribe,
    onEnded: ended.subscribe,
    onSleepTimerExpired: sleepTimerExpired.subscribe,
    onWaveformProgress: waveformProgress.subscribe,
    onExportProgress: exportProgress.subscribe,
    onError: error.subscribe,

    calls,
    state,
    /** Returns the arguments of each call of `method`, oldest first. */
    getCalls: <Name extends MethodName>(method: Name) =>
      calls
        .filter((call) => call.method === method)
        .map((call) => call.args as Parameters<EngineMethods[Name]>),
    /** Makes the next call of the asynchronous `method` reject with `code`. */
    failNextCall(method: MethodName, code: ErrorCode): void {
      preconditions.set(method, () => Promise.reject(new AppError(code, `${method} failed`)));
    },
    /**
     * Keeps the next call of the asynchronous `method` pending until the returned function is
     * called. `cancelExport` also releases a held export, which then rejects with CANCELLED.
     */
    holdNextCall(method: MethodName): () => void {
      let releaseCall = ignoreCall;
      const released = new Promise<void>((resolve) => (releaseCall = resolve));
      preconditions.set(method, () => released);
      if (method === 'export') {
        releaseHeldExport = releaseCall;
      }
      return releaseCall;
    },

    emitPosition(positionMs: number, playbackId = getPlaybackId()): void {
      position.emit({ playbackId, positionMs });
    },
    /** Ends the current track, and continues with the next one when it is set. */
    emitEnded(): void {
      const { nextTrack, track } = state;
      const event = { playbackId: getPlaybackId(), nextPlaybackId: nextTrack?.playbackId ?? null };
      Object.assign(state, { track: nextTrack ?? track, nextTrack: null, isPlaying: !!nextTrack });
      ended.emit(event);
    },
    emitSleepTimerExpired(): void {
      state.isPlaying = false;
      sleepTimerExpired.emit(undefined);
    },
    emitWaveformProgress: waveformProgress.emit,
    emitExportProgress: exportProgress.emit,
    emitError(event: Pick<EngineErrorEvent, 'code'> & Partial<EngineErrorEvent>): void {
      error.emit({ message: '', playbackId: null, layerId: null, ...event });
    },
  };
}
