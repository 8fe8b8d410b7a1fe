import { NEUTRAL_EFFECT } from '@/domain/effect';
import { addEffect, addSegment, getSegments } from '@test/support/filterEditorData';
import { restartStores, startPlaying } from '@test/support/testStores';

import { deleteEffectEverywhere, getEffectUsage } from './effectUsage';

let app, effectId;
beforeEach(async () => {
  app = await startPlaying(['A', 'B']);
  effectId = (await addEffect(app)).id;
  await app.stores.playerActions.selectEffect(effectId);
  await addSegment(app, app.tracks[0], { effectId });
  await addSegment(app, app.tracks[1], { effectId });
});

function getReferences(testApp) {
  const [track] = app.tracks;
  const { activeEffectId } = testApp.stores.library.getState().tracksById.get(track.id);
  return [activeEffectId, ...getSegments(testApp, track).map((segment) => segment.effectId)];
}

describe('getEffectUsage', () => {
  it('counts tracks and segments', async () => {
    expect(await getEffectUsage(app.stores, effectId)).toEqual({ trackCount: 1, segmentCount: 2 });
  });

  it('does not count the segments of a removed track', async () => {
    await app.stores.library.getState().deleteTrack(app.tracks[1].id);
    expect((await getEffectUsage(app.stores, effectId)).segmentCount).toBe(1);
  });
});

describe('deleteEffectEverywhere', () => {
  it('clears the references in the stores', async () => {
    await deleteEffectEverywhere(app.stores, effectId);
    expect(getReferences(app)).toEqual([null, null]);
  });

  it('clears the references in the database', async () => {
    await deleteEffectEverywhere(app.stores, effectId);
    expect(getReferences(await restartStores(app))).toEqual([null, null]);
  });

  it('resets the playing track and its segments in the engine', async () => {
    await deleteEffectEverywhere(app.stores, effectId);
    const engine = app.services.audioEngine;
    expect(engine.getCalls('setEffect').at(-1)[0]).toEqual(NEUTRAL_EFFECT);
    expect(engine.getCalls('setSegments').at(-1)[0][0].effect).toEqual(NEUTRAL_EFFECT);
  });

  it('keeps every reference when the write fails', async () => {
    app.services.sqlite.shouldFailWrites = true;
    await expect(deleteEffectEverywhere(app.stores, effectId)).rejects.toThrow();
    expect(getReferences(app)).toEqual([effectId, effectId]);
  });
});
