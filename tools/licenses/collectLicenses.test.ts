import { readFileSync } from 'node:fs';

import { dependencies } from '../../package.json';
import { collectLicenses, LICENSES_PATH, splitParagraphs } from './collectLicenses';

describe('collectLicenses', () => {
  const licenses = collectLicenses();
  const findLibrary = (name) => licenses.libraries.find((library) => library.name === name);

  it('equals the bundled file; `npm run build:licenses` updates it', () => {
    expect(JSON.parse(readFileSync(LICENSES_PATH, 'utf8'))).toEqual(licenses);
  });

  it('lists every direct dependency', () => {
    expect(Object.keys(dependencies).filter((name) => !findLibrary(name))).toEqual([]);
  });

  it('lists an indirect dependency', () => {
    expect(findLibrary('scheduler')).toMatchObject({ license: 'MIT' });
  });

  it('omits build tools', () => {
    expect(findLibrary('metro')).toBeUndefined();
  });

  it.each([
    ['FFmpeg', 'GNU LESSER GENERAL PUBLIC LICENSE Version 2.1'],
    ['LAME', 'GNU LESSER GENERAL PUBLIC LICENSE Version 2.1'],
    ['TagLib', 'MOZILLA PUBLIC LICENSE Version 1.1'],
    ['Oboe', 'Apache License Version 2.0'],
    ['zlib', 'The origin of this software must not be misrepresented'],
    ['Inter', 'SIL OPEN FONT LICENSE Version 1.1'],
  ])('includes the licence text of %s', (name, expectedText) => {
    const paragraphs = findLibrary(name).paragraphIndexes.map(
      (index) => licenses.paragraphs[index],
    );

    expect(paragraphs.join('\n')).toContain(expectedText);
  });
});

describe('splitParagraphs', () => {
  it('joins wrapped lines and splits at blank ones', () => {
    expect(splitParagraphs('One\r\n  two\r\n\r\n-----\r\n\r\nThree\r\n')).toEqual([
      'One two',
      'Three',
    ]);
  });
});
