import { readFileSync, writeFileSync } from 'node:fs';

export const CATEGORIES = [
  'nature',
  'human',
  'animal',
  'objects',
  'events',
  'whiteNoise',
  'asmr',
] as const;

export type Category = (typeof CATEGORIES)[number];

export interface CatalogueEntry {
  id: string;
  category: Category;
  name: string;
  remoteKey: string;
  sizeBytes: number;
  durationMs: number;
  isBundled: boolean;
}

export function getRemoteKey(id: string): string {
  return `${id}.opus`;
}

export function readCatalogue(cataloguePath: string): CatalogueEntry[] {
  return JSON.parse(readFileSync(cataloguePath, 'utf8')) as CatalogueEntry[];
}

export function writeCatalogue(cataloguePath: string, entries: CatalogueEntry[]): void {
  writeFileSync(cataloguePath, `${JSON.stringify(entries, null, 2)}\n`);
}

/** Each of `overrides` replaces the entry that has its id, or is appended. */
export function mergeEntries(
  entries: CatalogueEntry[],
  overrides: CatalogueEntry[],
): CatalogueEntry[] {
  return [...new Map([...entries, ...overrides].map((entry) => [entry.id, entry])).values()];
}
