import { readFileSync, writeFileSync } from 'node:fs';

import { AMBIENT_CATEGORIES, type AmbientCategory, type AmbientSound } from '@/domain/ambientSound';

export const CATEGORIES = AMBIENT_CATEGORIES;
export type Category = AmbientCategory;
export type CatalogueEntry = AmbientSound;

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
