import { nanoid } from 'nanoid/non-secure';

/** Returns a random identifier that is also valid as a file name. */
export function createId(): string {
  return nanoid();
}
