import { rmSync } from 'node:fs';

import { dropRequests } from '../dropRequests';
import { expect, test } from '../scene';

test('empty library', async ({ app, page, capture }) => {
  await expect(page.getByText('No music yet')).toBeVisible();
  await capture('empty');

  await app.host.setModes({ isPermissionGranted: false });
  await page.getByRole('button', { name: 'Add music' }).click();
  await capture('permission-denied');
});

test('library with tracks', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  await page.getByRole('button', { name: /^Evening Tide/ }).click();
  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();
  await app.setSlider('Position', 0.38);
  await page.getByRole('button', { name: 'Close Now Playing' }).click();
  await capture('tracks');

  await page.getByRole('button', { name: /^More for Summer Stripes/ }).click();
  await capture('track-menu');

  await page.getByRole('button', { name: 'Remove from library' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('remove-dialog');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: /^Sort by/ }).click();
  await capture('sort-menu');
  await page.getByRole('radio', { name: 'Artist' }).click();

  await expect(page.getByRole('button', { name: 'Sort by: Artist' })).toBeVisible();
  await page.getByRole('searchbox').fill('saxophone');
  await capture('no-matches');
});

test('adding to a filled library', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  await dropRequests(page, 'readTags');
  await page.getByRole('button', { name: 'Add to library' }).click();
  await capture('add-menu');

  await app.host.setModes({ isPermissionGranted: false });
  await page.getByRole('button', { name: 'Add music' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('permission-dialog');
  await page.getByRole('button', { name: 'Not now' }).click();

  await app.host.setModes({ isPermissionGranted: true });
  await app.importFiles([await app.createAudioFile('Field Recording.flac')]);
  await expect(page.getByText('Adding music…')).toBeVisible();
  await capture('importing');
});

test('first import', async ({ app, page, capture }) => {
  await dropRequests(page, 'readTags');
  await app.importFiles([await app.createAudioFile('Field Recording.flac')]);
  await expect(page.getByText('Adding music…')).toBeVisible();
  await capture('first-import');
});

test('failed and missing files', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  const filePath = await app.createAudioFile('Field Recording.flac');
  await app.importFiles([
    filePath,
    await app.createFile('Download (unfinished).mp3', ''),
    await app.createFile('Set list for the summer festival, second evening.mp3', 'Text'),
  ]);
  await expect(page.getByRole('button', { name: 'Done' })).toBeVisible();
  await capture('import-report');

  rmSync(app.getStoredPath(filePath));
  await app.restart();
  await expect(page.getByText('File not found')).toBeVisible();
  await capture('missing-file');

  await page.getByText('Field Recording').click();
  await capture('missing-file-menu');
});
