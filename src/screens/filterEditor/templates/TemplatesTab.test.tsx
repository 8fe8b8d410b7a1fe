import { screen, waitFor } from '@testing-library/react-native';

import { NEUTRAL_EFFECT } from '@/domain/effect';
import { addEffect, addSegment, getCustomEffects } from '@test/support/filterEditorData';
import { dragSlider, pressControl } from '@test/support/renderApp';
import {
  getAudibleSettings,
  renderFilterEditor,
  submitText,
} from '@test/support/renderFilterEditor';
import { startPlaying } from '@test/support/testStores';

describe('TemplatesTab', () => {
  let app;

  beforeEach(async () => {
    app = await startPlaying(['A']);
    const { id } = await addEffect(app);
    await addSegment(app, app.tracks[0], { effectId: id });
    await renderFilterEditor(app, 'Templates');
  });

  async function chooseMenuAction(effectName, actionLabel) {
    await pressControl(`More for ${effectName}`);
    await pressControl(actionLabel);
  }

  it('previews a template without saving it', async () => {
    await pressControl('Preview Nightcore');
    expect(getAudibleSettings(app).effect.speed).toBe(1.35);
    expect(app.stores.library.getState().tracks[0].activeEffectId).toBeNull();
  });

  it('ends the preview on another tab', async () => {
    await pressControl('Preview Nightcore');
    await pressControl('Simple', 'tab');
    expect(getAudibleSettings(app).effect).toEqual(NEUTRAL_EFFECT);
  });

  it('gives the track a previewed template', async () => {
    await pressControl('Preview Nightcore');
    await pressControl('Use on track');
    expect(app.stores.library.getState().tracks[0].activeEffectId).toBe('nightcore');
  });

  it('offers no way to change a template', async () => {
    await pressControl('More for Radio');
    expect(screen.getByRole('button', { name: 'Duplicate' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^(Edit|Rename|Delete)$/ })).toBeNull();
  });

  it('opens the duplicate of a template in Simple mode', async () => {
    await chooseMenuAction('Radio', 'Duplicate');
    expect(await screen.findByRole('switch', { name: 'Radio' })).toBeChecked();
    expect(getCustomEffects(app).at(-1)).toMatchObject({ name: 'Radio copy', radio: true });
  });

  it('asks before an edit replaces an unsaved draft', async () => {
    await pressControl('Simple', 'tab');
    await dragSlider('Reverb mix', 77);
    await pressControl('Templates', 'tab');
    await chooseMenuAction('Bright', 'Edit');
    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });

  it('renames a custom effect', async () => {
    await chooseMenuAction('Bright', 'Rename');
    await submitText('Name', 'Brighter');
    expect(getCustomEffects(app)).toMatchObject([{ name: 'Brighter', pitchSemitones: 3 }]);
  });

  it('shows the usage of an effect before deleting it', async () => {
    await chooseMenuAction('Bright', 'Delete');
    expect(await screen.findByText(/used by 1 segment/)).toBeOnTheScreen();
    expect(getCustomEffects(app)).toHaveLength(1);
  });

  it('deletes an effect after the confirmation', async () => {
    await chooseMenuAction('Bright', 'Delete');
    await screen.findByText('Delete “Bright”?');
    await pressControl('Delete');
    await waitFor(() => expect(getCustomEffects(app)).toEqual([]));
  });
});
