import { existsSync, renameSync } from 'node:fs';

import { measureDominantFrequency } from '@test/fixtures/audioMeasures';

import { expect, test } from './support/test';

test('a fresh install lists two picked files', async ({ app, page }) => {
  await expect(page.getByText('No music yet')).toBeVisible();

  await app.importFiles([
    await app.createAudioFile('a.mp3', { tags: { title: 'First', artist: 'AC/DC' } }),
    await app.createAudioFile('Second.flac'),
  ]);

  await expect(page.getByRole('button', { name: 'First, AC/DC' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Second, Unknown artist' })).toBeVisible();
});

test('a file that is not audio is reported while the others import', async ({ app, page }) => {
  await app.importFiles([
    await app.createFile('notes.mp3', 'This file holds text.'),
    await app.createAudioFile('Good.ogg'),
  ]);

  await expect(page.getByText('This isn’t an audio file that Undertone can play.')).toBeVisible();
  await expect(page.getByText('Added 1 track')).toBeVisible();
});

test('removing a track keeps its file', async ({ app, page }) => {
  const filePath = await app.createAudioFile('Tone.wav');
  await app.importFiles([filePath]);

  await page.getByRole('button', { name: 'More for Tone' }).click();
  await page.getByRole('button', { name: 'Remove from library' }).click();
  await page.getByRole('button', { name: 'Remove', exact: true }).click();

  await expect(page.getByText('No music yet')).toBeVisible();
  expect(existsSync(app.getStoredPath(filePath))).toBe(true);
});

test('locating a moved file restores its track with its effect', async ({ app, page }) => {
  const filePath = await app.createAudioFile('Tone.flac', {
    durationMs: 60_000,
    tags: { title: 'Tone' },
  });
  await app.importFiles([filePath]);
  await page.getByRole('button', { name: 'Tone, Unknown artist' }).click();
  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();
  await expect(page.getByRole('radio', { name: 'Slowed + Reverb' })).toBeChecked();
  const movedPath = filePath.replace('Tone.flac', 'Moved.flac');
  renameSync(app.getStoredPath(filePath), movedPath);
  await app.restart();

  await page.getByRole('button', { name: 'Tone, File not found' }).click();
  await app.chooseFiles(page.getByRole('button', { name: 'Locate file' }), [movedPath]);
  await page.getByRole('button', { name: 'Tone, Unknown artist' }).click();

  const audio = await app.audio.readFrom(await app.audio.waitForSound(), 1000);
  expect(measureDominantFrequency(audio)).toBeCloseTo(440 * 0.8, -1);
});

test('adding a folder again picks up only the new file', async ({ app, page }) => {
  const directory = `${app.fixtureDirectory}/Music`;
  await app.createAudioFile('Music/Album/One.mp3');
  await app.createImageFile('Music/Album/cover.png');
  await app.chooseFiles(page.getByRole('button', { name: 'Add folder' }), [directory]);
  await expect(page.getByTestId('cover-image')).toBeVisible();

  await app.createAudioFile('Music/Two.mp3', { frequenciesHz: [660] });
  await page.getByRole('button', { name: 'Add to library' }).click();
  await app.chooseFiles(page.getByRole('button', { name: 'Add folder' }), [directory]);

  await expect(page.getByText('2 tracks', { exact: true })).toBeVisible();
});

test('the search field keeps its focus when a scrolled list returns to its top', async ({
  app,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 480 });
  await app.importSampleMusic();
  await page.getByRole('button', { name: /^Summer Stripes/ }).scrollIntoViewIfNeeded();

  await page.getByRole('searchbox').pressSequentially('eve', { delay: 200 });

  await expect(page.getByRole('searchbox')).toHaveValue('eve');
});
