import { createRequire } from 'node:module';
import type { AudioEngine } from '@/services/audioEngine/audioEngine';
import { createAudioEngine } from '@/services/audioEngine/createAudioEngine';
import type { NativeEngine, NativeEngineEvent } from '@/services/audioEngine/nativeEngine';
import { createEmitter } from '@/services/subscription';
import { ADDON_PATH } from './enginePaths';

export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;

export interface NodeEngine {
  audioEngine: AudioEngine;
  /** Pulls interleaved stereo as a sound card would; silence while the stream is stopped. */
  renderFrames(frameCount: number): Float32Array;
  getUnderrunCount(): number;
  /** Blocks until calls are applied and 200 ms are decoded, to pull faster than real time. */
  waitUntilIdle(): void;
  /** Cancels running jobs and joins the engine's threads. The process stays alive until then. */
  dispose(): void;
}

interface AddonEngine
  extends
    Omit<NativeEngine, 'onEvent'>,
    Pick<NodeEngine, 'getUnderrunCount' | 'waitUntilIdle' | 'dispose'> {
  renderFrames(output: Float32Array): void;
}

interface Addon {
  createEngine(sampleRate: number, listener: (event: NativeEngineEvent) => void): AddonEngine;
}

/** Starts the real engine without a sound device. `buildEngine` must have succeeded. */
export function createNodeEngine(): NodeEngine {
  const addon = createRequire(__filename)(ADDON_PATH) as Addon;
  const events = createEmitter<NativeEngineEvent>();
  const engine = addon.createEngine(SAMPLE_RATE, events.emit);
  return {
    audioEngine: createAudioEngine({ ...engine, onEvent: events.subscribe }),
    renderFrames(frameCount) {
      const samples = new Float32Array(frameCount * CHANNEL_COUNT);
      engine.renderFrames(samples);
      return samples;
    },
    getUnderrunCount: engine.getUnderrunCount,
    waitUntilIdle: engine.waitUntilIdle,
    dispose: engine.dispose,
  };
}
