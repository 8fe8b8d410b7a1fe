import type { Page } from '@playwright/test';

import { expect, test } from '../scene';

const getTile = (page: Page, name: string) =>
  page.getByRole('checkbox', { name: new RegExp(`^${name}(,|$)`) });
const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function addSounds(page: Page, category: string, names: string[]) {
  await page.getByRole('radio', { name: category }).click();
  for (const name of names) {
    await getTile(page, name).click();
    await expect(getTile(page, name)).toBeChecked({ timeout: 60_000 });
  }
}

/** The toast moves to another host when a sheet closes, so the sheet must be gone first. */
async function waitUntilToastHidden(page: Page) {
  await expect(page.getByRole('button', { name: 'Dismiss' })).toBeHidden();
  await expect(page.getByRole('status')).toBeHidden();
}

test('mixer states', async ({ app, page, capture }) => {
  await pressButton(page, 'Ambient Mixer');
  await capture('empty');

  await addSounds(page, 'Nature', ['Campfire', 'Rain']);
  await app.setSlider('Campfire volume', 0.3);
  await app.host.setModes({ networkMode: 'httpError' });
  await getTile(page, 'Cave Drips').click();
  await expect(page.getByText('No connection')).toBeVisible();
  await app.host.setModes({ networkMode: 'delay', networkDelayMs: 30_000 });
  await getTile(page, 'Thunder').click();
  await expect(getTile(page, 'Thunder')).toContainText('20%', { timeout: 30_000 });
  await capture('downloads');

  await app.host.setModes({ networkMode: 'offline' });
  await pressButton(page, 'Pause mix');
  await page.getByRole('radio', { name: 'Human' }).click();
  await getTile(page, 'Typing').click();
  await capture('offline');
});

test('full mix', async ({ page, capture }) => {
  await pressButton(page, 'Ambient Mixer');
  await addSounds(page, 'Nature', ['Rain', 'Campfire', 'Ocean', 'Wind', 'Stream']);
  await addSounds(page, 'Animal', ['Crickets']);
  await capture('animal');
  await addSounds(page, 'White noise', ['White Noise', 'Pink Noise', 'Brown Noise', 'Grey Noise']);
  await capture('white-noise');
  await addSounds(page, 'Objects', ['Clock', 'Singing Bowl']);
  await getTile(page, 'Fan').click();
  await capture('layer-limit');

  await pressButton(page, 'Back');
  await waitUntilToastHidden(page);
  await capture('mini-player');
});

test('saved mixes', async ({ page, capture }) => {
  await pressButton(page, 'Ambient Mixer');
  await pressButton(page, 'Studying');
  await addSounds(page, 'Nature', ['Wind']);
  await pressButton(page, 'Mixes');
  await pressButton(page, 'Save this mix');
  await page.getByLabel('Mix name').fill('Sleep');
  await pressButton(page, 'Save');
  await capture('save-error');

  await page.getByLabel('Mix name').fill('A stormy night in the cabin by the lake');
  await pressButton(page, 'Save');
  await capture('mixes');
});

test('sleep timer', async ({ page, capture }) => {
  await pressButton(page, 'Ambient Mixer');
  await pressButton(page, 'Calm');
  await pressButton(page, 'Sleep timer');
  await capture('timer-off');

  await pressButton(page, /^Custom time/);
  await pressButton(page, 'Start timer');
  await capture('timer-custom-error');

  await page.getByLabel('Minutes').fill('95');
  await pressButton(page, 'Start timer');
  await waitUntilToastHidden(page);
  await capture('timer-running');
});

test('mix under a track', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  await pressButton(page, /^Evening Tide/);
  await page.getByRole('radio', { name: 'Slowed + Reverb' }).click();
  await pressButton(page, 'Ambient');
  await addSounds(page, 'Nature', ['Rain', 'Campfire']);
  await pressButton(page, 'Back');
  await pressButton(page, 'Sleep timer');
  await page.getByRole('radio', { name: '30 minutes' }).click();
  await waitUntilToastHidden(page);
  await capture('now-playing');

  await pressButton(page, /^Sleep timer/);
  await capture('timer-countdown');

  await page.getByRole('radio', { name: /^End of track/ }).click();
  await pressButton(page, 'Close Now Playing');
  await waitUntilToastHidden(page);
  await capture('mini-player-with-track');
});
