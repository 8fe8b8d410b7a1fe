import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { findMatches, findMissingPaths, listTree, readText, ROOT_DIRECTORY } from './projectFiles';

const { dependencies } = JSON.parse(readText('package.json'));

describe('autolinking', () => {
  it('links every native library on both platforms', () => {
    const nativeNames = Object.keys(dependencies).filter((name) =>
      /^@?react-native[-/]/.test(name),
    );

    const config = JSON.parse(
      execFileSync('npx', ['react-native', 'config'], { cwd: ROOT_DIRECTORY, encoding: 'utf8' }),
    );

    const unlinkedNames = nativeNames.filter((name) => {
      const platforms = config.dependencies[name]?.platforms;
      return !platforms?.android || !platforms?.ios;
    });
    expect(unlinkedNames).toEqual([]);
  });
});

describe('the patches', () => {
  it.each(listTree('patches'))('%s is for the installed version', (patchPath) => {
    const [name, version] = path.basename(patchPath, '.patch').split('+');

    expect(dependencies[name]).toBe(version);
  });
});

describe('the vcpkg manifest', () => {
  const manifest = JSON.parse(readText('engine/vcpkg/vcpkg.json'));
  const configuration = manifest['vcpkg-configuration'];

  it('has an overlay for each triplet that the build script uses', () => {
    const triplets = findMatches(
      readText('tools/build-phone-libraries.sh'),
      /build_triplet (\S+)/g,
    );

    const [directory] = configuration['overlay-triplets'];

    expect(
      findMissingPaths(triplets.map((name) => `engine/vcpkg/${directory}/${name}.cmake`)),
    ).toEqual([]);
  });

  it('has an overlay port of FFmpeg that depends on LAME', () => {
    const [directory] = configuration['overlay-ports'];

    const port = JSON.parse(readText(`engine/vcpkg/${directory}/ffmpeg/vcpkg.json`));

    expect(port.dependencies).toContain('mp3lame');
  });

  it("keeps FFmpeg's GPL and non-free parts off", () => {
    const options = readText('engine/vcpkg/ports/ffmpeg/configure-options.txt');

    expect(options).not.toMatch(/^--enable-(gpl|nonfree)/m);
  });
});
