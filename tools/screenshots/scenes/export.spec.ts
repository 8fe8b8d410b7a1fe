import { rmSync } from 'node:fs';

import { ExportPage } from '@test/e2e/support/ExportPage';
import { createLongFile, FilterEditorPage } from '@test/e2e/support/FilterEditorPage';

import { expect, test } from '../scene';

const LONG_TITLE =
  'A Very Long Walk Along the Northern Coast at the End of October (Extended Version)';

test('options and result', async ({ app, page, capture }) => {
  const exporter = new ExportPage(app);
  await app.importSampleMusic();
  await exporter.open('Blue Orbit');
  await page.getByRole('radio', { name: 'FLAC' }).click();
  await capture('lossless');
  await exporter.pressButton('All exports');
  await capture('list-empty');

  await exporter.pressButton('Go to Library');
  await exporter.pressButton('Ambient Mixer');
  await page.getByRole('checkbox', { name: /^Rain(,|$)/ }).click();
  await page.getByRole('checkbox', { name: /^Campfire(,|$)/ }).click();
  await exporter.pressButton('Back');
  await exporter.pressButton(/^Evening Tide/);
  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();
  await app.setSlider('Right ear', 0.7);
  await exporter.pressButton('Close Now Playing');
  await exporter.open('Evening Tide');
  await capture('options');

  await exporter.start();
  await exporter.waitForResult();
  await capture('done');

  await exporter.pressButton('All exports');
  await exporter.pressButton(/^Evening Tide/);
  await capture('list-menu');
  await exporter.pressButton('Delete');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('list-delete');
});

test('a wholly skipped track', async ({ app, page, capture }) => {
  const editor = new FilterEditorPage(page);
  await app.importFiles([await app.createAudioFile('Field Recording.flac')]);
  await editor.openTrack('Field Recording');
  await editor.addSegment('Skip', '0:00', '0:10');
  await editor.getButton('Export').click();
  await expect(page.getByText(/nothing to export/)).toBeVisible();
  await capture('wholly-skipped');
});

test('failures, progress and the list', async ({ app, capture }) => {
  const exporter = new ExportPage(app);
  const missingPath = await app.createAudioFile('Field Recording.flac');
  await app.importFiles([
    missingPath,
    await app.createAudioFile('long-title.mp3', { tags: { title: LONG_TITLE } }),
    await createLongFile(app, 'Night Set.mp3', 2),
  ]);
  await exporter.open(LONG_TITLE);
  await exporter.start('Slowed + Reverb');
  await exporter.waitForResult();
  await capture('done-long-title');

  await exporter.pressButton('Export another version');
  await exporter.pressButton('Back');
  await exporter.open('Field Recording');
  rmSync(app.getStoredPath(missingPath));
  await exporter.start();
  await capture('failed');

  await exporter.pressButton('Back');
  await exporter.open('Night Set');
  await exporter.start('Nightcore');
  await exporter.pressButton('Cancel');
  await exporter.start('Slowed + Reverb');
  await exporter.waitForProgress(3);
  await capture('progress');

  await exporter.pressButton('Back');
  await exporter.open(LONG_TITLE);
  await exporter.start();
  await capture('queued');
  await exporter.pressButton('All exports');
  await capture('list');
});
