import type { Subscribe } from '@/services/subscription';
import type { AudioEngine } from './audioEngine';

export type EngineEventName = Extract<keyof AudioEngine, `on${string}`>;

export interface NativeEngineEvent {
  name: EngineEventName;
  payload: unknown;
}

/**
 * The shape that the TurboModule and the Node binding share. A failure is an error whose message
 * is "CODE: detail", because a TurboModule's rejection carries nothing but a message.
 */
export interface NativeEngine extends Omit<AudioEngine, EngineEventName | 'export'> {
  /** `export` is a C++ keyword. */
  startExport: AudioEngine['export'];
  onEvent: Subscribe<NativeEngineEvent>;
}
