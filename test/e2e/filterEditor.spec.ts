import { readFileSync } from 'node:fs';

import { parseTimecode } from '@/domain/timecode';
import {
  measureDiscontinuity,
  measureDominantFrequency,
  measureLongestSilenceMs,
} from '@test/fixtures/audioMeasures';

import { STREAM_SAMPLE_RATE } from '../../dev/rpc/protocol';
import { createLongFile, FilterEditorPage } from './support/FilterEditorPage';
import { expect, test } from './support/test';

const FRAMES_PER_MS = STREAM_SAMPLE_RATE / 1000;
const RAISED_TONE_HZ = 440 * 2 ** (3 / 12);
const MAX_TONE_DISCONTINUITY = 0.03;

const isNear = (expectedHz) => (audio) =>
  Math.abs(measureDominantFrequency(audio) - expectedHz) < 8;

/** Imports the file, and opens it paused in Advance mode. */
async function openFile(app, filePath, title = 'Tone') {
  await app.importFiles([filePath]);
  const editor = new FilterEditorPage(app.page);
  await editor.openTrack(title);
  return editor;
}

/** Opens a 440 Hz tone. */
async function openTone(app, durationMs = 180_000) {
  return openFile(app, await app.createAudioFile('Tone.wav', { durationMs, sampleRate: 16_000 }));
}

async function raisePitch(app, editor) {
  await editor.openTab('Simple');
  await app.setSlider('Pitch', 15 / 24);
  await expect(app.page.getByText('+3 semitones')).toBeVisible();
}

/** Clicks the button, and returns the mark of the first sound. */
async function startSound(app, button) {
  const clickMark = await app.audio.getMark();
  await button.click();
  return app.audio.waitForSound(clickMark);
}

async function expectFrequency(app, expectedHz) {
  await expect.poll(async () => isNear(expectedHz)(await app.audio.record(200))).toBe(true);
}

async function readPlayheadMs(page) {
  return parseTimecode(await page.getByTestId('playhead-time').innerText());
}

async function readEdgesMs(editor) {
  const readEdge = async (label) => parseTimecode(await editor.getButton(label).innerText());
  return [await readEdge(/^Start time/), await readEdge(/^End time/)];
}

test('pitch +3 at speed 1 sounds higher and keeps the duration', async ({ app }) => {
  const editor = await openTone(app, 4000);
  await raisePitch(app, editor);

  const soundMark = await startSound(app, editor.getButton('Play'));

  const audio = await app.audio.readFrom(soundMark, 4500);
  expect(measureDominantFrequency(audio)).toBeCloseTo(RAISED_TONE_HZ, 0);
  expect(Math.abs(measureLongestSilenceMs(audio) - 500)).toBeLessThan(30);
});

test("leaving without saving restores the track's sound", async ({ app }) => {
  const editor = await openTone(app);
  await editor.getButton('Play').click();
  await raisePitch(app, editor);
  await expectFrequency(app, RAISED_TONE_HZ);

  await editor.getButton('Back').click();
  await editor.getButton('Discard').click();

  await expectFrequency(app, 440);
});

test('deleting an effect resets its track to "None", audibly', async ({ app, page }) => {
  const editor = await openTone(app);
  await raisePitch(app, editor);
  await editor.saveEffect('Bright');
  await editor.getButton('Now playing: Tone').click();
  await editor.getButton('Play').click();
  await expect(page.getByRole('radio', { name: 'Bright' })).toBeChecked();
  await expectFrequency(app, RAISED_TONE_HZ);

  await editor.open('Templates');
  await editor.getButton('More for Bright').click();
  await editor.getButton('Delete').click();
  await expect(page.getByText(/used by 1 track/)).toBeVisible();
  await editor.getButton('Delete').click();

  await expectFrequency(app, 440);
  await editor.getButton('Back').click();
  await expect(page.getByRole('radio', { name: 'None' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Bright' })).toBeHidden();
});

test('a skip in a VBR MP3 jumps from 1:00 to 1:30 and changes no byte', async ({ app, page }) => {
  // The sweep raises the bitrate of the first 40 s; the later tones identify the position.
  const tones = [
    { endTime: 60, frequencyHz: 440 },
    { endTime: 90, frequencyHz: 660 },
    { endTime: 91, frequencyHz: 880 },
    { endTime: 180, frequencyHz: 1100 },
  ];
  const getFrequencyHz = (time) =>
    time < 40 ? 200 * time : tones.find(({ endTime }) => time < endTime).frequencyHz;
  const filePath = await app.createAudioFile('Tone.mp3', {
    durationMs: 180_000,
    getSample: (time) => 0.5 * Math.sin(2 * Math.PI * getFrequencyHz(time) * time),
  });
  const editor = await openFile(app, filePath);
  await editor.addSegment('Skip', '1:00', '1:30');
  await editor.tapWaveform(55 / 180);
  await expect(page.getByTestId('playhead-time')).toHaveText(/^0:5[45]/);
  const leadInMs = 60_000 - (await readPlayheadMs(page));

  const soundMark = await startSound(app, editor.getButton('Play'));

  const jumpMark = await app.audio.findSpan(soundMark, 20, (audio) => !isNear(440)(audio));
  const nextToneMark = await app.audio.findSpan(jumpMark, 20, isNear(1100));
  // The readout drops up to 100 ms of the position.
  expect(Math.abs(app.audio.getElapsedMs(soundMark, jumpMark) - leadInMs)).toBeLessThan(150);
  expect(measureDominantFrequency(await app.audio.readFrom(jumpMark, 900))).toBeCloseTo(880, 0);
  expect(Math.abs(app.audio.getElapsedMs(jumpMark, nextToneMark) - 1000)).toBeLessThanOrEqual(40);
  const audio = app.audio.readBetween(soundMark, nextToneMark);
  expect(measureLongestSilenceMs(audio)).toBeLessThan(10);
  expect(measureDiscontinuity(audio)).toBeLessThan(MAX_TONE_DISCONTINUITY);
  expect(readFileSync(app.getStoredPath(filePath)).equals(readFileSync(filePath))).toBe(true);
});

test('an overlapping segment is neither saved nor heard', async ({ app, page }) => {
  const editor = await openTone(app);
  await editor.addSegment('Chipmunk', '0:10', '0:30');

  await editor.draftSegment('Skip', '0:20', '0:40');

  await expect(page.getByText('Overlaps “Chipmunk” at 0:10.0 – 0:30.0.')).toBeVisible();
  await expect(editor.getButton('Save segment')).toBeDisabled();
  const soundMark = await startSound(app, editor.getButton('Play from just before'));
  const atOverlapMark = soundMark + 3500 * FRAMES_PER_MS;
  expect(isNear(440 * 2 ** (7 / 12))(await app.audio.readFrom(atOverlapMark, 300))).toBe(true);
});

test('dragging marks a segment, resizes it and moves it', async ({ app }) => {
  const editor = await openTone(app, 200_000);
  const expectEdges = (expectedSeconds) =>
    expect
      .poll(async () => (await readEdgesMs(editor)).map((timeMs) => Math.round(timeMs / 5000) * 5))
      .toEqual(expectedSeconds);

  await editor.dragWaveform(0.2, 0.4);
  await expectEdges([40, 80]);

  await editor.dragWaveform(0.4, 0.6);
  await expectEdges([40, 120]);

  await editor.dragWaveform(0.4, 0.5);
  await expectEdges([60, 140]);
});

test('pinching zooms in around the fingers, and a drag then scrolls', async ({ app, page }) => {
  const editor = await openTone(app);
  const { x, y } = await editor.getPoint(0.5);
  const session = await page.context().newCDPSession(page);
  const sendTouches = (type, offsets) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });

  await sendTouches('touchStart', [-15, 15]);
  for (let offset = 20; offset <= 150; offset += 10) {
    await sendTouches('touchMove', [-offset, offset]);
  }
  await sendTouches('touchEnd', []);

  await editor.tapWaveform(1);
  await expect(page.getByTestId('playhead-time')).toHaveText(/^1:[345]/);
  const rightEdgeMs = await readPlayheadMs(page);

  await editor.dragWaveform(0.9, 0.1);
  await editor.tapWaveform(1);
  await expect.poll(() => readPlayheadMs(page)).toBeGreaterThan(rightEdgeMs + 5000);
  await expect(editor.getButton('Add segment')).toBeVisible();
});

test('a 200 ms segment is set exactly in a one-hour track', async ({ app, page }) => {
  const editor = await openFile(app, await createLongFile(app, 'Hour.mp3', 1), 'Hour');
  await editor.getButton('Add segment').click();
  await editor.typeTime('Start', '42:17.3');
  await editor.typeTime('End', '42:17.6');
  await editor.chooseAction('Chipmunk');

  // The viewport is now one second long, so the end handle is at 0.65 of it.
  await editor.dragWaveform(0.65, 0.58);
  await expect(editor.getButton('End time, 42:17.53')).toBeVisible();
  await page.getByRole('radio', { name: '0.01 s' }).click();
  for (let pressCount = 0; pressCount < 3; pressCount++) {
    await editor.getButton('End earlier').click();
  }
  await editor.saveSegment();

  await expect(page.getByText('42:17.3 – 42:17.5 · 0.2 s')).toBeVisible();
  await editor.getButton(/^Edit Chipmunk/).click();
  const soundMark = await startSound(app, editor.getButton('Play from just before'));
  const readAt = (offsetMs) => app.audio.readFrom(soundMark + offsetMs * FRAMES_PER_MS, 60);
  expect(measureDominantFrequency(await readAt(2850))).toBeCloseTo(440, -1);
  expect(measureDominantFrequency(await readAt(3110))).toBeGreaterThan(620);
  expect(measureDominantFrequency(await readAt(3400))).toBeCloseTo(440, -1);
});

test('with one thumb, the buttons zoom in and a held drag marks a segment', async ({
  app,
  page,
}) => {
  const editor = await openTone(app);
  await editor.tapWaveform(0.5);
  await expect(page.getByTestId('playhead-time')).toHaveText(/^1:(29|30)/);
  await editor.getButton('Zoom in').click();

  await editor.dragWaveform(0.25, 0.75, () => expect(page.getByText(/· 0.2 s/)).toBeVisible());

  await expect
    .poll(async () => (await readEdgesMs(editor)).map((timeMs) => Math.round(timeMs / 5000) * 5))
    .toEqual([75, 105]);
});

test('dragging a handle against the side scrolls the zoomed waveform', async ({ app, page }) => {
  const editor = await openTone(app);
  await editor.getButton('Add segment').click();
  await editor.getButton('Zoom in').click();
  const side = await editor.getPoint(1.03);
  const endHandle = await editor.getPoint(15 / 60);

  await page.mouse.move(endHandle.x, endHandle.y);
  await page.mouse.down();
  await page.mouse.move(side.x, side.y, { steps: 4 });

  await expect(page.getByText('0:00.0 – 3:00.0 · 3:00')).toBeVisible();
});
