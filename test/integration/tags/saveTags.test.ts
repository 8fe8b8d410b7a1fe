import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { AppError } from '@/domain/errors';
import { createAudioFile, createImageFile } from '@test/fixtures/audioFiles';
import { decodeAudioFile, probeAudioFile } from '@test/fixtures/stereoAudio';

import { buildEngineOrThrow } from '../../../dev/engine/buildEngine';
import { createNodeEngine } from '../../../dev/engine/createNodeEngine';
import { createPickedFile } from '../../../dev/node/nodeMediaFiles';
import { copyFirstHalf, launchStores } from './realStores';

const BUILD_TIMEOUT_MS = 900_000;
const KILL_TIMEOUT_MS = 300_000;
const MODES = ['rename', 'overwrite', 'copy'];
const FORMATS = ['mp3', 'm4a', 'aac', 'flac', 'wav', 'aiff', 'ogg', 'opus'];
const AUDIO_OPTIONS = {
  durationMs: 1500,
  sampleRate: 48_000,
  tags: { artist: 'Old', album: 'Kept' },
};

let engine, rootDirectory, changes, mp3Path;

beforeAll(async () => {
  await buildEngineOrThrow();
  engine = createNodeEngine();
  rootDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'undertone-tags-'));
  const coverPath = await createImageFile(path.join(rootDirectory, 'cover.png'));
  changes = { title: 'Émile 夜', artist: 'AC/DC', coverPath };
  mp3Path = await createAudioFile(path.join(rootDirectory, 'tone.mp3'), AUDIO_OPTIONS);
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}, BUILD_TIMEOUT_MS);

afterAll(() => {
  engine.dispose();
  fs.rmSync(rootDirectory, { recursive: true });
});

/** Installs the app in a new directory, with a copy of `fixturePath` as its only track. */
async function installApp(mode, fixturePath = mp3Path) {
  const directory = fs.mkdtempSync(path.join(rootDirectory, 'app-'));
  const filePath = path.join(directory, 'music', path.basename(fixturePath));
  fs.cpSync(fixturePath, filePath);
  const launchApp = () => launchStores(engine.audioEngine, directory, mode);
  const stores = await launchApp();
  await stores.imports.getState().importCandidates([{ file: createPickedFile(filePath) }]);
  return { directory, filePath, mode, stores, launchApp };
}

/** Resolves to the steps of an undisturbed save, and to the two whole versions of the file. */
async function recordSave(mode) {
  const { stores, filePath } = await installApp(mode);
  const steps = [];
  await stores.saveTrack(changes, (step) => steps.push(step));
  const [{ uri }] = stores.library.getState().tracks;
  const edited = fs.readFileSync(stores.trackFiles.getAppPath(uri) ?? filePath);
  return { steps, original: fs.readFileSync(mp3Path), edited };
}

/** Launches the app again, and resolves to the whole version that the file and the row agree on. */
async function recoverVersion({ launchApp, filePath, directory }, { original, edited }) {
  const stores = await launchApp();
  const [track] = stores.library.getState().tracks;
  const content = fs.readFileSync(stores.trackFiles.getAppPath(track.uri) ?? filePath);
  const isEdited = content.equals(edited);
  expect(isEdited || content.equals(original)).toBe(true);
  expect([track.artist, track.coverUri !== null]).toEqual(
    isEdited ? ['AC/DC', true] : ['Old', false],
  );

  // The edited file of an interrupted save stays for one launch, as the offer of a copy.
  await launchApp();
  const listNames = async (name) =>
    stores.services.fileSystem.listFiles(path.join(directory, name));
  expect(await listNames('documents/tag-saves')).toEqual([]);
  expect(await listNames('documents/tracks')).toHaveLength(track.uri.startsWith('app:') ? 1 : 0);
  expect(await listNames('music')).toHaveLength(1);
  return isEdited ? 'edited' : 'original';
}

function killSave({ directory, mode }, stepIndex) {
  const options = JSON.stringify({ directory, mode, changes, stepIndex });
  const args = ['--import', 'tsx', path.join(__dirname, 'killedSave.ts'), options];
  const { signal, stderr } = spawnSync(process.execPath, args, { encoding: 'utf8' });
  expect(signal ?? stderr).toBe('SIGKILL');
}

async function killDuringOverwrite(fixturePath = mp3Path) {
  const { steps } = await recordSave('overwrite');
  const app = await installApp('overwrite', fixturePath);
  killSave(
    app,
    steps.findLastIndex(({ method }) => method === 'copyFile'),
  );
  return app;
}

describe('saveTags', () => {
  it.each(FORMATS.flatMap((format) => MODES.slice(0, 2).map((mode) => [format, mode])))(
    'writes tags and a cover to %s by %s, with identical audio',
    async (format, mode) => {
      const fixturePath = path.join(rootDirectory, `${mode}.${format}`);
      await createAudioFile(fixturePath, AUDIO_OPTIONS);
      const { stores, filePath } = await installApp(mode, fixturePath);

      await stores.saveTrack(changes);

      const { title, artist } = changes;
      const tags = { ...probeAudioFile(fixturePath).tags, title, artist };
      expect(probeAudioFile(filePath)).toMatchObject({ hasCover: true, tags });
      const [samples, originalSamples] = [filePath, fixturePath].map((audioPath) =>
        Buffer.from(decodeAudioFile(audioPath).left.buffer),
      );
      expect(samples.equals(originalSamples)).toBe(true);
      expect(stores.library.getState().tracks).toMatchObject([
        { title, artist, sizeBytes: fs.statSync(filePath).size },
      ]);
    },
  );

  it.each(MODES)('leaves a whole file when the disk fills at any step of %s', async (mode) => {
    const recording = await recordSave(mode);
    const versions = new Set();
    for (const stepIndex of recording.steps.keys()) {
      const app = await installApp(mode);
      let stepCount = 0;
      // The disk stays full, so the rollback and the journal fail too.
      const failWrite = (step) => {
        if (stepCount++ >= stepIndex && step.method !== 'deleteFile') {
          if (step.method === 'copyFile' && stepCount === stepIndex + 1) {
            copyFirstHalf(step);
          }
          throw new AppError('DISK_FULL', `No space left for ${step.method}`);
        }
      };
      await app.stores.saveTrack(changes, failWrite).catch((error) => {
        expect(['DISK_FULL', 'DATABASE_WRITE_FAILED']).toContain(error.code);
      });
      versions.add(await recoverVersion(app, recording));
    }
    expect([...versions]).toEqual(['original', 'edited']);
  });
});

describe('recoverSaves', () => {
  it.each(MODES)(
    'leaves a whole file after a kill at any step of %s',
    async (mode) => {
      const recording = await recordSave(mode);
      const versions = new Set();
      for (const stepIndex of recording.steps.keys()) {
        const app = await installApp(mode);
        killSave(app, stepIndex);
        versions.add(await recoverVersion(app, recording));
      }
      expect([...versions]).toEqual(['original', 'edited']);
    },
    KILL_TIMEOUT_MS,
  );

  it('restores a file that was killed in the middle of the overwrite', async () => {
    const { filePath, launchApp } = await killDuringOverwrite();
    const isOriginal = () => fs.readFileSync(filePath).equals(fs.readFileSync(mp3Path));
    expect(isOriginal()).toBe(false);
    await launchApp();
    expect(isOriginal()).toBe(true);
  });

  it('keeps a replacement of the same size and header', async () => {
    const createWav = (name, frequencyHz) =>
      createAudioFile(path.join(rootDirectory, name), {
        ...AUDIO_OPTIONS,
        frequenciesHz: [frequencyHz],
      });
    const { filePath, launchApp } = await killDuringOverwrite(await createWav('low.wav', 440));
    const replacement = fs.readFileSync(await createWav('high.wav', 880));
    fs.writeFileSync(filePath, replacement);
    await launchApp();
    expect(fs.readFileSync(filePath).equals(replacement)).toBe(true);
  });
});
