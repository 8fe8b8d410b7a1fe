import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { NATIVE_LIBRARIES } from './nativeLibraries';
import { listRuntimePackages, type RuntimePackage } from './runtimePackages';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const FONT_LICENSE_PATH = 'node_modules/@expo-google-fonts/inter/LICENSE_FONT';
const LICENSE_FILE_PATTERN = /^licen[cs]e([.-]|$)/i;

export const LICENSES_PATH = path.join(PROJECT_DIRECTORY, 'src/assets/licenses.json');

interface Library {
  name: string;
  license: string;
  text: string;
}

function readStandardText(license: string, notice: string): string {
  return `${notice}\n\n${readFileSync(path.join(__dirname, 'texts', `${license}.txt`), 'utf8')}`;
}

/** A package without a licence file gets the standard text of the licence that it declares. */
function readPackageLicense(runtimePackage: RuntimePackage): Library {
  const { name, author, directory, licenses, license = licenses?.[0]?.type } = runtimePackage;
  if (!license) {
    throw new Error(`Package "${name}" has no "license" field`);
  }
  const fileName = readdirSync(directory)
    .sort()
    .find((entry) => LICENSE_FILE_PATTERN.test(entry));
  if (fileName) {
    return { name, license, text: readFileSync(path.join(directory, fileName), 'utf8') };
  }
  const holder = (typeof author === 'object' ? author.name : author) || `the authors of ${name}`;
  return { name, license, text: readStandardText(license, `Copyright (c) ${holder}`) };
}

/** Removes hard line breaks, so that the text wraps to the width of the screen. */
export function splitParagraphs(text: string): string[] {
  return text
    .split(/\n\s*\n/)
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{4,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
}

/** Returns the content of licenses.json. Each distinct paragraph is stored once. */
export function collectLicenses() {
  const fontText = readFileSync(path.join(PROJECT_DIRECTORY, FONT_LICENSE_PATH), 'utf8');
  const libraries = [
    ...NATIVE_LIBRARIES.map(({ name, license, notice }) => ({
      name,
      license,
      text: readStandardText(license, notice),
    })),
    { name: 'Inter', license: 'OFL-1.1', text: fontText },
    ...listRuntimePackages(PROJECT_DIRECTORY).map(readPackageLicense),
  ];
  const paragraphs = [...new Set(libraries.flatMap(({ text }) => splitParagraphs(text)))];
  return {
    libraries: libraries.map(({ name, license, text }) => ({
      name,
      license,
      paragraphIndexes: splitParagraphs(text).map((paragraph) => paragraphs.indexOf(paragraph)),
    })),
    paragraphs,
  };
}
