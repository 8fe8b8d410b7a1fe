import { connectSession } from '@/stores/connectSession';
import { loadCoreStores } from '@/stores/coreStores';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { addTracks, flushPromises, getCurrentTitle } from '@test/support/testStores';

function createFakeAmbient() {
  let isPlaying = false;
  let notifyChange;
  function setPlaying(value) {
    isPlaying = value;
    notifyChange();
  }
  return {
    isPlaying: () => isPlaying,
    getItem: () => ({ title: 'Rain', subtitle: 'Ambient mix', coverUri: null }),
    pauseMix: () => setPlaying(false),
    playMix: async () => setPlaying(true),
    subscribe: (listener) => (notifyChange = listener),
  };
}

async function startSession(audible) {
  const services = createFakeServices();
  const app = { services, stores: await loadCoreStores(services) };
  const ambient = createFakeAmbient();
  connectSession(app.stores, ambient);
  const tracks = await addTracks(app, [{ title: 'A', artist: 'Artist', cover: 'image' }, 'B']);
  if (audible.track) {
    await app.stores.playerActions.playTrack(tracks[0].id, [tracks[0].id, tracks[1].id]);
  }
  if (audible.ambient) {
    await ambient.playMix();
  }
  return {
    ...app,
    tracks,
    getAudible: () => ({
      track: services.audioEngine.state.isPlaying,
      ambient: ambient.isPlaying(),
    }),
    async sendCommands(...commands) {
      for (const command of commands) {
        services.mediaSession.emitCommand(
          typeof command === 'string' ? { type: command } : command,
        );
        await flushPromises();
      }
    },
  };
}

const BOTH = { track: true, ambient: true };
const TRACK_ONLY = { track: true, ambient: false };
const AMBIENT_ONLY = { track: false, ambient: true };
const SILENT = { track: false, ambient: false };
const CALL_BEGAN = { type: 'interruptionBegan', isPermanent: false };

describe('the session state', () => {
  it('is absent until something plays', async () => {
    expect((await startSession(SILENT)).services.mediaSession.state).toBeNull();
  });

  it('shows the track with its cover, effect and speed', async () => {
    const app = await startSession(BOTH);
    await app.stores.playerActions.selectEffect('slowed-reverb');
    expect(app.services.mediaSession.state).toEqual({
      title: 'A',
      subtitle: 'Artist · Slowed + Reverb',
      coverUri: expect.stringContaining(app.tracks[0].coverUri),
      timeline: { durationMs: 180_000, positionMs: 0, speed: 0.8 },
      isPlaying: true,
    });
  });

  it('shows the mix when the track is paused in the app', async () => {
    const app = await startSession(BOTH);
    app.stores.player.pausePlayback();
    expect(app.services.mediaSession.state).toMatchObject({
      title: 'Rain',
      timeline: null,
      isPlaying: true,
    });
  });

  it('follows a change of tags', async () => {
    const app = await startSession(TRACK_ONLY);
    await app.stores.library.getState().updateTrack(app.tracks[0].id, { title: 'Renamed' });
    expect(app.services.mediaSession.state.title).toBe('Renamed');
  });

  it('follows a jump of the position', async () => {
    const app = await startSession(TRACK_ONLY);
    app.services.audioEngine.emitPosition(90_000);
    expect(app.services.mediaSession.state.timeline.positionMs).toBe(90_000);
  });

  it('is not updated by the steady advance of the position', async () => {
    const getTime = jest.spyOn(Date, 'now').mockReturnValue(0);
    const app = await startSession(TRACK_ONLY);
    getTime.mockReturnValue(10_000);
    app.services.audioEngine.emitPosition(10_050);
    getTime.mockRestore();
    expect(app.services.mediaSession.state.timeline.positionMs).toBe(0);
  });
});

describe('session commands', () => {
  it.each(['pause', 'outputDisconnected', CALL_BEGAN])('%j pauses everything', async (command) => {
    const app = await startSession(BOTH);
    await app.sendCommands(command);
    expect(app.getAudible()).toEqual(SILENT);
  });

  it.each([BOTH, TRACK_ONLY, AMBIENT_ONLY])('play resumes what was paused: %j', async (audible) => {
    const app = await startSession(audible);
    await app.sendCommands('pause', 'play');
    expect(app.getAudible()).toEqual(audible);
  });

  it('next changes the track', async () => {
    const app = await startSession(TRACK_ONLY);
    await app.sendCommands('next');
    expect(getCurrentTitle(app)).toBe('B');
  });

  it('seek reaches the engine', async () => {
    const app = await startSession(TRACK_ONLY);
    await app.sendCommands({ type: 'seek', positionMs: 60_000 });
    expect(app.services.audioEngine.getCalls('seek')).toEqual([[60_000]]);
  });
});

describe('the end of an interruption', () => {
  it('resumes only what the call paused', async () => {
    const app = await startSession(BOTH);
    app.stores.player.pausePlayback();
    await app.sendCommands(CALL_BEGAN, 'interruptionEnded');
    expect(app.getAudible()).toEqual(AMBIENT_ONLY);
  });

  it('resumes after an interruption that was reported twice', async () => {
    const app = await startSession(BOTH);
    await app.sendCommands(CALL_BEGAN, CALL_BEGAN, 'interruptionEnded');
    expect(app.getAudible()).toEqual(BOTH);
  });

  it.each([
    ['all was already paused', ['pause', CALL_BEGAN]],
    ['headphones were unplugged during it', [CALL_BEGAN, 'outputDisconnected']],
    ['the loss of focus was permanent', [{ type: 'interruptionBegan', isPermanent: true }]],
  ])('resumes nothing when %s', async (_description, commands) => {
    const app = await startSession(BOTH);
    await app.sendCommands(...commands, 'interruptionEnded');
    expect(app.getAudible()).toEqual(SILENT);
  });
});

describe('the sleep timer', () => {
  it('leaves both the track and the mix for play to resume', async () => {
    const app = await startSession(BOTH);
    app.services.audioEngine.emitSleepTimerExpired();
    expect(app.getAudible()).toEqual(SILENT);
    await app.sendCommands('play');
    expect(app.getAudible()).toEqual(BOTH);
  });
});
