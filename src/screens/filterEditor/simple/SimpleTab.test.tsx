import { screen, waitFor } from '@testing-library/react-native';

import { NEUTRAL_EFFECT } from '@/domain/effect';
import { addEffect, addSegment, getCustomEffects } from '@test/support/filterEditorData';
import { dragSlider, pressControl } from '@test/support/renderApp';
import {
  getAudibleSettings,
  renderFilterEditor,
  submitText,
} from '@test/support/renderFilterEditor';
import { addTracks, getCurrentTitle, startPlaying, startStores } from '@test/support/testStores';

describe('SimpleTab', () => {
  let app;
  const getAudibleEffect = () => getAudibleSettings(app).effect;

  beforeEach(async () => {
    app = await startPlaying(['A']);
  });

  async function renderWithEffect(effectId) {
    await app.stores.playerActions.selectEffect(effectId);
    await renderFilterEditor(app, 'Simple');
  }

  async function renderWithChange(effectId = null) {
    await renderWithEffect(effectId);
    await dragSlider('Reverb mix', 77);
  }

  it("starts from the track's effect", async () => {
    await renderWithEffect('slowed-reverb');
    expect(screen.getByRole('adjustable', { name: 'Speed' })).toHaveAccessibilityValue({
      text: '0.80×',
    });
    expect(screen.getByRole('switch', { name: 'Pitch follows speed' })).toBeChecked();
  });

  it.each([
    ['Speed', 1, { speed: 2 }],
    ['Pitch', 2.9, { pitchSemitones: 3 }],
    ['Reverb mix', 45, { reverbMix: 45 }],
    ['Room size', 70, { reverbRoom: 70 }],
    ['8D rotation', 0.25, { rotationHz: 0.25 }],
    ['Low-pass cutoff', Math.log2(800), { lowpassHz: 800 }],
  ])('sends %s to the engine during the drag', async (label, value, expectedChanges) => {
    await renderWithEffect(null);
    await dragSlider(label, value, false);
    const [effect] = app.services.audioEngine.getCalls('setEffect').at(-1);
    expect(effect).toEqual({ ...NEUTRAL_EFFECT, ...expectedChanges });
  });

  it('toggles the radio filter', async () => {
    await renderWithEffect(null);
    await pressControl('Radio', 'switch');
    expect(getAudibleEffect().radio).toBe(true);
  });

  it('derives the pitch while it follows the speed', async () => {
    await renderWithEffect(null);
    await pressControl('Pitch follows speed', 'switch');
    await dragSlider('Speed', -1);
    expect(getAudibleEffect()).toMatchObject({ speed: 0.5, pitchSemitones: -12 });
  });

  it('stops following the speed when the pitch is dragged', async () => {
    await renderWithEffect('slowed-reverb');
    await dragSlider('Pitch', 2);
    expect(screen.getByRole('switch', { name: 'Pitch follows speed' })).not.toBeChecked();
  });

  it('is heard inside effect segments, and keeps the skips', async () => {
    await addSegment(app, app.tracks[0]);
    await addSegment(app, app.tracks[0], { effectId: 'radio', startMs: 0, endMs: 5000 });
    await renderWithChange();
    expect(getAudibleSettings(app).segments).toMatchObject([{ isSkip: true }]);
  });

  it('keeps the draft across tabs', async () => {
    await renderWithChange();
    await pressControl('Templates', 'tab');
    await pressControl('Simple', 'tab');
    expect(getAudibleEffect().reverbMix).toBe(77);
  });

  it("asks before leaving, then restores the track's effect", async () => {
    await renderWithChange('underwater');
    await pressControl('Back');
    await pressControl('Discard');
    await waitFor(() => expect(getAudibleEffect().reverbMix).toBe(55));
  });

  it('saves a changed template as a new effect of the track', async () => {
    await renderWithChange('underwater');
    await pressControl('Save effect');
    await submitText('Name', 'Deep end');
    const [effect] = getCustomEffects(app);
    expect(effect).toMatchObject({ name: 'Deep end', reverbMix: 77, lowpassHz: 450 });
    expect(app.stores.library.getState().tracks[0].activeEffectId).toBe(effect.id);
  });

  it.each([
    [' ', 'Give your effect a name.'],
    ['nightcore', '“Nightcore” is already taken. Try another name.'],
  ])('refuses the name "%s"', async (name, expectedError) => {
    await renderWithChange();
    await pressControl('Save effect');
    await submitText('Name', name);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
  });

  it('keeps the typed name when the save fails', async () => {
    await renderWithChange();
    await pressControl('Save effect');
    app.services.sqlite.shouldFailWrites = true;
    await submitText('Name', 'Hall');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Hall');
  });

  it('overwrites the custom effect that it started from', async () => {
    await renderWithChange((await addEffect(app)).id);
    await pressControl('Save effect');
    await submitText('Name', 'Bright');
    expect(getCustomEffects(app)).toMatchObject([{ name: 'Bright', reverbMix: 77 }]);
  });

  it('offers a track to listen to when none is loaded', async () => {
    app = await startStores();
    await addTracks(app, ['A', 'B']);
    await renderFilterEditor(app, 'Simple');
    await pressControl(/^Pick a track/);
    await pressControl(/^B,/);
    expect(getCurrentTitle(app)).toBe('B');
  });
});
