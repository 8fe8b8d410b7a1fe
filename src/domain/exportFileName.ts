import sanitizeFileName from 'sanitize-filename';

import type { ExportFormat } from './exportJob';

// Of a name's 255 bytes, these leave room for a copy number, the extension, and a further number
// from the directory that the user saves to.
const MAX_TITLE_BYTES = 160;
const MAX_LABEL_BYTES = 60;
const FALLBACK_TITLE = 'Untitled';
/** DEL, which FAT refuses, and unpaired surrogates, which have no UTF-8 form. */
const UNSTORABLE_CHARACTERS = /[\u007f\ud800-\udfff]/gu;
/** Keeps a name from being one that Windows reserves, such as "Con" or "aux.1". */
const ESCAPE_PREFIX = '_';

interface FileNameParts {
  title: string;
  /** Shown in parentheses after the title. */
  label: string | null;
  format: ExportFormat;
}

function truncateText(text: string, maxBytes: number): string {
  const encoder = new TextEncoder();
  const characters = [...text].slice(0, maxBytes);
  while (encoder.encode(characters.join('')).length > maxBytes) {
    characters.pop();
  }
  return characters.join('');
}

function sanitizePart(text: string, maxBytes: number): string {
  // Without the prefix, the library would erase a reserved name instead of only bad characters.
  const validText = sanitizeFileName(ESCAPE_PREFIX + text, { replacement: ' ' })
    .slice(ESCAPE_PREFIX.length)
    .replace(UNSTORABLE_CHARACTERS, '')
    .replace(/\s+/g, ' ')
    // A leading dot would hide the file.
    .replace(/^[. ]+/, '');
  return truncateText(validText, maxBytes).trim();
}

function escapeReservedName(fileName: string): string {
  return sanitizeFileName(fileName) === fileName ? fileName : ESCAPE_PREFIX + fileName;
}

/** Many file systems ignore case and the Unicode normalization form. */
function getComparisonKey(fileName: string): string {
  return fileName.normalize('NFC').toLowerCase();
}

/** Returns a name such as "Evening Tide (Nightcore).m4a" that is not among `existingNames`. */
export function createExportFileName(parts: FileNameParts, existingNames: string[]): string {
  const title = sanitizePart(parts.title, MAX_TITLE_BYTES) || FALLBACK_TITLE;
  const label = sanitizePart(parts.label ?? '', MAX_LABEL_BYTES);
  const baseName = label ? `${title} (${label})` : title;
  const existingKeys = new Set(existingNames.map(getComparisonKey));

  let fileName = escapeReservedName(`${baseName}.${parts.format}`);
  for (let copyNumber = 2; existingKeys.has(getComparisonKey(fileName)); copyNumber++) {
    fileName = escapeReservedName(`${baseName} (${copyNumber}).${parts.format}`);
  }
  return fileName;
}
