import { ExportPage } from '@test/e2e/support/ExportPage';
import { FilterEditorPage } from '@test/e2e/support/FilterEditorPage';

import { expect, test } from '../scene';

test('the main screens, for the README', async ({ app, page, capture }) => {
  const editor = new FilterEditorPage(page);
  const pressButton = (name: string | RegExp) => editor.getButton(name).click();

  async function captureWithoutToast(name: string) {
    await expect(page.getByRole('status')).toBeHidden();
    await capture(name);
  }

  await app.importSampleMusic();
  await pressButton(/^Evening Tide/);
  await editor.chooseAction('Slowed + Reverb');
  await pressButton('Ambient');
  for (const name of ['Ocean', 'Campfire', 'Rain']) {
    await page.getByRole('checkbox', { name, exact: true }).click();
  }
  await app.setSlider('Ocean volume', 0.5);
  await app.setSlider('Campfire volume', 0.3);
  await captureWithoutToast('ambient-mixer');

  await pressButton('Back');
  await app.setSlider('Position', 0.25);
  await editor.open();
  await app.setSlider('8D rotation', 0.25);
  await captureWithoutToast('simple');

  await pressButton('Reset 8D rotation');
  await editor.openTab('Advance');
  await editor.addSegment('Underwater', '0:08', '0:36');
  await editor.addSegment('Skip', '1:04', '1:40');
  await editor.addSegment('8D', '1:56', '2:38.5');
  await editor.tapWaveform(0.25);
  await page.getByRole('heading', { name: 'Apply to' }).scrollIntoViewIfNeeded();
  await captureWithoutToast('advance');

  await pressButton('Back');
  await app.setSlider('Right ear', 0.8);
  await app.setSlider('Position', 0.25);
  await captureWithoutToast('now-playing');

  await pressButton('Show lyrics');
  await app.setSlider('Position', 0.22);
  await captureWithoutToast('lyrics');

  await pressButton('Close Now Playing');
  await captureWithoutToast('library');

  await pressButton('More for Evening Tide');
  await pressButton('Edit tags');
  await page.getByRole('textbox', { name: 'Comments' }).fill('Recorded at the old pier.');
  await captureWithoutToast('edit-tags');

  await pressButton('Back');
  await pressButton('Discard');
  await new ExportPage(app).open('Evening Tide');
  await captureWithoutToast('export');
});
