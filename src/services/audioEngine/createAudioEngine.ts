import { AppError, ERROR_CODES } from '@/domain/errors';
import type { Subscribe } from '@/services/subscription';
import type { AudioEngine } from './audioEngine';
import type { EngineEventName, NativeEngine } from './nativeEngine';

function convertToAppError(error: unknown): AppError {
  // Not `instanceof Error`: a native module may create its errors in another realm.
  const hasMessage = typeof error === 'object' && error !== null && 'message' in error;
  const message = String(hasMessage ? error.message : error);
  const code = ERROR_CODES.find((candidate) => message.startsWith(`${candidate}: `));
  return code
    ? new AppError(code, message.slice(`${code}: `.length))
    : new AppError('INTERNAL', message);
}

/**
 * Adapts either native binding to the app's interface. A method without a result throws `AppError`
 * for an argument of the wrong type or NaN, and emits `onError` for a number out of range.
 */
export function createAudioEngine(native: NativeEngine): AudioEngine {
  function wrapCommand<Args extends unknown[]>(method: (...args: Args) => void) {
    return (...args: Args): void => {
      try {
        method.apply(native, args);
      } catch (error) {
        throw convertToAppError(error);
      }
    };
  }

  function wrapRequest<Args extends unknown[], Result>(method: (...args: Args) => Promise<Result>) {
    return async (...args: Args): Promise<Result> => {
      try {
        return await method.apply(native, args);
      } catch (error) {
        throw convertToAppError(error);
      }
    };
  }

  function selectEvent<Event>(name: EngineEventName): Subscribe<Event> {
    return (listener) =>
      native.onEvent((event) => {
        if (event.name === name) {
          listener(event.payload as Event);
        }
      });
  }

  return {
    loadTrack: wrapRequest(native.loadTrack),
    setNextTrack: wrapRequest(native.setNextTrack),
    replaceTrackSource: wrapRequest(native.replaceTrackSource),
    unloadTrack: wrapCommand(native.unloadTrack),
    startPlayback: wrapCommand(native.startPlayback),
    pausePlayback: wrapCommand(native.pausePlayback),
    seek: wrapCommand(native.seek),
    setEffect: wrapCommand(native.setEffect),
    setBalance: wrapCommand(native.setBalance),
    setSegments: wrapCommand(native.setSegments),
    setCrossfade: wrapCommand(native.setCrossfade),
    loadLayer: wrapRequest(native.loadLayer),
    unloadLayer: wrapCommand(native.unloadLayer),
    setLayer: wrapCommand(native.setLayer),
    setMasterAmbientVolume: wrapCommand(native.setMasterAmbientVolume),
    setSleepTimer: wrapCommand(native.setSleepTimer),
    readTags: wrapRequest(native.readTags),
    writeTags: wrapRequest(native.writeTags),
    storeCover: wrapRequest(native.storeCover),
    getAudioChecksum: wrapRequest(native.getAudioChecksum),
    getFileChecksum: wrapRequest(native.getFileChecksum),
    measureIntactDuration: wrapRequest(native.measureIntactDuration),
    copyFile: wrapRequest(native.copyFile),
    isPartialOverwrite: wrapRequest(native.isPartialOverwrite),
    getWaveform: wrapRequest(native.getWaveform),
    cancelWaveform: wrapCommand(native.cancelWaveform),
    export: wrapRequest(native.startExport),
    cancelExport: wrapCommand(native.cancelExport),
    onPosition: selectEvent('onPosition'),
    onEnded: selectEvent('onEnded'),
    onSleepTimerExpired: selectEvent('onSleepTimerExpired'),
    onWaveformProgress: selectEvent('onWaveformProgress'),
    onExportProgress: selectEvent('onExportProgress'),
    onError: selectEvent('onError'),
  };
}
