import { parseArgs } from 'node:util';

import { addRecording } from './addRecording';
import { buildSounds } from './buildSounds';
import { CATALOGUE_PATH, HOSTING_DIRECTORY, RECORDING_DIRECTORY } from './paths';

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      recording: { type: 'string' },
      id: { type: 'string' },
      name: { type: 'string' },
      category: { type: 'string' },
    },
  });
  if (Object.keys(values).length > 0) {
    const { remoteKey, durationMs } = addRecording(values, RECORDING_DIRECTORY, CATALOGUE_PATH);
    console.log(`Mastered ${remoteKey}, a loop of ${durationMs / 1000} s.`);
  }
  const entries = await buildSounds();
  console.log(`Built ${entries.length} sounds. The files to host are in ${HOSTING_DIRECTORY}`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
