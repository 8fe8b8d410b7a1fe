import { MAX_SEGMENT_COUNT } from '@/domain/limits';
import { addSegment, getSegments } from '@test/support/filterEditorData';
import { restartStores, startPlaying } from '@test/support/testStores';

let app, track;
beforeEach(async () => {
  app = await startPlaying(['A']);
  [track] = app.tracks;
});

describe('saveSegment', () => {
  it('keeps the list in time order', async () => {
    const laterSegment = await addSegment(app, track);
    const earlierSegment = await addSegment(app, track, { startMs: 0, endMs: 200 });
    expect(getSegments(app, track)).toEqual([earlierSegment, laterSegment]);
  });

  it('persists a change in place of the old version', async () => {
    const { id } = await addSegment(app, track);
    const changedSegment = await addSegment(app, track, { id, endMs: 40_000, effectId: 'radio' });
    expect(getSegments(await restartStores(app), track)).toEqual([changedSegment]);
  });

  it('reaches the playing track', async () => {
    await addSegment(app, track);
    expect(app.services.audioEngine.getCalls('setSegments')).toMatchObject([
      [[{ startMs: 10_000, endMs: 30_000, isSkip: true }]],
    ]);
  });

  it('rejects the second of two concurrent saves that overlap', async () => {
    const results = await Promise.allSettled([addSegment(app, track), addSegment(app, track)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('rejects a segment past the count limit', async () => {
    const addAtIndex = (index) =>
      addSegment(app, track, { startMs: index * 200, endMs: (index + 1) * 200 });
    await app.stores.player.updateQueue((queue) => ({ ...queue, trackIds: [], currentId: null }));
    await Promise.all(Array.from({ length: MAX_SEGMENT_COUNT }, (_, index) => addAtIndex(index)));
    await expect(addAtIndex(MAX_SEGMENT_COUNT)).rejects.toMatchObject({
      code: 'TOO_MANY_SEGMENTS',
    });
  });

  it('publishes nothing when the write fails', async () => {
    app.services.sqlite.shouldFailWrites = true;
    await expect(addSegment(app, track)).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
    expect(getSegments(app, track)).toEqual([]);
  });
});

describe('deleteSegment', () => {
  it('persists the deletion', async () => {
    await app.stores.segments.getState().deleteSegment(await addSegment(app, track));
    expect(getSegments(await restartStores(app), track)).toEqual([]);
  });
});
