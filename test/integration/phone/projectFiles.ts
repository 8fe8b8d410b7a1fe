import fs from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');

// Each `relativePath` starts at the repository's root.

export function readText(relativePath: string): string {
  return fs.readFileSync(path.join(ROOT_DIRECTORY, relativePath), 'utf8');
}

/** Throws when the file is not well-formed. Attributes become plain properties. */
export function readXml(relativePath: string) {
  const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
  return parser.parse(readText(relativePath), true);
}

export function listTree(relativePath: string): string[] {
  return fs
    .readdirSync(path.join(ROOT_DIRECTORY, relativePath), { recursive: true, encoding: 'utf8' })
    .map((entry) => path.join(relativePath, entry));
}

export function findMissingPaths(relativePaths: string[]): string[] {
  return relativePaths.filter((entry) => !fs.existsSync(path.join(ROOT_DIRECTORY, entry)));
}

/** Returns the first group of every match. Throws without one, so that no check is vacuous. */
export function findMatches(text: string, pattern: RegExp): string[] {
  const matches = [...text.matchAll(pattern)].map((match) => String(match[1]));
  if (matches.length === 0) {
    throw new Error(`Nothing matches ${pattern}`);
  }
  return matches;
}
