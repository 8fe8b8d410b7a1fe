import { STREAM_SAMPLE_RATE } from '../../rpc/protocol';
import processorUrl from './streamProcessor?worker&url';
import StreamWorker from './streamWorker?worker';

const ACTIVATION_POLL_INTERVAL_MS = 50;

/** Browsers allow sound only after a user gesture. One inside the app's iframe counts too. */
async function waitForUserActivation(): Promise<void> {
  while (!navigator.userActivation.hasBeenActive) {
    await new Promise((resolve) => setTimeout(resolve, ACTIVATION_POLL_INTERVAL_MS));
  }
}

/** Plays the host's stream. It bypasses the main thread, so a slow render causes no dropout. */
export async function startAudioOutput(): Promise<void> {
  await waitForUserActivation();
  const context = new AudioContext({ sampleRate: STREAM_SAMPLE_RATE });
  await context.audioWorklet.addModule(processorUrl);
  const node = new AudioWorkletNode(context, 'stream', { outputChannelCount: [2] });
  node.connect(context.destination);
  new StreamWorker().postMessage(null, [node.port]);
}
