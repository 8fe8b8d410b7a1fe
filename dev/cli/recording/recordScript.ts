import { setTimeout as sleep } from 'node:timers/promises';
import { NEUTRAL_EFFECT } from '@/domain/effect';
import { getErrorCode, getErrorDetail } from '@/domain/errors';
import { CROSSFADE_RANGE_MS } from '@/domain/settings';
import type { AudioEngine, PlaybackTrack } from '@/services/audioEngine/audioEngine';
import { type NodeEngine, SAMPLE_RATE } from '../../engine/createNodeEngine';
import { mapFileErrors } from '../../node/fileErrors';
import { applyCommand, type Script } from './script';
import { writeFloatWav } from './writeFloatWav';

const FRAMES_PER_MS = SAMPLE_RATE / 1000;
const BLOCK_DURATION_MS = 10;
const BLOCK_FRAME_COUNT = BLOCK_DURATION_MS * FRAMES_PER_MS;
const EVENT_NAMES = ['onPosition', 'onEnded', 'onError'] as const;

type EventName = (typeof EVENT_NAMES)[number];

export interface Recording {
  underrunCount: number;
  /** `timeMs` is the length of the recording when the event arrived; the payload's fields follow. */
  events: { timeMs: number; name: EventName }[];
}

/** A track's `playbackId` is its index in `trackPaths`. */
function createTracks(script: Script): PlaybackTrack[] {
  return script.trackPaths.map((path, playbackId) => ({
    playbackId,
    source: { path },
    effect: NEUTRAL_EFFECT,
    segments: [],
    balanceL: 1,
    balanceR: 1,
  }));
}

async function loadSources(
  audioEngine: AudioEngine,
  script: Script,
  reportError: (error: unknown) => void,
): Promise<void> {
  audioEngine.setCrossfade(CROSSFADE_RANGE_MS.default);
  audioEngine.setMasterAmbientVolume(1);
  await Promise.all(
    Object.entries(script.layerPaths).map(([id, path]) => audioEngine.loadLayer(id, path)),
  );

  const tracks = createTracks(script);
  const queueTrackAfter = (playbackId: number) =>
    audioEngine.setNextTrack(tracks[playbackId + 1] ?? null);
  if (tracks[0]) {
    await audioEngine.loadTrack(tracks[0], 0);
    await queueTrackAfter(0);
  }
  audioEngine.onEnded(({ nextPlaybackId }) => {
    if (nextPlaybackId !== null) {
      queueTrackAfter(nextPlaybackId).catch(reportError);
    }
  });
}

/** Yields each block at wall-clock pace, having applied the commands that are due at its start. */
async function* renderBlocks(
  engine: NodeEngine,
  script: Script,
  frameCount: number,
  clock: { timeMs: number },
): AsyncGenerator<Float32Array> {
  const commands = [...script.commands].sort((a, b) => a.timeMs - b.timeMs);
  let deadlineMs = performance.now();
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex += BLOCK_FRAME_COUNT) {
    while (commands[0] && commands[0].timeMs <= clock.timeMs) {
      applyCommand(engine.audioEngine, commands[0]);
      commands.shift();
    }
    // A late process catches up at twice the pace at most; no sound card pulls in a burst.
    deadlineMs += BLOCK_DURATION_MS;
    await sleep(Math.max(deadlineMs - performance.now(), BLOCK_DURATION_MS / 2));

    const blockFrameCount = Math.min(BLOCK_FRAME_COUNT, frameCount - frameIndex);
    clock.timeMs = (frameIndex + blockFrameCount) / FRAMES_PER_MS;
    yield engine.renderFrames(blockFrameCount);
  }
}

export async function recordScript(engine: NodeEngine, script: Script): Promise<Recording> {
  const clock = { timeMs: 0 };
  const events: Recording['events'] = [];
  function recordEvent(name: EventName, payload: object): void {
    events.push({ timeMs: clock.timeMs, name, ...payload });
  }
  for (const name of EVENT_NAMES) {
    engine.audioEngine[name]((payload) => recordEvent(name, payload));
  }
  await loadSources(engine.audioEngine, script, (error) =>
    recordEvent('onError', { code: getErrorCode(error), message: getErrorDetail(error) }),
  );

  const frameCount = Math.round(script.durationMs * FRAMES_PER_MS);
  const blocks = renderBlocks(engine, script, frameCount, clock);
  await mapFileErrors(writeFloatWav)(script.outputPath, frameCount, blocks);
  return { underrunCount: engine.getUnderrunCount(), events: [...events] };
}
