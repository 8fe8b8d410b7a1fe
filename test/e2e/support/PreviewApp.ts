import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, type Locator, type Page } from '@playwright/test';

import { createAudioFile, createImageFile, type AudioFileOptions } from '@test/fixtures/audioFiles';

import { getUploadPath } from '../../../dev/host/uploads';
import type { CoverName } from '../../../dev/samples/covers';
import { HostProcess } from './HostProcess';

/** The app in a page, with its own host, data directory and fixture directory. */
export class PreviewApp {
  private constructor(
    readonly page: Page,
    readonly dataDirectory: string,
    readonly fixtureDirectory: string,
    private hostProcess: HostProcess,
  ) {}

  static async launch(page: Page, directory: string): Promise<PreviewApp> {
    const dataDirectory = path.join(directory, 'data');
    const hostProcess = await HostProcess.start(dataDirectory);
    const app = new PreviewApp(page, dataDirectory, path.join(directory, 'fixtures'), hostProcess);
    await app.openPage();
    return app;
  }

  /** Sets the stand-ins' modes, sends media commands, and reads the session and the requests. */
  get host() {
    return this.hostProcess.controls;
  }

  get audio() {
    return this.hostProcess.audio;
  }

  get origin() {
    return this.hostProcess.origin;
  }

  createAudioFile(relativePath: string, options?: AudioFileOptions): Promise<string> {
    return createAudioFile(path.join(this.fixtureDirectory, relativePath), options);
  }

  createImageFile(relativePath: string, cover?: CoverName): Promise<string> {
    return createImageFile(path.join(this.fixtureDirectory, relativePath), cover);
  }

  async createFile(relativePath: string, content: string | Uint8Array): Promise<string> {
    const filePath = path.join(this.fixtureDirectory, relativePath);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, content);
    return filePath;
  }

  /** Clicks `trigger`, then answers the file chooser with files or with one directory. */
  async chooseFiles(trigger: Locator, filePaths: string[]): Promise<void> {
    const [chooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
    await chooser.setFiles(filePaths);
  }

  /** Picks the files with the Library's "Add music". The import continues afterwards. */
  importFiles(filePaths: string[]): Promise<void> {
    return this.chooseFiles(this.getAddMusicButton(), filePaths);
  }

  /** Imports the sample tracks from the Library. */
  async importSampleMusic(): Promise<void> {
    await this.host.queueSampleMusic();
    await this.getAddMusicButton().click();
    await expect(this.page.getByText('Evening Tide')).toBeVisible();
  }

  /** Returns the copy of a chosen fixture that stands for the user's file on the phone. */
  getStoredPath(fixturePath: string): string {
    return getUploadPath(this.dataDirectory, path.basename(fixturePath), readFileSync(fixturePath));
  }

  /** Kills the host and starts a new one on the same data. Marks and requests start afresh. */
  async restart(): Promise<void> {
    const { modes } = await this.host.getState();
    await this.stop();
    this.hostProcess = await HostProcess.start(this.dataDirectory);
    await this.host.setModes(modes);
    await this.openPage();
  }

  async stop(): Promise<void> {
    await this.page.goto('about:blank').finally(() => this.hostProcess.kill());
  }

  private getAddMusicButton(): Locator {
    return this.page.getByRole('button', { name: 'Add music' }).last();
  }

  private async openPage(): Promise<void> {
    await this.page.goto(`${this.origin}/app.html`);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }
}
