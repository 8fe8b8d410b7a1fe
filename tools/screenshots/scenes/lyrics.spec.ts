import type { Page } from '@playwright/test';

import type { PreviewApp } from '@test/e2e/support/PreviewApp';

import { expect, test } from '../scene';

const TRANSLATED_LYRICS = `[00:01.00]La marée monte sous les lampadaires du vieux port endormi
[00:01.00]The tide comes in under the lamps of the sleeping old harbour
[00:20.00]Je compte les fenêtres
[00:20.00]I count the windows
[00:40.00]
[00:50.00]Et le soir prend son temps
[00:50.00]And the evening takes its time`;

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openLyricsCard(app: PreviewApp, title: RegExp): Promise<void> {
  await app.importSampleMusic();
  await clickButton(app.page, title);
  await clickButton(app.page, 'Show lyrics');
  await clickButton(app.page, 'Pause');
}

test('synced lyrics', async ({ app, page, capture }) => {
  await openLyricsCard(app, /^Evening Tide/);
  await app.setSlider('Position', 0.14);
  await capture('card-synced');

  await clickButton(page, 'Adjust lyrics timing');
  await clickButton(page, 'Show lyrics earlier');
  await capture('card-offset');

  await clickButton(page, 'Done');
  await clickButton(page, 'Edit lyrics');
  await capture('card-menu');

  await clickButton(page, 'Edit text');
  await page.getByRole('textbox').fill(TRANSLATED_LYRICS);
  await capture('editor-synced');

  await clickButton(page, 'Save');
  await expect(page.getByText('Lyrics saved')).toBeVisible();
  await expect(page.getByText('Lyrics saved')).toBeHidden();
  await capture('card-translation');

  await clickButton(page, 'Edit lyrics');
  await clickButton(page, 'Search online');
  await clickButton(page, /^Synced/);
  await capture('search-replace');
});

test('swiping the card up', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  await clickButton(page, /^Evening Tide/);
  await page.getByRole('heading', { name: 'Evening Tide' }).hover();
  await page.mouse.down();
  await page.mouse.move(195, 280, { steps: 8 });
  await capture('card-swiping');
});

test('plain lyrics and syncing them', async ({ app, page, capture }) => {
  await openLyricsCard(app, /^Paper Lanterns/);
  await capture('card-plain');

  await clickButton(page, 'Edit lyrics');
  await clickButton(page, 'Sync by tapping');
  await capture('sync-start');

  await clickButton(page, 'Play from the start');
  for (let tapCount = 1; tapCount <= 8; tapCount++) {
    await clickButton(page, 'Tap as the line starts');
    if (tapCount === 3) {
      await capture('sync-tapping');
    }
  }
  await capture('sync-complete');
});

test('no lyrics and the editor', async ({ app, page, capture }) => {
  await openLyricsCard(app, /^Summer Stripes/);
  await capture('card-empty');

  await clickButton(page, 'Write lyrics');
  await capture('editor-empty');

  await page.getByRole('textbox').fill('Deck chairs folded in a row');
  const latin1File = await app.createFile('latin1.txt', Buffer.from('Café', 'latin1'));
  await app.chooseFiles(page.getByRole('button', { name: 'Import file' }), [latin1File]);
  await capture('editor-import-error');

  await clickButton(page, 'Back');
  await capture('editor-discard');

  await app.restart();
  await clickButton(page, /^Summer Stripes/);
  await clickButton(page, 'Show lyrics');
  await clickButton(page, 'Write lyrics');
  await capture('editor-restored');
});

test('search', async ({ app, page, capture }) => {
  await openLyricsCard(app, /^Blue Orbit/);
  await app.host.setModes({ networkMode: 'delay', networkDelayMs: 60_000 });
  await clickButton(page, 'Search online');
  await capture('search-loading');

  await app.host.setModes({ networkMode: 'offline' });
  await clickButton(page, 'Search');
  await capture('search-offline');

  await app.host.setModes({ networkMode: 'success' });
  await clickButton(page, 'Retry');
  await capture('search-results');

  await page.getByRole('textbox', { name: 'Title' }).fill('Blue Orbit (Instrumental)');
  await clickButton(page, 'Search');
  await capture('search-no-results');
});
