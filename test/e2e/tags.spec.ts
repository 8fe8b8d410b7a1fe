import { chmodSync, readFileSync } from 'node:fs';

import { measureDiscontinuity, measureLongestSilenceMs } from '@test/fixtures/audioMeasures';
import { probeAudioFile } from '@test/fixtures/stereoAudio';

import { expect, test } from './support/test';

const MAX_TONE_DISCONTINUITY = 0.02;

/** Resolves to the path of the user's file. */
async function importTone(app, name = 'Tone.mp3', durationMs = 5000) {
  const fixturePath = await app.createAudioFile(name, {
    durationMs,
    tags: { artist: 'Old Artist' },
  });
  await app.importFiles([fixturePath]);
  await app.page.getByRole('button', { name: 'More for Tone' }).waitFor();
  return app.getStoredPath(fixturePath);
}

async function editArtist(page) {
  await page.getByRole('button', { name: 'More for Tone' }).click();
  await page.getByRole('button', { name: 'Edit tags' }).click();
  await page.getByRole('textbox', { name: 'Artist' }).fill('Harbor Lights');
}

async function pickGalleryCover(app) {
  const imagePath = await app.createImageFile('photo.png');
  await app.chooseFiles(app.page.getByRole('button', { name: 'From gallery' }), [imagePath]);
  await app.page.getByLabel('New cover').waitFor();
}

async function saveTags(page) {
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('Tags saved')).toBeVisible();
}

const getEditedRow = (page) => page.getByRole('button', { name: 'Tone, Harbor Lights' });

test('a new artist and a gallery cover show in the Library after a restart', async ({
  app,
  page,
}) => {
  const filePath = await importTone(app);
  await editArtist(page);
  await pickGalleryCover(app);
  await saveTags(page);

  await app.restart();

  await expect(getEditedRow(page).locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  expect(probeAudioFile(filePath)).toMatchObject({
    hasCover: true,
    tags: { artist: 'Harbor Lights' },
  });
});

test('a cover found online is written to the file', async ({ app, page }) => {
  const filePath = await importTone(app);
  await editArtist(page);
  await page.getByRole('button', { name: 'Find online' }).click();
  await page.getByRole('button', { name: /^Cover 2 of/ }).click();
  await saveTags(page);

  expect(probeAudioFile(filePath).hasCover).toBe(true);
});

test('a read-only file stays unchanged, and its edited copy plays', async ({ app, page }) => {
  const filePath = await importTone(app);
  const originalContent = readFileSync(filePath);
  chmodSync(filePath, 0o444);
  await editArtist(page);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await page.getByRole('button', { name: 'Save a copy' }).click();
  await expect(page.getByText('Saved as an edited copy')).toBeVisible();

  await app.restart();
  await getEditedRow(page).click();

  await app.audio.waitForSound();
  expect(readFileSync(filePath).equals(originalContent)).toBe(true);
});

for (const hasAtomicRename of [true, false]) {
  test(`saving the playing track causes no gap (atomic rename: ${hasAtomicRename})`, async ({
    app,
    page,
  }) => {
    await app.host.setModes({ hasAtomicRename });
    await importTone(app, 'Tone.flac', 120_000);
    await page.getByRole('button', { name: 'Tone, Old Artist' }).click();
    await app.audio.waitForSound();
    await page.getByRole('button', { name: 'Close Now Playing' }).click();
    await editArtist(page);
    // The cover moves the audio within the file, so a stale offset would be heard.
    await pickGalleryCover(app);
    const startMark = await app.audio.getMark();

    await saveTags(page);

    // Continues past the audio that the engine had decoded ahead.
    const durationMs = app.audio.getElapsedMs(startMark, await app.audio.getMark()) + 4000;
    const audio = await app.audio.readFrom(startMark, durationMs);
    expect(measureLongestSilenceMs(audio)).toBeLessThan(1);
    expect(measureDiscontinuity(audio)).toBeLessThan(MAX_TONE_DISCONTINUITY);
    expect(JSON.stringify((await app.host.getState()).mediaSession)).toContain('Harbor Lights');
  });
}
