import { MAX_LYRICS_BYTES } from '@/domain/limits';
import { addTracks, restartStores, startStores } from '@test/support/testStores';

async function startWithLyrics(lyrics = '[00:01.00]Embedded') {
  const app = await startStores();
  const [{ id: trackId }] = await addTracks(app, [{ title: 'A', lyrics }]);
  const actions = app.stores.lyrics.getState();
  const saveText = (text) => actions.saveLyrics({ trackId, text, source: 'manual', offsetMs: 0 });
  return { ...app, ...actions, trackId, saveText };
}

async function loadEntry({ stores }, trackId) {
  await stores.lyrics.getState().loadLyrics(trackId);
  return stores.lyrics.getState().entriesByTrackId.get(trackId);
}

const loadAfterRestart = async (app) => loadEntry(await restartStores(app), app.trackId);

describe('loadLyrics', () => {
  it('derives the lines of lyrics that were embedded in the file', async () => {
    const app = await startWithLyrics();
    expect((await loadEntry(app, app.trackId)).lyrics).toMatchObject({
      source: 'file',
      synced: true,
      lines: [{ timeMs: 1000, text: 'Embedded' }],
    });
  });

  it('gives null for a track without lyrics', async () => {
    const app = await startWithLyrics(null);
    expect((await loadEntry(app, app.trackId)).lyrics).toBeNull();
  });
});

describe('saveLyrics', () => {
  it('stores the text exactly as typed', async () => {
    const app = await startWithLyrics();
    const text = "[00:05.00]<00:05.00>It's 100%; --\n\n 🎵 ";
    await app.saveText(text);
    expect((await loadAfterRestart(app)).lyrics.text).toBe(text);
  });

  it('accepts exactly 1 MB', async () => {
    const app = await startWithLyrics();
    await app.saveText('a'.repeat(MAX_LYRICS_BYTES));
    expect((await loadAfterRestart(app)).lyrics.text).toHaveLength(MAX_LYRICS_BYTES);
  });

  it('counts the limit in UTF-8 bytes', async () => {
    const app = await startWithLyrics();
    await expect(app.saveText('é'.repeat(MAX_LYRICS_BYTES / 2 + 1))).rejects.toMatchObject({
      code: 'LYRICS_TOO_LARGE',
    });
  });

  it('keeps the old lyrics when the write fails', async () => {
    const app = await startWithLyrics();
    app.services.sqlite.shouldFailWrites = true;
    await expect(app.saveText('New')).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
    expect((await loadEntry(app, app.trackId)).lyrics.text).toBe('[00:01.00]Embedded');
  });

  it('keeps a draft', async () => {
    const app = await startWithLyrics();
    await app.saveDraft(app.trackId, 'Typed');
    await app.saveText('New');
    expect((await loadAfterRestart(app)).draftText).toBe('Typed');
  });
});

describe('deleteLyrics', () => {
  it('persists the deletion', async () => {
    const app = await startWithLyrics();
    await app.deleteLyrics(app.trackId);
    expect((await loadAfterRestart(app)).lyrics).toBeNull();
  });
});

describe('updateOffset', () => {
  it('accumulates concurrent changes', async () => {
    const app = await startWithLyrics();
    const addStep = () => app.updateOffset(app.trackId, (offsetMs) => offsetMs + 250);
    await Promise.all([addStep(), addStep()]);
    expect((await loadAfterRestart(app)).lyrics.offsetMs).toBe(500);
  });
});

describe('saveDraft', () => {
  it('stores a draft that is deleted with its track', async () => {
    const app = await startWithLyrics();
    await app.saveDraft(app.trackId, 'Typed');
    await app.stores.library.getState().deleteTrack(app.trackId);
    expect((await loadAfterRestart(app)).draftText).toBeNull();
  });
});
