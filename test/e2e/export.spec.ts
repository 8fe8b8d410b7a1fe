import {
  measureDiscontinuity,
  measureDominantFrequency,
  measureLongestSilenceMs,
  measureRms,
} from '@test/fixtures/audioMeasures';
import {
  decodeAudioFile,
  getDurationMs,
  probeAudioFile,
  sliceAudio,
} from '@test/fixtures/stereoAudio';

import { ExportPage } from './support/ExportPage';
import { createLongFile, FilterEditorPage } from './support/FilterEditorPage';
import { expect, test } from './support/test';

const MAX_LENGTH_ERROR_MS = 30;
const MAX_TONE_DISCONTINUITY = 0.02;

/** Imports 10 s of 440 Hz as "Tone". */
async function importTone(app, options = {}) {
  await app.importFiles([await app.createAudioFile('Tone.flac', options)]);
  return new ExportPage(app);
}

/** Resolves while an export that takes far longer than any test is rendering. */
async function startLongExport(app) {
  const exporter = new ExportPage(app);
  await exporter.open('Long');
  await exporter.start('Slowed + Reverb');
  await exporter.waitForProgress();
  return exporter;
}

test('M4A at 192 kbps with a custom effect is shared, and holds the effect', async ({ app }) => {
  const tags = { title: 'Evening Tide', artist: 'Harbor Lights' };
  // Without noise, the encoder has no use for the bit rate.
  const getSample = (time) =>
    0.4 * Math.sin(2 * Math.PI * 440 * time) + 0.05 * Math.sin(time * time * 1e7);
  const coverPath = await app.createImageFile('cover.png');
  const exporter = await importTone(app, { tags, coverPath, getSample });
  const editor = new FilterEditorPage(app.page);
  await editor.open();
  await app.setSlider('Pitch', 15 / 24);
  await editor.saveEffect('Bright');
  await exporter.pressButton('Back');

  await exporter.open('Evening Tide');
  await exporter.start('Bright', 'M4A', '192 kbps');
  const file = await exporter.shareResult();

  expect(file).toMatchObject({ name: 'Evening Tide (Bright).m4a', mimeType: 'audio/mp4' });
  const properties = probeAudioFile(file.path);
  expect(properties).toMatchObject({ codec: 'aac', hasCover: true, tags });
  expect(Math.abs(properties.bitrateKbps - 192)).toBeLessThan(10);
  expect(Math.abs(properties.durationMs - 10_000)).toBeLessThan(MAX_LENGTH_ERROR_MS);
  expect(measureDominantFrequency(decodeAudioFile(file.path))).toBeCloseTo(440 * 2 ** (3 / 12), 0);
});

test('the file has the length that the screen announces for its segments', async ({
  app,
  page,
}) => {
  const exporter = await importTone(app);
  const editor = new FilterEditorPage(page);
  await editor.openTrack('Tone');
  await editor.addSegment('Skip', '0:00', '0:04');
  await editor.addSegment('Slowed + Reverb', '0:06', '0:10');

  await exporter.pressButton('Export');
  await expect(page.getByText('Length0:07')).toBeVisible();
  await exporter.start('WAV');
  const audio = decodeAudioFile((await exporter.shareResult()).path);

  expect(Math.abs(getDurationMs(audio) - 7000)).toBeLessThan(MAX_LENGTH_ERROR_MS);
  expect(measureDominantFrequency(sliceAudio(audio, 0, 1800))).toBeCloseTo(440, 0);
  expect(measureDominantFrequency(sliceAudio(audio, 3500))).toBeCloseTo(440 * 0.8, 0);
});

test('the ambient mix and the ear balance reach the file', async ({ app, page }) => {
  const exporter = await importTone(app, { getSample: () => 0 });
  await exporter.pressButton('Tone, Unknown artist');
  await app.setSlider('Left ear', 0);
  await exporter.pressButton('Close Now Playing');
  await exporter.pressButton('Ambient Mixer');
  const rainTile = page.getByRole('checkbox', { name: /^Rain(,|$)/ });
  await rainTile.click();
  await expect(rainTile).toBeChecked();
  await exporter.pressButton('Back');

  await exporter.open('Tone');
  await exporter.start('FLAC');
  const levels = measureRms(decodeAudioFile((await exporter.shareResult()).path));

  expect(levels.right).toBeGreaterThan(0.005);
  expect(levels.left).toBeLessThan(0.0001);
});

test('a finished file can be added to the library after a restart', async ({ app, page }) => {
  const exporter = await importTone(app);
  await exporter.open('Tone');
  await exporter.start('Slowed + Reverb', 'MP3');
  await exporter.waitForResult();

  await app.restart();
  await exporter.pressButton('Settings');
  await exporter.pressButton(/^Exports/);
  await exporter.pressButton(/^Tone \(Slowed \+ Reverb\)/);
  await exporter.pressButton('Add to library');
  await expect(page.getByText('Added to your library')).toBeVisible();
  await app.restart();

  await expect(page.getByText('0:12')).toBeVisible();
});

test('Cancel deletes the partial file', async ({ app }) => {
  await app.importFiles([await createLongFile(app, 'Long.mp3', 2)]);
  const exporter = await startLongExport(app);
  expect(exporter.listStoredFiles()).toHaveLength(1);

  await exporter.pressButton('Cancel');

  await expect.poll(() => exporter.listStoredFiles()).toEqual([]);
});

test('an interrupted job fails at the next launch, without its file', async ({ app, page }) => {
  await app.importFiles([await createLongFile(app, 'Long.mp3', 2)]);
  const exporter = await startLongExport(app);

  await app.restart();
  await exporter.pressButton('Settings');
  await exporter.pressButton(/^Exports/);

  await expect(page.getByRole('button', { name: /Undertone was closed/ })).toBeVisible();
  await expect.poll(() => exporter.listStoredFiles()).toEqual([]);
});

test('playback carries on undisturbed during an export', async ({ app, page }) => {
  await app.importFiles([
    await createLongFile(app, 'Long.mp3', 2),
    await app.createAudioFile('Tone.flac', { durationMs: 120_000 }),
  ]);
  await page.getByRole('button', { name: 'Tone, Unknown artist' }).click();
  await page.getByRole('button', { name: 'Close Now Playing' }).click();
  await app.audio.readFrom(await app.audio.waitForSound(), 100);
  const startMark = await app.audio.getMark();

  const exporter = await startLongExport(app);
  await app.audio.record(1000);
  await exporter.pressButton('Cancel');
  await app.audio.record(300);

  const audio = app.audio.readBetween(startMark, await app.audio.getMark());
  expect(measureLongestSilenceMs(audio)).toBeLessThan(1);
  expect(measureDiscontinuity(audio)).toBeLessThan(MAX_TONE_DISCONTINUITY);
});
