import { execFileSync } from 'node:child_process';
import { expect, type Page } from '@playwright/test';

import { EDGE_PADDING } from '@/screens/filterEditor/advance/timeline/viewport';

import type { PreviewApp } from './PreviewApp';

/** Writes an MP3 of a 440 Hz tone that varies in level, by looping a short one without encoding. */
export async function createLongFile(
  app: PreviewApp,
  fileName: string,
  hourCount: number,
): Promise<string> {
  const loopPath = await app.createAudioFile('loop.mp3', {
    durationMs: 72_000,
    sampleRate: 8000,
    encoderArguments: ['-ac', '1', '-b:a', '8k'],
    getSample: (time) =>
      (0.3 + 0.15 * Math.sin(time / 5) + 0.1 * Math.sin(time * 9)) *
      Math.sin(2 * Math.PI * 440 * time),
  });
  const filePath = await app.createFile(fileName, '');
  const loopArguments = [
    '-stream_loop',
    '-1',
    '-i',
    loopPath,
    '-t',
    `${hourCount}:00:00`,
    '-c',
    'copy',
  ];
  execFileSync('ffmpeg', ['-v', 'error', '-y', ...loopArguments, filePath]);
  return filePath;
}

/** The steps that the Filter Editor's tests and screenshot scenes share. */
export class FilterEditorPage {
  constructor(private readonly page: Page) {}

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  async openTab(name: string): Promise<void> {
    await this.page.getByRole('tab', { name }).click();
  }

  /** From the Library or Now Playing. */
  async open(tabName = 'Simple'): Promise<void> {
    await this.getButton('Filter Editor').click();
    await this.openTab(tabName);
  }

  /** From the Library: opens Advance mode on the track, which is loaded paused. */
  async openTrack(title: string): Promise<void> {
    await this.open('Advance');
    await this.getButton('Choose a track').click();
    await this.page.getByRole('dialog').getByText(title, { exact: true }).click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async submitName(name: string): Promise<void> {
    await this.page.getByRole('textbox', { name: 'Name' }).fill(name);
    await this.getButton('Save').click();
  }

  async saveEffect(name: string): Promise<void> {
    await this.getButton('Save effect').click();
    await this.submitName(name);
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  /** Resolves once the waveform has stopped zooming and scrolling. */
  private async waitForViewport(): Promise<void> {
    const canvas = this.page.getByTestId('timeline').locator('svg');
    await canvas.evaluate(async (element) => {
      let previousMarkup;
      while (previousMarkup !== element.innerHTML) {
        previousMarkup = element.innerHTML;
        for (let frameCount = 0; frameCount < 4; frameCount++) {
          await new Promise(requestAnimationFrame);
        }
      }
    });
  }

  /** Returns the page coordinates at `fraction` (0 to 1) of the waveform's viewport. */
  async getPoint(fraction: number): Promise<{ x: number; y: number }> {
    const timeline = this.page.getByTestId('timeline');
    await timeline.hover();
    await this.waitForViewport();
    const { x, y, width, height } = await timeline.evaluate((element) =>
      element.getBoundingClientRect(),
    );
    return { x: x + EDGE_PADDING + (width - 2 * EDGE_PADDING) * fraction, y: y + height / 2 };
  }

  /** `whileHeld` runs before the pointer moves. */
  async dragWaveform(startFraction: number, endFraction: number, whileHeld?: () => Promise<void>) {
    const end = await this.getPoint(endFraction);
    const start = await this.getPoint(startFraction);
    await this.page.mouse.move(start.x, start.y);
    if (whileHeld) {
      await this.page.mouse.down();
      await whileHeld();
    } else {
      // Sent together, so that a slow machine cannot turn the drag into a hold.
      const firstX = start.x + Math.sign(end.x - start.x) * 8;
      await Promise.all([this.page.mouse.down(), this.page.mouse.move(firstX, start.y)]);
    }
    await this.page.mouse.move(end.x, end.y, { steps: 4 });
    await this.page.mouse.up();
  }

  async tapWaveform(fraction: number): Promise<void> {
    const { x, y } = await this.getPoint(fraction);
    await this.page.mouse.click(x, y);
  }

  async typeTime(edge: 'Start' | 'End', text: string): Promise<void> {
    await this.getButton(new RegExp(`^${edge} time`)).click();
    await this.page.getByRole('textbox').fill(text);
    await this.getButton('Set').click();
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async chooseAction(name: string): Promise<void> {
    await this.page.getByRole('radio', { name, exact: true }).click();
  }

  /** Leaves the draft open. */
  async draftSegment(actionName: string, startText: string, endText: string): Promise<void> {
    await this.getButton('Add segment').click();
    await this.typeTime('Start', startText);
    await this.typeTime('End', endText);
    await this.chooseAction(actionName);
  }

  async saveSegment(): Promise<void> {
    await this.getButton('Save segment').click();
    await expect(this.getButton('Add segment')).toBeVisible();
    await this.waitForViewport();
  }

  async addSegment(actionName: string, startText: string, endText: string): Promise<void> {
    await this.draftSegment(actionName, startText, endText);
    await this.saveSegment();
  }
}
