import {
  measureDiscontinuity,
  measureDominantFrequency,
  measureLongestSilenceMs,
  measurePeak,
  measureRms,
} from '@test/fixtures/audioMeasures';

import { expect, test } from './support/test';

const MAX_TONE_DISCONTINUITY = 0.02;

/** Imports one tone per entry, plays the first, and returns the mark of the first sound. */
async function playTones(app, tones = [{ frequenciesHz: [440], durationMs: 120_000 }]) {
  const names = tones.map((_, index) => `Tone ${index + 1}.flac`);
  await app.importFiles(
    await Promise.all(tones.map((tone, index) => app.createAudioFile(names[index], tone))),
  );
  const startMark = await app.audio.getMark();
  await app.page.getByRole('button', { name: 'Tone 1, Unknown artist' }).click();
  return app.audio.waitForSound(startMark);
}

const isNear = (expectedHz) => (audio) =>
  Math.abs(measureDominantFrequency(audio) - expectedHz) < 6;

test('"Slowed + Reverb" takes over within 300 ms, without silence', async ({ app, page }) => {
  const soundMark = await playTones(app);
  await app.audio.readFrom(soundMark, 300);
  const tapMark = await app.audio.getMark();

  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();

  // The time that the click takes to reach the engine depends on the machine's load, so the
  // 300 ms count from the last 50 ms that still hold the original tone.
  const changeMark = await app.audio.findSpan(tapMark, 50, (audio) => !isNear(440)(audio));
  const slowedMark = await app.audio.findSpan(changeMark, 50, isNear(440 * 0.8));
  expect(app.audio.getElapsedMs(changeMark, slowedMark) + 50).toBeLessThanOrEqual(300);
  const audio = await app.audio.readFrom(
    tapMark,
    app.audio.getElapsedMs(tapMark, slowedMark) + 500,
  );
  expect(measureLongestSilenceMs(audio)).toBeLessThan(1);
});

test('"Slowed + Reverb" spreads a centred tone between the ears', async ({ app, page }) => {
  await playTones(app);

  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();

  const slowedMark = await app.audio.findSpan(undefined, 50, isNear(440 * 0.8));
  const audio = await app.audio.readFrom(slowedMark, 300);
  const difference = audio.left.map((sample, index) => sample - audio.right[index]);
  expect(measurePeak({ ...audio, left: difference, right: difference })).toBeGreaterThan(0.02);
});

test('the elapsed time keeps moving after an effect switch', async ({ app, page }) => {
  await playTones(app);
  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();
  const elapsedTime = page.getByTestId('elapsed-time');

  await expect(elapsedTime).not.toHaveText(await elapsedTime.innerText());
});

test('chips tapped in quick succession cause no gap or click', async ({ app, page }) => {
  const soundMark = await playTones(app);
  await app.audio.readFrom(soundMark, 100);
  const startMark = await app.audio.getMark();

  for (const name of ['Slowed + Reverb', 'Nightcore', 'Deep Voice', 'Muffled', '8D', 'None']) {
    await page.getByRole('radio', { name }).dispatchEvent('click');
  }
  await app.audio.record(400);

  const audio = app.audio.readBetween(startMark, await app.audio.getMark());
  expect(measureLongestSilenceMs(audio)).toBeLessThan(1);
  expect(measureDiscontinuity(audio)).toBeLessThan(MAX_TONE_DISCONTINUITY);
});

test('left at 0 and right at 100 sounds in the right ear only', async ({ app }) => {
  await playTones(app);

  await app.setSlider('Left ear', 0);

  await expect.poll(async () => measureRms(await app.audio.record(200)).left).toBe(0);
  expect(measureRms(await app.audio.record(200)).right).toBeGreaterThan(0.3);
});

test('the next track follows without a gap', async ({ app }) => {
  const soundMark = await playTones(app, [
    { frequenciesHz: [440], durationMs: 4000 },
    { frequenciesHz: [660], durationMs: 4000 },
  ]);

  const secondMark = await app.audio.findSpan(soundMark, 100, isNear(660));

  expect(app.audio.getElapsedMs(soundMark, secondMark)).toBeLessThanOrEqual(4100);
  expect(measureLongestSilenceMs(await app.audio.readFrom(soundMark, 5000))).toBeLessThan(10);
});

test('a call silences playback until it ends', async ({ app }) => {
  await playTones(app);

  await app.host.sendMediaCommand({ type: 'interruptionBegan', isPermanent: false });
  await app.audio.waitForSilence();
  await app.host.sendMediaCommand({ type: 'interruptionEnded' });

  const audio = await app.audio.readFrom(await app.audio.waitForSound(), 500);
  expect(measureDominantFrequency(audio)).toBeCloseTo(440, 0);
});

test('a restart brings back the position, paused', async ({ app, page }) => {
  await playTones(app);
  await page.getByRole('button', { name: 'Pause' }).click();
  await app.audio.waitForSilence();
  await app.setSlider('Position', 0.755);
  await expect(page.getByTestId('elapsed-time')).toHaveText('1:30');
  await app.audio.record(500);

  await app.restart();

  await page.getByRole('button', { name: 'Now playing: Tone 1' }).click();
  await expect(page.getByTestId('elapsed-time')).toHaveText('1:30');
  expect(measurePeak(await app.audio.record(300))).toBe(0);
});

test('dragging a queue row reorders the queue', async ({ app, page }) => {
  await app.importSampleMusic();
  await page.getByRole('button', { name: /^Blue Orbit/ }).click();
  await page.getByRole('button', { name: 'Queue' }).click();
  const handle = page.getByRole('slider', { name: 'Reorder Evening Tide' });
  await expect(handle).toHaveAttribute('aria-valuetext', /^\d of 8$/);

  await handle.hover();
  const { x, y } = await handle.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x, y + 400, { steps: 40 });
  await page.mouse.up();

  await expect(handle).toHaveAttribute('aria-valuetext', '8 of 8');
});

test('dragging the card down closes Now Playing', async ({ app, page }) => {
  await playTones(app);

  await page.getByRole('heading', { name: 'Tone 1' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 800, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
});
