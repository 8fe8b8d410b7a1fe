import { once } from 'node:events';
import { WebSocket } from 'ws';

import { measureDominantFrequency } from '@test/fixtures/audioMeasures';

import { ROUTES } from '../../dev/rpc/protocol';
import { expect, test } from './support/test';

test('plays a chosen file through the real engine after a restart', async ({ app, page }) => {
  await app.importFiles([await app.createAudioFile('Tone.flac', { frequenciesHz: [440] })]);
  await expect(page.getByText('Tone', { exact: true })).toBeVisible();
  await app.restart();

  const startMark = await app.audio.getMark();
  await page.getByText('Tone', { exact: true }).click();

  const audio = await app.audio.readFrom(await app.audio.waitForSound(startMark), 1000);
  expect(measureDominantFrequency(audio)).toBeCloseTo(440, 0);
});

test('the panel shows the media notification of a sample track', async ({ app, page }) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await page.goto(app.origin);
  const phone = page.frameLocator('iframe');
  await expect(phone.getByText('No music yet')).toBeVisible();

  await page.getByRole('button', { name: 'Add sample music' }).click();
  // The first use synthesizes the tracks.
  await phone.getByText('Evening Tide').click({ timeout: 100_000 });

  await expect(page.getByRole('complementary').getByText('Evening Tide')).toBeVisible();
});

test('the host refuses an upload from another origin', async ({ app, request }) => {
  const response = await request.post(`${app.origin}${ROUTES.uploads}?name=a.mp3`, {
    headers: { origin: 'http://other.test' },
    data: 'content',
  });

  expect(response.status()).toBe(403);
});

test('the host refuses a socket from another origin', async ({ app }) => {
  const url = app.origin.replace('http', 'ws') + ROUTES.app;

  const socket = new WebSocket(url, { origin: 'http://other.test' });

  await expect(once(socket, 'open')).rejects.toThrow('socket hang up');
});
