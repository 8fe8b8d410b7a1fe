import { Random } from './kit/random';
import { SOUND_DEFINITIONS } from './soundDefinitions';

function synthesizeSamples(id, seed) {
  const { synthesize } = SOUND_DEFINITIONS.find((definition) => definition.id === id);
  return Buffer.concat(
    synthesize(new Random(seed), 2).map((channel) => Buffer.from(channel.buffer)),
  );
}

describe.each(['rain', 'crickets', 'clock'])('the synthesizer of %s', (id) => {
  it('gives identical samples for one seed', () => {
    expect(synthesizeSamples(id, 'first').equals(synthesizeSamples(id, 'first'))).toBe(true);
  });

  it('gives different samples for another seed', () => {
    expect(synthesizeSamples(id, 'first').equals(synthesizeSamples(id, 'second'))).toBe(false);
  });
});
