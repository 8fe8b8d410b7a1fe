import { NEUTRAL_EFFECT } from '@/domain/effect';
import { addEffect, getCustomEffects } from '@test/support/filterEditorData';
import { restartStores, startPlaying } from '@test/support/testStores';

let app, actions;
beforeEach(async () => {
  app = await startPlaying(['A']);
  actions = app.stores.effects.getState();
});

describe('createEffect', () => {
  it('persists the effect', async () => {
    const effect = await addEffect(app);
    expect(getCustomEffects(await restartStores(app))).toEqual([effect]);
  });

  it('lists custom effects before the templates', async () => {
    await addEffect(app, 'First');
    await addEffect(app, ' Second ');
    const names = app.stores.effects.getState().effects.map(({ name }) => name);
    expect(names.slice(0, 3)).toEqual(['First', 'Second', 'Slowed + Reverb']);
  });

  it('rejects the second of two concurrent saves of one name', async () => {
    const results = await Promise.allSettled([addEffect(app), addEffect(app)]);
    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('publishes nothing when the write fails', async () => {
    app.services.sqlite.shouldFailWrites = true;
    await expect(addEffect(app)).rejects.toMatchObject({ code: 'DATABASE_WRITE_FAILED' });
    expect(getCustomEffects(app)).toEqual([]);
  });
});

describe('updateEffect', () => {
  it('persists the name and the parameters', async () => {
    const { id } = await addEffect(app);
    await actions.updateEffect(id, 'Tinny', { ...NEUTRAL_EFFECT, radio: true });
    expect(getCustomEffects(await restartStores(app))).toMatchObject([
      { id, name: 'Tinny', radio: true, pitchSemitones: 0 },
    ]);
  });

  it('reaches a playing track that uses the effect', async () => {
    const { id, name } = await addEffect(app);
    await app.stores.playerActions.selectEffect(id);
    await actions.updateEffect(id, name, { ...NEUTRAL_EFFECT, speed: 2 });
    expect(app.services.audioEngine.getCalls('setEffect').at(-1)[0].speed).toBe(2);
  });

  it('rejects a template', async () => {
    await expect(actions.updateEffect('radio', 'Mine', NEUTRAL_EFFECT)).rejects.toThrow('radio');
  });
});

describe('deleteEffect', () => {
  it('rejects a template', async () => {
    await expect(actions.deleteEffect('radio')).rejects.toThrow('radio');
  });
});
