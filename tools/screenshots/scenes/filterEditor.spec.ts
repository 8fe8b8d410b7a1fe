import { rmSync } from 'node:fs';

import { createLongFile, FilterEditorPage } from '@test/e2e/support/FilterEditorPage';

import { expect, test } from '../scene';

test('simple mode and templates', async ({ app, page, capture }) => {
  const editor = new FilterEditorPage(page);
  await editor.open();
  await capture('simple-no-track');
  await editor.getButton(/^Pick a track/).click();
  await capture('picker-empty');

  await app.importSampleMusic();
  await page.getByRole('dialog').getByText('Evening Tide').click();
  await editor.openTab('Templates');
  await editor.getButton('Preview Slowed + Reverb').click();
  await capture('templates-preview');

  await editor.getButton('Use on track').click();
  await editor.openTab('Simple');
  await app.setSlider('Low-pass cutoff', 0.79);
  await page.getByText('Based on').scrollIntoViewIfNeeded();
  await expect(page.getByRole('status')).toBeHidden();
  await capture('simple');

  await editor.getButton('Save effect').click();
  await editor.submitName('nightcore');
  await capture('name-taken');
  await editor.submitName('Late drive home along the coast road');
  await app.setSlider('8D rotation', 0.2);
  await editor.getButton('Save effect').click();
  await capture('save-changes');
  await editor.getButton('Cancel').click();

  await editor.getButton('Back').click();
  await capture('discard-dialog');
  await editor.getButton('Keep editing').click();

  await editor.openTab('Templates');
  await capture('templates');
  await editor.getButton(/^More for Late drive/).click();
  await capture('effect-menu');
  await editor.getButton('Delete').click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('delete-dialog');
});

test('advance mode', async ({ app, page, capture }) => {
  const editor = new FilterEditorPage(page);
  await app.importSampleMusic();
  await editor.open('Advance');
  await capture('advance-no-track');
  await editor.getButton('Choose a track').click();
  await capture('picker');
  await page.getByRole('dialog').getByText('Evening Tide').click();
  await expect(page.getByText('tap to seek')).toBeVisible();
  await capture('advance-empty');

  await editor.dragWaveform(0.05, 0.24);
  await capture('draft-new');
  await editor.chooseAction('Underwater');
  await editor.saveSegment();
  await editor.addSegment('Skip', '1:08', '1:35');
  await editor.addSegment('8D', '1:56', '2:38.5');
  await editor.tapWaveform(0.3);
  await expect(page.getByRole('status')).toBeHidden();
  await capture('advance');

  await editor.getButton(/^Edit 8D/).click();
  await editor.getButton('Zoom in').click();
  await capture('draft-zoomed');
  await editor.getButton(/^Start time/).click();
  await capture('time-dialog');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Cancel' }).click();
  await editor.typeTime('Start', '1:25');
  await capture('draft-overlap');
  await editor.getButton('Cancel').click();

  await editor.getButton(/^Delete Skip/).click();
  await capture('deleted');
  await editor.getButton('Undo').click();
  await editor.getButton(/^Now playing/).click();
  await app.setSlider('Position', 0.15);
  await capture('now-playing');
});

test('long and missing tracks', async ({ app, page, capture }) => {
  const editor = new FilterEditorPage(page);
  const filePath = await createLongFile(app, 'Night Session.mp3', 1);
  await app.importFiles([filePath]);
  await editor.openTrack('Night Session');
  await editor.draftSegment('Skip', '42:17.3', '42:17.5');
  await capture('hour-long');

  await editor.saveSegment();
  await editor.openTab('Simple');
  rmSync(app.getStoredPath(filePath));
  rmSync(`${app.dataDirectory}/cache/waveforms`, { recursive: true });
  await editor.openTab('Advance');
  await expect(editor.getButton('Try again')).toBeVisible();
  await capture('waveform-failed');
});

test('a waveform that is still loading', async ({ app, page, capture }) => {
  const editor = new FilterEditorPage(page);
  await app.importFiles([await createLongFile(app, 'Audiobook.mp3', 23)]);
  await editor.openTrack('Audiobook');
  await expect(page.getByText('Drawing the waveform…')).toBeVisible();
  await capture('waveform-loading');
});
