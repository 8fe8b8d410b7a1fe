import {
  addTracks,
  flushPromises,
  getCurrentTitle,
  restartStores,
  startPlaying,
  startStores,
} from '@test/support/testStores';

const isPlaying = (app) => app.stores.player.playback.getState().isPlaying;
const getPositionMs = (app) => app.stores.player.position.getState().positionMs;

async function endTrack(app) {
  await flushPromises();
  app.services.audioEngine.emitEnded();
  await flushPromises();
}

function skipWholeTracks(app, tracks) {
  const entries = tracks.map(({ id, durationMs }) => [
    id,
    [{ id, trackId: id, effectId: null, isSkip: true, startMs: 0, endMs: durationMs }],
  ]);
  app.stores.segments.setState({ segmentsByTrackId: new Map(entries) });
}

/** Plays the first of 20 tracks, and returns the titles of those whose fields `action` reads. */
async function listVisitedTitles(action) {
  const app = await startPlaying([...'ABCDEFGHIJKLMNOPQRST']);
  const visitedTitles = new Set();
  for (const track of app.tracks) {
    const fields = { ...track };
    for (const key of Object.keys(fields)) {
      const get = () => visitedTitles.add(fields.title) && fields[key];
      Object.defineProperty(track, key, { get });
    }
  }
  await action(app.stores);
  await flushPromises();
  return [...visitedTitles].sort();
}

describe('playTrack', () => {
  it('preloads the next track with its own settings', async () => {
    const app = await startPlaying(['A', 'B']);
    const changes = { activeEffectId: 'radio', balanceL: 0.5 };
    await app.stores.library.getState().updateTrack(app.tracks[1].id, changes);
    await flushPromises();
    expect(app.services.audioEngine.state.nextTrack).toMatchObject({
      effect: { radio: true },
      balanceL: 0.5,
    });
  });

  it('keeps the current track playing when the tapped file is missing', async () => {
    const app = await startPlaying(['A', 'B']);
    const { id, uri } = app.tracks[1];
    app.services.mediaFiles.makeMissing(uri);
    await expect(app.stores.playerActions.playTrack(id, [id])).rejects.toMatchObject({
      code: 'FILE_NOT_FOUND',
    });
    expect([getCurrentTitle(app), isPlaying(app)]).toEqual(['A', true]);
  });

  it('does not wait until a run of missing tracks has been checked', async () => {
    const app = await startStores();
    const tracks = await addTracks(app, [...'ABCDEFGHIJ']);
    tracks.slice(1, -1).forEach(({ uri }) => app.services.mediaFiles.makeMissing(uri));
    const trackIds = tracks.map((track) => track.id);
    await app.stores.playerActions.playTrack(trackIds[0], trackIds);
    await app.stores.playerActions.playTrack(trackIds[9], trackIds);
    expect(app.stores.library.getState().tracksById.get(trackIds[8]).isMissing).toBe(false);
  });

  it('ends on the last of several quick taps, with no descriptor left open', async () => {
    const app = await startPlaying(['A', 'B', 'C']);
    const trackIds = app.tracks.map((track) => track.id);
    await Promise.all(
      [1, 2, 1].map((index) => app.stores.playerActions.playTrack(trackIds[index], trackIds)),
    );
    await flushPromises();
    expect([getCurrentTitle(app), app.services.disk.getOpenDescriptorCount()]).toEqual(['B', 0]);
  });

  it('stays paused when paused during the load', async () => {
    const app = await startPlaying(['A', 'B']);
    const { id } = app.tracks[1];
    const releaseLoad = app.services.audioEngine.holdNextCall('loadTrack');
    const pendingPlay = app.stores.playerActions.playTrack(id, [id]);
    app.stores.player.pausePlayback();
    releaseLoad();
    await pendingPlay;
    expect(app.services.audioEngine.state.isPlaying).toBe(false);
  });
});

describe('the end of a track', () => {
  it('follows a gapless transition without loading again', async () => {
    const app = await startPlaying(['A', 'B']);
    await endTrack(app);
    expect(getCurrentTitle(app)).toBe('B');
    expect(app.services.audioEngine.getCalls('loadTrack')).toHaveLength(1);
  });

  it('advances past a track that left the queue during the transition', async () => {
    const app = await startPlaying(['A', 'B', 'C']);
    const releaseNextLoad = app.services.audioEngine.holdNextCall('setNextTrack');
    await app.stores.playerActions.removeFromQueue(app.tracks[1].id);
    await endTrack(app);
    releaseNextLoad();
    await flushPromises();
    expect([getCurrentTitle(app), app.services.audioEngine.state.isPlaying]).toEqual(['C', true]);
  });

  it('stops at the start of the last track', async () => {
    const app = await startPlaying(['A']);
    app.services.audioEngine.emitPosition(179_990);
    await endTrack(app);
    expect([isPlaying(app), getPositionMs(app)]).toEqual([false, 0]);
  });

  it('advances past a missing track', async () => {
    const app = await startPlaying(['A', 'B', 'C', 'D']);
    app.services.mediaFiles.makeMissing(app.tracks[2].uri);
    await endTrack(app);
    await endTrack(app);
    expect(getCurrentTitle(app)).toBe('D');
  });

  it('advances past a wholly skipped track', async () => {
    const app = await startPlaying(['A', 'B', 'C']);
    skipWholeTracks(app, [app.tracks[1]]);
    await endTrack(app);
    expect(getCurrentTitle(app)).toBe('C');
  });

  it('stops on repeat when every track is wholly skipped', async () => {
    const app = await startPlaying(['A', 'B']);
    await app.stores.playerActions.cycleRepeatMode();
    skipWholeTracks(app, app.tracks);
    await endTrack(app);
    expect(isPlaying(app)).toBe(false);
  });

  it('repeats one track without a gap each time', async () => {
    const app = await startPlaying(['A', 'B']);
    await app.stores.playerActions.cycleRepeatMode();
    await app.stores.playerActions.cycleRepeatMode();
    await endTrack(app);
    await endTrack(app);
    expect(getCurrentTitle(app)).toBe('A');
    expect(app.services.audioEngine.getCalls('loadTrack')).toHaveLength(1);
  });
});

describe('skipToNext', () => {
  it('does not visit the rest of the queue', async () => {
    expect(await listVisitedTitles(({ player }) => player.skipToNext())).toEqual(['A', 'B', 'C']);
  });
});

describe('skipToPrevious', () => {
  it.each([
    [2900, 'A'],
    [3100, 'B'],
  ])('at %d ms of the second track goes to the start of %s', async (positionMs, expectedTitle) => {
    const app = await startPlaying(['A', 'B']);
    await app.stores.player.skipToNext();
    app.services.audioEngine.emitPosition(positionMs);
    await app.stores.player.skipToPrevious();
    expect([getCurrentTitle(app), getPositionMs(app)]).toEqual([expectedTitle, 0]);
  });
});

describe('removing the playing track from the library', () => {
  it('continues with the following track', async () => {
    const app = await startPlaying(['A', 'B']);
    await app.stores.library.getState().deleteTrack(app.tracks[0].id);
    await flushPromises();
    expect([getCurrentTitle(app), isPlaying(app)]).toEqual(['B', true]);
  });

  it('keeps the earlier tracks queued, paused, when it was the last one', async () => {
    const app = await startPlaying(['A', 'B']);
    await app.stores.player.skipToNext();
    await app.stores.library.getState().deleteTrack(app.tracks[1].id);
    await flushPromises();
    expect([getCurrentTitle(app), isPlaying(app)]).toEqual(['A', false]);
  });

  it('unloads the engine when no track is left', async () => {
    const app = await startPlaying(['A']);
    await app.stores.library.getState().deleteTrack(app.tracks[0].id);
    await flushPromises();
    expect([app.services.audioEngine.state.track, isPlaying(app)]).toEqual([null, false]);
  });
});

describe('selectEffect', () => {
  it('reaches the engine before the database write, with the configured crossfade', async () => {
    const app = await startPlaying(['A']);
    await app.stores.settings.getState().updateSettings({ crossfadeMs: 150 });
    const pendingSave = app.stores.playerActions.selectEffect('slowed-reverb');
    expect(app.services.audioEngine.getCalls('setEffect')).toMatchObject([[{ speed: 0.8 }, 150]]);
    await pendingSave;
  });

  it('sends each of several quick selections once and in order', async () => {
    const app = await startPlaying(['A']);
    await Promise.all(['radio', null, 'radio'].map(app.stores.playerActions.selectEffect));
    const sentValues = app.services.audioEngine.getCalls('setEffect').map(([{ radio }]) => radio);
    expect(sentValues).toEqual([true, false, true]);
  });

  it('does not visit the rest of the library', async () => {
    const selectRadio = ({ playerActions }) => playerActions.selectEffect('radio');
    expect(await listVisitedTitles(selectRadio)).toEqual(['A', 'B']);
  });

  it('reverts the sound when the save fails', async () => {
    const app = await startPlaying(['A']);
    app.services.sqlite.shouldFailWrites = true;
    await expect(app.stores.playerActions.selectEffect('radio')).rejects.toThrow();
    expect(app.services.audioEngine.getCalls('setEffect').at(-1)[0].radio).toBe(false);
  });
});

describe('engine events', () => {
  it('ignores the position of an earlier load', async () => {
    const app = await startPlaying(['A', 'B']);
    const { playbackId } = app.services.audioEngine.state.track;
    await app.stores.player.skipToNext();
    app.services.audioEngine.emitPosition(50_000, playbackId);
    expect(getPositionMs(app)).toBe(0);
  });

  it('pauses and reports an output failure', async () => {
    const app = await startPlaying(['A']);
    app.services.audioEngine.emitError({ code: 'OUTPUT_FAILED', message: '', playbackId: null });
    expect([isPlaying(app), app.stores.toasts.getState().toast.isError]).toEqual([false, true]);
  });
});

describe('a restart', () => {
  async function restartAtSecondTrack() {
    const app = await startPlaying(['A', 'B', 'C']);
    await app.stores.playerActions.cycleRepeatMode();
    await app.stores.player.skipToNext();
    await app.stores.playerActions.saveBalance({ balanceL: 0.25 });
    app.services.audioEngine.emitPosition(42_000);
    return [app, await restartStores(app)];
  }

  it('restores the queue, paused', async () => {
    const [previousApp, app] = await restartAtSecondTrack();
    const { queue } = previousApp.stores.player.playback.getState();
    expect(app.stores.player.playback.getState()).toMatchObject({ queue, isPlaying: false });
  });

  it('does not write the restored queue back to the database', async () => {
    const app = await startPlaying(['A', 'B']);
    const executeBatch = jest.spyOn(app.services.sqlite, 'executeBatch');
    await restartStores(app);
    expect(executeBatch).not.toHaveBeenCalled();
  });

  it('resumes at the saved position with the saved balance', async () => {
    const [, app] = await restartAtSecondTrack();
    await app.stores.player.startPlayback();
    expect(app.services.audioEngine.getCalls('loadTrack')).toMatchObject([
      [{ balanceL: 0.25 }, 42_000],
    ]);
  });
});

describe('startPlayback', () => {
  it('plays the track that a pending Next loads', async () => {
    const app = await restartStores(await startPlaying(['A', 'B']));
    await Promise.all([app.stores.player.skipToNext(), app.stores.player.startPlayback()]);
    expect([getCurrentTitle(app), app.services.audioEngine.state.isPlaying]).toEqual(['B', true]);
  });
});
