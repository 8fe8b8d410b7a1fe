import path from 'node:path';
import type { Page } from '@playwright/test';

import { test as appTest } from '@test/e2e/support/test';

import { DEFAULT_VARIANT, selectVariants, type Variant } from './variants';

export { expect } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
/** Longer than the app's transitions, which JavaScript drives and Playwright cannot skip. */
const SETTLE_DURATION_MS = 350;

async function applyVariant(page: Page, variant: Variant): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({ colorScheme: variant.colorScheme });
  await page.evaluate(
    (detail) => dispatchEvent(new CustomEvent('fontscalechange', { detail })),
    variant.fontScale,
  );
  await page.waitForTimeout(SETTLE_DURATION_MS);
}

export const test = appTest.extend<{ capture(name: string): Promise<void> }>({
  /** Saves the current state in each variant as screenshots/SCENE_FILE/NAME.VARIANT.png. */
  async capture({ page }, use, testInfo) {
    const directory = path.join(OUTPUT_DIRECTORY, path.basename(testInfo.file, '.spec.ts'));
    await use(async (name) => {
      for (const variant of selectVariants(process.env.VARIANTS)) {
        await applyVariant(page, variant);
        await page.screenshot({ path: path.join(directory, `${name}.${variant.name}.png`) });
      }
      await applyVariant(page, DEFAULT_VARIANT);
    });
  },
});
