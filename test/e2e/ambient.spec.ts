import { measureLongestSilenceMs, measurePeak, measureRms } from '@test/fixtures/audioMeasures';

import { expect, test } from './support/test';

/** Longer than a layer's fade-in. */
const FADE_MS = 1500;

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const getTile = (page, name) => page.getByRole('checkbox', { name });

async function playRain(app) {
  const tapMark = await app.audio.getMark();
  await getTile(app.page, 'Rain').click();
  await app.audio.readFrom(await app.audio.waitForSound(tapMark), FADE_MS);
}

/** Plays the first of two tones, and leaves the mixer open with rain under it. */
async function playRainUnderTrack(app) {
  const options = { durationMs: 120_000 };
  await app.importFiles([
    await app.createAudioFile('First.flac', { ...options, frequenciesHz: [440] }),
    await app.createAudioFile('Second.flac', { ...options, frequenciesHz: [660] }),
  ]);
  await pressButton(app.page, /^First, Unknown artist/);
  await pressButton(app.page, 'Ambient');
  await playRain(app);
  await pressButton(app.page, 'Back');
}

async function expectContinuousSound(app) {
  expect(measureLongestSilenceMs(await app.audio.record(2000))).toBeLessThan(5);
}

async function expectSilence(app) {
  expect(measurePeak(await app.audio.record(1000))).toBe(0);
}

test('offline, a download says "No connection" and rain still plays', async ({ app, page }) => {
  await app.host.setModes({ networkMode: 'offline' });
  await pressButton(page, 'Ambient Mixer');

  await getTile(page, 'Thunder').click();
  await expect(page.getByText('No connection')).toBeVisible();

  await playRain(app);
  await expectContinuousSound(app);
});

test('layers go on under a paused track', async ({ app, page }) => {
  await playRainUnderTrack(app);

  await pressButton(page, 'Pause');

  await app.audio.findSpan(undefined, 100, (audio) => measureRms(audio).left < 0.1);
  await expectContinuousSound(app);
  expect((await app.host.getState()).mediaSession).toMatchObject({
    title: 'Rain',
    isPlaying: true,
  });
});

test('the master volume silences the layers', async ({ app, page }) => {
  await pressButton(page, 'Ambient Mixer');
  await playRain(app);

  await app.setSlider('Master volume', 0);

  await app.audio.readFrom(await app.audio.waitForSilence(), 200);
  await expectSilence(app);
});

test('after a restart the mix is remembered, and silent until played', async ({ app, page }) => {
  await pressButton(page, 'Ambient Mixer');
  await playRain(app);

  await app.restart();

  await pressButton(page, 'Ambient Mixer');
  await expect(getTile(page, 'Rain')).toBeChecked();
  await expectSilence(app);
  await pressButton(page, 'Play mix');
  await app.audio.readFrom(await app.audio.waitForSound(), FADE_MS);
  await expectContinuousSound(app);
});

test('a download joins the mix, and plays offline after a restart', async ({ app, page }) => {
  await pressButton(page, 'Ambient Mixer');
  await page.getByRole('radio', { name: 'White noise' }).click();
  await getTile(page, 'Pink Noise').click();
  await app.audio.readFrom(await app.audio.waitForSound(), FADE_MS);

  await app.host.setModes({ networkMode: 'offline' });
  await app.restart();

  await pressButton(page, 'Ambient Mixer');
  await pressButton(page, 'Play mix');
  await app.audio.readFrom(await app.audio.waitForSound(), FADE_MS);
  await expectContinuousSound(app);
});

test('the sleep timer silences music and layers at the end of the track', async ({ app, page }) => {
  await playRainUnderTrack(app);
  await pressButton(page, 'Sleep timer');
  await page.getByRole('radio', { name: 'End of track' }).click();

  await app.setSlider('Position', 0.97);

  await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Sleep timer', exact: true })).toBeVisible();
  await app.audio.readFrom(await app.audio.waitForSilence(), FADE_MS);
  await expectSilence(app);
});
