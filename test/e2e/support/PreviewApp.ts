import { readFileSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Locator, Page } from '@playwright/test';

import { createAudioFile, createImageFile, type AudioFileOptions } from '@test/fixtures/audioFiles';

import { getUploadPath } from '../../../dev/host/uploads';
import type { CoverName } from '../../../dev/samples/covers';
import { HostProcess } from './HostProcess';

/** That of the slider library, whose thumb stays inside the track. */
const SLIDER_THUMB_SIZE = 20;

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
  async importFiles(filePaths: string[]): Promise<void> {
    const menuButton = this.page.getByRole('button', { name: 'Add to library' });
    const addButton = this.page.getByRole('button', { name: 'Add music' });
    await menuButton.or(addButton).first().waitFor();
    if (await menuButton.isVisible()) {
      await menuButton.click();
    }
    await this.chooseFiles(this.page.getByText('Add music', { exact: true }), filePaths);
  }

  /** Adds the sample tracks to the library, from any screen. */
  importSampleMusic(): Promise<void> {
    return this.page.evaluate(() => window.importSampleMusic());
  }

  /** Drags the slider with the accessibility `label` to `fraction` (0 to 1) of its range. */
  async setSlider(label: string, fraction: number): Promise<void> {
    const slider = this.page.getByRole('slider', { name: label, exact: true });
    await slider.hover();
    const { x, y, width, height } = await slider.evaluate((element) =>
      element.getBoundingClientRect(),
    );
    const targetX = x + SLIDER_THUMB_SIZE / 2 + (width - SLIDER_THUMB_SIZE) * fraction;
    await this.page.mouse.down();
    await this.page.mouse.move(targetX, y + height / 2, { steps: 3 });
    await this.page.mouse.up();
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

  private async openPage(): Promise<void> {
    await this.page.goto(`${this.origin}/app.html`);
    await this.page.locator('#root > *').first().waitFor({ state: 'attached' });
  }
}
