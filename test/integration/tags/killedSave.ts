// A child process that saves tags and is killed at a step. Its argument is a `KillOptions` as JSON.
import type { TagChanges } from '@/services/audioEngine/audioEngine';

import { createNodeEngine } from '../../../dev/engine/createNodeEngine';
import { copyFirstHalf, launchStores, type SaveMode } from './realStores';

interface KillOptions {
  directory: string;
  mode: SaveMode;
  changes: TagChanges;
  stepIndex: number;
}

async function runSave({ directory, mode, changes, stepIndex }: KillOptions) {
  const engine = createNodeEngine();
  const stores = await launchStores(engine.audioEngine, directory, mode);
  let stepCount = 0;
  await stores.saveTrack(changes, (step) => {
    if (stepCount++ === stepIndex) {
      if (step.method === 'copyFile') {
        copyFirstHalf(step);
      }
      process.kill(process.pid, 'SIGKILL');
    }
  });
  engine.dispose();
}

runSave(JSON.parse(process.argv[2] ?? ''));
