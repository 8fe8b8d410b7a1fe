import { test } from '../scene';

test('now playing', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  await page.getByRole('button', { name: /^Evening Tide/ }).click();
  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();
  await app.setSlider('Position', 0.38);
  await app.setSlider('Right ear', 0.7);
  await capture('playing');

  await page.getByRole('button', { name: 'Repeat off' }).click();
  await page.getByRole('button', { name: 'Queue' }).click();
  await capture('queue');
});

test('long title, no cover and both ears at zero', async ({ app, page, capture }) => {
  const tags = {
    title: 'A Very Long Walk Along the Northern Coast at the End of October (Extended Version)',
    artist: 'The Harbor Lights Community Orchestra and Choir',
  };
  await app.importFiles([await app.createAudioFile('long.mp3', { durationMs: 120_000, tags })]);
  await page.getByText(tags.title).click();
  await app.setSlider('Left ear', 0);
  await app.setSlider('Right ear', 0);
  await capture('long-title-muted');
});
