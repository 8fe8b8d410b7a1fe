import { createHash } from 'node:crypto';

export type Range = readonly [minimum: number, maximum: number];

/** A seeded pseudorandom number generator (Mulberry32). */
export class Random {
  private readonly state: Int32Array;

  constructor(seed: string) {
    this.state = Int32Array.of(createHash('sha256').update(seed).digest().readInt32LE());
  }

  getUniform(minimum = 0, maximum = 1): number {
    const state = ((this.state[0] ?? 0) + 0x6d2b79f5) | 0;
    this.state[0] = state;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return minimum + ((maximum - minimum) * ((bits ^ (bits >>> 14)) >>> 0)) / 0x100000000;
  }

  /** Every octave between `minimum` and `maximum` is equally likely. */
  getLogUniform(minimum: number, maximum: number): number {
    return minimum * (maximum / minimum) ** this.getUniform();
  }

  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number {
    return Math.floor(this.getUniform(minimum, maximum + 1));
  }

  /** Returns `value` changed by at most `fraction` of itself. */
  varyValue(value: number, fraction: number): number {
    return value * this.getUniform(1 - fraction, 1 + fraction);
  }

  pickItem<Item>(items: readonly Item[]): Item {
    const item = items[this.getInteger(0, items.length - 1)];
    if (item === undefined) {
      throw new RangeError('items must not be empty.');
    }
    return item;
  }
}
