import { screen, waitFor } from '@testing-library/react-native';

import { MAX_LYRICS_BYTES } from '@/domain/limits';
import { pressControl } from '@test/support/renderApp';
import {
  chooseLyricsAction,
  openLyricsCard,
  renderLyricsCard,
  typeText,
} from '@test/support/renderLyricsCard';
import { restartStores } from '@test/support/testStores';

async function renderEditor(typedText) {
  const app = await renderLyricsCard('Old');
  await chooseLyricsAction('Edit text');
  await typeText('Lyrics', typedText);
  return app;
}

async function importFile({ services: { mediaFiles } }, content) {
  mediaFiles.pickedTextFile = mediaFiles.addFile('song.lrc', content);
  await pressControl('Import file');
}

const getInput = () => screen.getByLabelText('Lyrics');
const waitForCard = () => screen.findByRole('button', { name: 'Hide lyrics' });
const waitForDraft = (app, text) => waitFor(() => expect(app.getEntry().draftText).toBe(text));

describe('LyricsEditorScreen', () => {
  it('shows saved text on the card', async () => {
    await renderEditor('New');
    await pressControl('Save');
    await waitForCard();
    expect(screen.getByText('New')).toBeOnTheScreen();
  });

  it('keeps the text when the save fails', async () => {
    const { services } = await renderEditor('New');
    services.sqlite.shouldFailWrites = true;
    await pressControl('Save');
    expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('New');
  });

  it('names the limit for text over 1 MB', async () => {
    await renderEditor('a'.repeat(MAX_LYRICS_BYTES + 1));
    await pressControl('Save');
    expect(screen.getByText(/1 MB limit/)).toBeOnTheScreen();
  });

  it('asks before leaving with unsaved text', async () => {
    await renderEditor('New');
    await pressControl('Back');
    await pressControl('Keep editing');
    expect(getInput()).toHaveDisplayValue('New');
  });

  it('restores unsaved text after a restart', async () => {
    const app = await renderEditor('New');
    await waitForDraft(app, 'New');
    screen.unmount();
    await openLyricsCard(await restartStores(app));
    await chooseLyricsAction('Edit text');
    expect(await screen.findByLabelText('Lyrics')).toHaveDisplayValue('New');
  });

  it.each([
    ['saved', ['Save']],
    ['discarded', ['Back', 'Discard']],
  ])('deletes the draft of %s text', async (_, controlNames) => {
    const app = await renderEditor('New');
    await waitForDraft(app, 'New');
    for (const name of controlNames) {
      await pressControl(name);
    }
    await waitForCard();
    expect(app.getEntry().draftText).toBeNull();
  });

  it('asks before a file replaces the text', async () => {
    await importFile(await renderEditor('Typed'), '[00:01.00]From a file');
    expect(screen.getByDisplayValue('Typed', { hidden: true })).toBeOnTheScreen();
    await pressControl('Replace');
    expect(await screen.findByDisplayValue('[00:01.00]From a file')).toBeOnTheScreen();
  });

  it('names the encoding as the cause for a GBK file', async () => {
    await importFile(await renderEditor('Typed'), new Uint8Array([0xb8, 0xb1, 0xb8, 0xe8]));
    expect(screen.getByText(/text encoding/)).toBeOnTheScreen();
    expect(getInput()).toHaveDisplayValue('Typed');
  });

  it.each([
    ['the delete button', 'Old', 'Delete lyrics'],
    ['saving blank text', ' ', 'Save'],
  ])('deletes after a confirmation, by %s', async (_, text, controlName) => {
    await renderEditor(text);
    await pressControl(controlName);
    await pressControl('Delete');
    expect(await screen.findByText('No lyrics yet')).toBeOnTheScreen();
  });
});
