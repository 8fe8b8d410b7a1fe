import { mkdtemp, realpath, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, test as baseTest } from '@playwright/test';

import { PreviewApp } from './PreviewApp';

export { expect };

/** Starts the app on a fresh install before each test, and fails on any page or console error. */
export const test = baseTest.extend<{ app: PreviewApp; pageErrors: string[] }>({
  async pageErrors({ page }, use) {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') {
        errors.push(`${message.text()} (${message.location().url})`);
      }
    });
    await use(errors);
    expect(errors, 'page errors').toEqual([]);
  },

  app: [
    async ({ page, pageErrors: _pageErrors }, use) => {
      const directory = await realpath(await mkdtemp(path.join(tmpdir(), 'undertone-')));
      try {
        const app = await PreviewApp.launch(page, directory);
        await use(app);
        await app.stop();
      } finally {
        await rm(directory, { recursive: true, force: true });
      }
    },
    { auto: true },
  ],
});
