import { formatLyrics } from '@/domain/lyricsFormatter';
import { measureDominantFrequency } from '@test/fixtures/audioMeasures';

import { expect, test } from './support/test';

const HIGHLIGHTED_LINE = '[data-testid=lyrics-row][aria-selected=true]';
const SPED_UP_SPEED = 1.18;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getHighlightedLine = (page) => page.locator(HIGHLIGHTED_LINE);

function createNumberedLyrics(lineCount, intervalMs) {
  return formatLyrics(
    Array.from({ length: lineCount }, (_, index) => ({
      timeMs: index * intervalMs,
      text: `Line ${index}`,
    })),
  );
}

async function playTone(app, tags = {}) {
  const options = { frequenciesHz: [440], durationMs: 120_000, tags };
  await app.importFiles([await app.createAudioFile('Tone.flac', options)]);
  await app.page.getByRole('button', { name: /^Tone, / }).click();
  await getButton(app.page, 'Show lyrics').waitFor();
}

async function reopenLyricsAfterRestart(app) {
  await app.restart();
  await app.page.getByRole('button', { name: /^Tone, / }).click();
  await getButton(app.page, 'Show lyrics').click();
}

/** Resolves to the elapsed time that is shown in the frame in which `text` is highlighted. */
async function getTimeOfHighlight(page, text) {
  const handle = await page.waitForFunction(
    ([selector, expectedText]) =>
      document.querySelector(selector)?.textContent === expectedText &&
      document.querySelector('[data-testid=elapsed-time]').textContent,
    [HIGHLIGHTED_LINE, text],
  );
  return handle.jsonValue();
}

async function dragVertically(locator, distance) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const { mouse } = locator.page();
  await mouse.down();
  await mouse.move(x + width / 2, y + height / 2 + distance, { steps: 8 });
  await mouse.up();
}

test('a synced search result is highlighted in time after a restart', async ({ app, page }) => {
  await playTone(app);
  await getButton(page, 'Show lyrics').click();
  await getButton(page, 'Search online').click();
  await page.getByRole('button', { name: /^Synced/ }).click();
  await expect(getButton(page, 'Streetlights hum a quiet tune')).toBeVisible();

  await reopenLyricsAfterRestart(app);
  await getButton(page, 'Streetlights hum a quiet tune').click();

  expect(await getTimeOfHighlight(page, 'Harbour glass reflects the moon')).toMatch(/^0:0[4-8]$/);
});

test('written plain text shows without syncing after a restart', async ({ app, page }) => {
  await playTone(app);
  await getButton(page, 'Show lyrics').click();
  await getButton(page, 'Write lyrics').click();
  await page.getByRole('textbox', { name: 'Lyrics' }).fill('[Chorus]\nMy own words');
  await getButton(page, 'Save').click();
  await expect(page.getByText('Lyrics saved')).toBeVisible();

  await reopenLyricsAfterRestart(app);

  await expect(page.getByText('[Chorus]')).toBeVisible();
  await expect(page.getByText('My own words')).toBeVisible();
  await expect(getButton(page, 'My own words')).toHaveCount(0);
});

test('lines follow source time at another speed', async ({ app, page }) => {
  await playTone(app, { lyrics: createNumberedLyrics(120, 1000) });
  await page.getByRole('radio', { name: 'Sped Up' }).click();
  await getButton(page, 'Show lyrics').click();
  await getButton(page, 'Pause').click();
  await app.audio.waitForSilence();
  await app.setSlider('Position', 0);
  const pauseMark = await app.audio.getMark();

  await getButton(page, 'Play').click();
  const soundMark = await app.audio.waitForSound(pauseMark);
  const audio = await app.audio.readFrom(soundMark, 8000);
  await getButton(page, 'Pause').click();
  const silenceMark = await app.audio.waitForSilence();

  const sourceSeconds = (SPED_UP_SPEED * app.audio.getElapsedMs(soundMark, silenceMark)) / 1000;
  const lineIndex = Number((await getHighlightedLine(page).innerText()).replace('Line ', ''));
  expect(measureDominantFrequency(audio)).toBeCloseTo(440 * SPED_UP_SPEED, -1);
  expect(Math.abs(lineIndex + 0.5 - sourceSeconds)).toBeLessThan(0.8);
});

test('the highlighted line stays in view after a seek through 4,000 lines', async ({
  app,
  page,
}) => {
  // Rows of different heights, so that the list can only estimate a distant offset.
  const lyrics = createNumberedLyrics(4000, 30).replace(
    /[357]$/gm,
    '$& that is long enough to wrap',
  );
  await playTone(app, { lyrics });
  await getButton(page, 'Pause').click();
  await getButton(page, 'Show lyrics').click();
  await expect(getHighlightedLine(page)).toBeInViewport();

  await app.setSlider('Position', 0.9);

  await expect(getHighlightedLine(page)).toHaveText(/^Line 3[56]\d\d/);
  await expect(getHighlightedLine(page)).toBeInViewport({ ratio: 1 });
});

test('swiping up shows the lyrics, and swiping down returns to the cover', async ({
  app,
  page,
}) => {
  await playTone(app, { lyrics: 'My own words' });

  await dragVertically(page.getByRole('heading', { name: 'Tone' }), -200);
  await expect(page.getByText('My own words')).toBeInViewport();
  await dragVertically(page.getByText('My own words'), 200);

  await expect(getButton(page, 'Show lyrics')).toBeInViewport();
});

test('dragging down on scrolled lyrics closes nothing', async ({ app, page }) => {
  await playTone(app, { lyrics: createNumberedLyrics(12, 10_000) });
  await getButton(page, 'Pause').click();
  await app.setSlider('Position', 0.55);
  await getButton(page, 'Show lyrics').click();
  await expect(getButton(page, 'Line 6')).toBeInViewport();

  await dragVertically(getButton(page, 'Line 6'), 200);

  await expect(getButton(page, 'Hide lyrics')).toBeInViewport();
  await expect(getButton(page, 'Show lyrics')).toHaveCount(0);
});
