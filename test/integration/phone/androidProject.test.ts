import path from 'node:path';
import { findMatches, findMissingPaths, listTree, readText, readXml } from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const { manifest } = readXml(MANIFEST_PATH);
const resourcePaths = listTree(`${MAIN_DIRECTORY}/res`).filter((entry) => path.extname(entry));
const xmlPaths = resourcePaths.filter((entry) => entry.endsWith('.xml'));

/** Returns the resources that a file defines, each as "type/name". */
function getDefinedResources(resourcePath) {
  const [type] = path.basename(path.dirname(resourcePath)).split('-');
  if (type !== 'values') {
    return [`${type}/${path.parse(resourcePath).name}`];
  }
  return Object.entries(readXml(resourcePath).resources).flatMap(([tag, elements]) =>
    [elements].flat().map(({ name }) => `${tag}/${name}`),
  );
}

describe('the Android manifest', () => {
  it('requests only the permissions that the app needs', () => {
    const permissions = manifest['uses-permission']
      .filter((element) => element['tools:node'] !== 'remove')
      .map((element) => [element['android:name'], element['android:maxSdkVersion']]);

    expect(permissions).toEqual([
      ['android.permission.INTERNET', undefined],
      ['android.permission.FOREGROUND_SERVICE', undefined],
      ['android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK', undefined],
      ['android.permission.READ_MEDIA_AUDIO', undefined],
      ['android.permission.READ_EXTERNAL_STORAGE', '32'],
      ['android.permission.WRITE_EXTERNAL_STORAGE', '29'],
    ]);
  });

  it('turns backups off', () => {
    expect(manifest.application['android:allowBackup']).toBe('false');
  });

  it("leaves cleartext traffic to React Native's plugin, which forbids it in release", () => {
    expect(manifest.application['android:usesCleartextTraffic']).toBe('${usesCleartextTraffic}');
  });

  it('names only classes that exist', () => {
    const classNames = findMatches(readText(MANIFEST_PATH), /android:name="\.(\w+)"/g);

    const sourcePaths = classNames.map((name) => `${MAIN_DIRECTORY}/java/app/undertone/${name}.kt`);

    expect(findMissingPaths(sourcePaths)).toEqual([]);
  });
});

describe('the Android resources', () => {
  it.each(xmlPaths)('%s is well-formed', (xmlPath) => {
    expect(() => readXml(xmlPath)).not.toThrow();
  });

  it('define every resource that is referred to', () => {
    const definedResources = resourcePaths.flatMap(getDefinedResources);
    const xmlText = [MANIFEST_PATH, ...xmlPaths].map(readText).join('\n');

    // AppCompat defines the names that start with "abc_".
    const usedResources = findMatches(xmlText, /@(\w+\/(?!abc_)\w+)/g);

    expect(usedResources.filter((name) => !definedResources.includes(name))).toEqual([]);
  });
});

describe('the Gradle build', () => {
  const buildScript = readText('android/app/build.gradle');

  it('copies only fonts that exist', () => {
    const fontPaths = findMatches(buildScript, /"(\d{3}[A-Z]\w+)"/g).map(
      (style) => `node_modules/@expo-google-fonts/inter/${style}/Inter_${style}.ttf`,
    );

    expect(findMissingPaths(fontPaths)).toEqual([]);
  });

  it('takes native sources only from directories that exist', () => {
    const [cmakePath] = findMatches(buildScript, /path "(.*CMakeLists.txt)"/g);

    const directories = findMatches(
      readText(`android/app/${cmakePath}`),
      /\{ENGINE_DIRECTORY\}\/([\w/]+)\/\*/g,
    );

    expect(findMissingPaths(directories.map((entry) => `engine/${entry}`))).toEqual([]);
  });
});
