// The child process of getSynthesizedFile. Arguments: the sound's id and the output path.
import { writeFileSync } from 'node:fs';

import { Random } from './kit/random';
import { encodeLoop } from './mastering/encodeLoop';
import { masterLoop } from './mastering/masterLoop';
import { SOUND_DEFINITIONS } from './soundDefinitions';

const [id, outputPath] = process.argv.slice(2);
const definition = SOUND_DEFINITIONS.find((definition) => definition.id === id);
if (!definition || !outputPath) {
  throw new RangeError(
    `Expected a sound's id and an output path, received "${id}" and "${outputPath}".`,
  );
}
const loop = definition.synthesize(new Random(definition.id), definition.duration);
writeFileSync(outputPath, encodeLoop(masterLoop(loop), definition.bitrateKbps));
