import NativeAudioEngine from '../../../specs/NativeAudioEngine';
import type { AudioEngine } from './audioEngine';
import { createAudioEngine } from './createAudioEngine';
import type { NativeEngine } from './nativeEngine';

export function createPhoneAudioEngine(): AudioEngine {
  // The assertion narrows the spec's untyped objects to the shapes that the engine returns.
  return createAudioEngine(NativeAudioEngine as NativeEngine);
}
