import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: 'scenes',
  outputDir: '../../test-results/screenshots',
  globalSetup: './globalSetup.ts',
  tsconfig: '../../tsconfig.json',
  timeout: 600_000,
  // `isMobile` enables the font scale emulation.
  use: { ...baseConfig.use, isMobile: true, deviceScaleFactor: 2 },
});
