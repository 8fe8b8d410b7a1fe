import { expect, test } from '../scene';

test('settings', async ({ page, capture }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await capture('fresh');

  await page.getByRole('button', { name: 'Open-source licences' }).click();
  await capture('licenses');

  await page.getByRole('button', { name: /^FFmpeg/ }).click();
  await capture('license-text');
});

test('settings with a download', async ({ page, capture }) => {
  await page.getByRole('button', { name: 'Ambient Mixer' }).click();
  await page.getByRole('checkbox', { name: 'Thunder' }).click();
  await expect(page.getByRole('checkbox', { name: 'Thunder' })).toBeChecked({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('radio', { name: '10 MB' }).click();
  await capture('cache-in-use');

  await page.getByRole('button', { name: 'Clear cache' }).click();
  await capture('clear-dialog');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByText('Open-source licences').hover();
  await page.mouse.wheel(0, 2000);
  await capture('about');
});
