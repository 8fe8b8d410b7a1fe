import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { dropRequests } from '../dropRequests';
import { expect, test } from '../scene';

test('loading', async ({ page, capture }) => {
  await dropRequests(page, 'user_version');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await capture('loading');
});

test('a database that will not open', async ({ app, page, capture }) => {
  await expect(page.getByText('No music yet')).toBeVisible();
  writeFileSync(path.join(app.dataDirectory, 'undertone.sqlite'), 'Not a database');
  await app.restart();
  await expect(page.getByText('Your library couldn’t be opened')).toBeVisible();
  await capture('database-failed');
});

test('a screen that throws', async ({ page, pageErrors, capture }) => {
  await expect(page.getByText('No music yet')).toBeVisible();
  // The Filter Editor calls Math.log2 while it renders.
  await page.evaluate(() => Reflect.deleteProperty(Math, 'log2'));
  await page.getByRole('button', { name: 'Filter Editor' }).click();
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await capture('error-boundary');

  expect(pageErrors.splice(0).join()).toContain('log2');
});
