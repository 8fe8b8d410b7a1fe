import { chmodSync, rmSync } from 'node:fs';
import type { Page } from '@playwright/test';

import { dropRequests } from '../dropRequests';
import { expect, test } from '../scene';

const LONG_TITLE =
  'Concerto for Two Violins and a Rather Distant Foghorn in D minor, Second Movement';

async function openEditor(page: Page, title: string) {
  await page.getByRole('button', { name: `More for ${title}` }).click();
  await page.getByRole('button', { name: 'Edit tags' }).click();
  await page.getByRole('textbox', { name: 'Comments' }).waitFor();
}

const clickButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

test('editor and cover search', async ({ app, page, capture }) => {
  await app.importSampleMusic();
  await openEditor(page, 'Evening Tide');
  await page.getByRole('textbox', { name: 'Comments' }).fill('Recorded at the old pier.');
  await capture('editor');

  await app.host.setModes({ networkMode: 'offline' });
  await clickButton(page, 'Find online');
  await expect(page.getByText('No connection')).toBeVisible();
  await capture('search-offline');

  await app.host.setModes({ networkMode: 'delay', networkDelayMs: 600_000 });
  await clickButton(page, 'Retry');
  await capture('search-loading');

  await app.host.setModes({ networkMode: 'notConfigured' });
  await clickButton(page, 'Search');
  await capture('search-not-configured');

  await app.host.setModes({ networkMode: 'delay', networkDelayMs: 3000 });
  await clickButton(page, 'Search');
  await page.getByLabel(/^Cover 1 of/).waitFor();
  await app.host.setModes({ networkMode: 'httpError' });
  await page.getByRole('button', { name: /^Cover 1 of.*Retry/ }).waitFor();
  await capture('search-pictures-failed');

  await app.host.setModes({ networkMode: 'success' });
  const albumField = page.getByLabel('Find a cover').getByRole('textbox', { name: 'Album' });
  await albumField.fill('Unreleased');
  await clickButton(page, 'Search');
  await capture('search-no-results');

  await albumField.fill('Low Sun');
  await clickButton(page, 'Search');
  await expect(page.getByRole('button', { name: /^Cover (\d+) of \1$/ })).toBeVisible();
  await capture('search-results');

  await page.getByRole('button', { name: /^Cover 3 of/ }).click();
  await capture('new-cover');

  await clickButton(page, 'Back');
  await capture('discard-dialog');
});

test('long text and failures', async ({ app, page, capture }) => {
  const filePath = await app.createAudioFile(`${LONG_TITLE}.flac`);
  await app.importFiles([filePath]);
  await openEditor(page, LONG_TITLE);
  await clickButton(page, 'Find online');
  await capture('search-empty-query');
  await page.keyboard.press('Escape');

  await page.getByRole('textbox', { name: 'Comments' }).fill(`${LONG_TITLE}. `.repeat(4));
  await capture('long-text');

  chmodSync(app.getStoredPath(filePath), 0o444);
  await clickButton(page, 'Save');
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await capture('copy-offer');
  await clickButton(page, 'Cancel');
  await expect(page.getByRole('alertdialog')).toBeHidden();

  rmSync(app.getStoredPath(filePath));
  await clickButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await capture('save-failed');
});

test('save during an export', async ({ app, page, capture }) => {
  await app.importFiles([await app.createAudioFile('Tide.flac')]);
  await page.getByRole('button', { name: 'More for Tide' }).waitFor();
  await dropRequests(page, '"outputPath"');
  await clickButton(page, 'More for Tide');
  await clickButton(page, 'Export');
  await page.getByRole('heading', { name: 'Format' }).waitFor();
  await clickButton(page, 'Export');
  await clickButton(page, 'Back');

  await openEditor(page, 'Tide');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Harbor Lights');
  await clickButton(page, 'Save');
  await capture('waiting-for-export');
});

test('interrupted save', async ({ app, page, capture }) => {
  await app.importFiles([await app.createAudioFile('Tide.flac')]);
  await page.getByRole('button', { name: 'More for Tide' }).waitFor();
  const isReplacementRequested = await dropRequests(page, 'replaceFile');
  await openEditor(page, 'Tide');
  await page.getByRole('textbox', { name: 'Artist' }).fill('Harbor Lights');
  await clickButton(page, 'Save');
  await expect.poll(isReplacementRequested).toBe(true);
  await capture('saving');

  await app.restart();
  await page.getByRole('button', { name: 'Save a copy' }).waitFor();
  await capture('recovery-toast');
});
