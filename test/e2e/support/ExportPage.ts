import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';

import type { PreviewApp } from './PreviewApp';

/** The steps that the export's tests and screenshot scenes share. */
export class ExportPage {
  constructor(private readonly app: PreviewApp) {}

  pressButton(name: string | RegExp): Promise<void> {
    // A toast's action comes after the screen's button of the same name.
    return this.app.page.getByRole('button', { name, exact: true }).first().click();
  }

  /** From the Library. */
  async open(title: string): Promise<void> {
    await this.pressButton(`More for ${title}`);
    await this.pressButton('Export');
    await expect(this.app.page.getByRole('heading', { name: 'Export', exact: true })).toBeVisible();
  }

  /** Selects the effect, format or quality of each name, and starts the export. */
  async start(...optionNames: string[]): Promise<void> {
    for (const name of optionNames) {
      await this.app.page.getByRole('radio', { name, exact: true }).click();
    }
    await this.pressButton('Export');
  }

  async waitForProgress(minPercent = 1): Promise<void> {
    const progressBar = this.app.page.getByRole('progressbar').first();
    const readPercent = async () => Number(await progressBar.getAttribute('aria-valuenow'));
    await expect.poll(readPercent, { timeout: 60_000 }).toBeGreaterThanOrEqual(minPercent);
  }

  async waitForResult(): Promise<void> {
    await expect(this.app.page.getByText('Your file is ready')).toBeVisible({ timeout: 60_000 });
  }

  /** Waits for the export, shares it, and returns the file that the share sheet received. */
  async shareResult() {
    await this.waitForResult();
    await this.pressButton('Share');
    const getSharedFiles = async () => (await this.app.host.getRequests()).sharedFiles;
    await expect.poll(getSharedFiles).toHaveLength(1);
    return (await getSharedFiles())[0];
  }

  listStoredFiles(): string[] {
    return readdirSync(path.join(this.app.dataDirectory, 'documents', 'exports'));
  }
}
