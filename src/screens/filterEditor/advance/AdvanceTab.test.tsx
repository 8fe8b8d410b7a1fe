import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { deleteEffectEverywhere } from '@/stores/effectUsage';
import { addEffect, addSegment, getSegments } from '@test/support/filterEditorData';
import { pressControl, runAndFlush } from '@test/support/renderApp';
import {
  getAudibleSettings,
  renderFilterEditor,
  submitText,
} from '@test/support/renderFilterEditor';
import { getCurrentTitle, startPlaying } from '@test/support/testStores';

const TIME_FIELD_LABEL = 'Minutes and seconds';

async function typeTime(edgeLabel, text) {
  await pressControl(new RegExp(`^${edgeLabel} time`));
  await submitText(TIME_FIELD_LABEL, text);
  await waitFor(() => expect(screen.queryAllByLabelText(TIME_FIELD_LABEL).length).toBe(0));
}

describe('AdvanceTab', () => {
  let app, engine, track, skip;

  beforeEach(async () => {
    app = await startPlaying(['A', 'B']);
    engine = app.services.audioEngine;
    [track] = app.tracks;
    skip = await addSegment(app, track);
  });

  afterEach(() => jest.restoreAllMocks());

  const renderTab = () => renderFilterEditor(app, 'Advance');

  /** Opens a draft from 1:00 to 1:15. */
  async function renderNewDraft() {
    await renderTab();
    await runAndFlush(() => engine.emitPosition(60_000));
    await pressControl('Add segment');
  }

  async function renderSkipDraft() {
    await renderTab();
    await pressControl(/^Edit Skip/);
  }

  /** Opens a draft with the control `name` on Android, then presses the back button. */
  async function pressBackInDraft(name) {
    await renderTab();
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await pressControl(name);
    const [, handleBackPress] = addListener.mock.lastCall;
    await runAndFlush(handleBackPress);
  }

  it('closes only the draft on the back button', async () => {
    await pressBackInDraft(/^Edit Skip/);
    expect(screen.getByRole('button', { name: 'Add segment' })).toBeOnTheScreen();
  });

  it('asks before the back button discards a changed draft', async () => {
    await pressBackInDraft('Add segment');
    expect(await screen.findByText('Discard this segment?')).toBeOnTheScreen();
  });

  it('shows the resulting play length', async () => {
    await renderTab();
    expect(screen.getByText('3:00 · plays as 2:40')).toBeOnTheScreen();
  });

  it('loads a searched "Apply to" track, paused', async () => {
    await renderTab();
    await pressControl('Apply to: A');
    fireEvent.changeText(screen.getByLabelText('Search your music'), 'b');
    await pressControl(/^B,/);
    expect([getCurrentTitle(app), engine.state.isPlaying]).toEqual(['B', false]);
  });

  it('cannot save a segment until it has an effect or Skip', async () => {
    await renderNewDraft();
    expect(screen.getByRole('button', { name: 'Save segment' })).toBeDisabled();
  });

  it('saves a segment that starts at the playhead', async () => {
    await renderNewDraft();
    await pressControl('Underwater', 'radio');
    await pressControl('Save segment');
    expect(getSegments(app, track)[1]).toMatchObject({ startMs: 60_000, effectId: 'underwater' });
  });

  it('makes a valid draft audible until it is cancelled', async () => {
    await renderNewDraft();
    await pressControl('Radio', 'radio');
    expect(getAudibleSettings(app).segments[1].effect.radio).toBe(true);
    await pressControl('Cancel');
    expect(getAudibleSettings(app).segments).toHaveLength(1);
  });

  it.each([
    ['Start', '0:20', 'Overlaps “Skip” at 0:10.0 – 0:30.0.'],
    ['End', '3:01', 'Outside the track. Keep both times between 0:00 and 3:00.'],
    ['End', '1:00.1', 'Too short at 0.1 s. A segment needs at least 0.2 s.'],
  ])('blocks saving with %s at %s', async (edgeLabel, text, expectedError) => {
    await renderNewDraft();
    await pressControl('Skip', 'radio');
    await typeTime(edgeLabel, text);
    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save segment' })).toBeDisabled();
  });

  it('explains text that is not a time', async () => {
    await renderSkipDraft();
    await pressControl(/^End time/);
    await submitText(TIME_FIELD_LABEL, 'soon');
    expect(screen.getByText(/Enter a time like/)).toBeOnTheScreen();
  });

  it('steps an edge of a saved segment', async () => {
    await renderSkipDraft();
    await pressControl('0.01 s', 'radio');
    await pressControl('End later');
    await pressControl('Save segment');
    expect(getSegments(app, track)).toEqual([{ ...skip, endMs: 30_010 }]);
  });

  it('moves a handle with the accessibility action', async () => {
    await renderSkipDraft();
    const handle = screen.getByRole('adjustable', { name: 'Start handle' });
    const event = { nativeEvent: { actionName: 'decrement' } };
    await runAndFlush(() => fireEvent(handle, 'accessibilityAction', event));
    expect(screen.getByRole('button', { name: 'Start time, 0:09.00' })).toBeOnTheScreen();
  });

  it('plays from three seconds before the draft', async () => {
    await renderSkipDraft();
    await pressControl('Play from just before');
    expect(engine.getCalls('seek')).toEqual([[7000]]);
  });

  it('keeps the draft when the save fails', async () => {
    await renderSkipDraft();
    app.services.sqlite.shouldFailWrites = true;
    await pressControl('Save segment');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save segment' })).toBeEnabled();
  });

  it('keeps the draft across tabs', async () => {
    await renderNewDraft();
    await pressControl('Simple', 'tab');
    await pressControl('Advance', 'tab');
    expect(screen.getByRole('button', { name: 'Start time, 1:00.00' })).toBeOnTheScreen();
  });

  it('asks before leaving with a draft', async () => {
    await renderNewDraft();
    await pressControl('Back');
    expect(screen.getByText(/segment you’re editing isn’t saved/)).toBeOnTheScreen();
  });

  it('keeps the draft off the next track of the queue', async () => {
    await renderSkipDraft();
    await runAndFlush(() => engine.emitEnded());
    expect(getAudibleSettings(app).segments).toEqual([]);
    expect(screen.getByRole('button', { name: 'Apply to: A' })).toBeOnTheScreen();
  });

  it('falls back to "None" when the effect of the draft is deleted', async () => {
    const effect = await addEffect(app);
    await renderNewDraft();
    await pressControl(effect.name, 'radio');
    await runAndFlush(() => deleteEffectEverywhere(app.stores, effect.id));
    expect(screen.getByRole('radio', { name: 'None' })).toBeChecked();
  });

  it('restores a deleted segment with Undo', async () => {
    await renderTab();
    await pressControl(/^Delete Skip/);
    expect(getSegments(app, track)).toEqual([]);
    await pressControl('Undo');
    expect(getSegments(app, track)).toEqual([skip]);
  });

  it('opens Export for the "Apply to" track', async () => {
    await renderTab();
    await pressControl('Export');
    expect(screen.getByRole('heading', { name: 'Export' })).toBeOnTheScreen();
  });

  it('cancels the waveform on leaving', async () => {
    engine.holdNextCall('getWaveform');
    await renderTab();
    await pressControl('Back');
    expect(engine.getCalls('cancelWaveform')).toHaveLength(1);
  });

  it('retries a waveform that failed', async () => {
    engine.failNextCall('getWaveform', 'DECODE_FAILED');
    await renderTab();
    await pressControl('Try again');
    expect(screen.getByText(/Drag to mark/)).toBeOnTheScreen();
    expect(engine.getCalls('getWaveform')).toHaveLength(2);
  });
});
