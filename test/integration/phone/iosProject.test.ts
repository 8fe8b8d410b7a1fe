import path from 'node:path';
import { parse as parsePlist } from 'plist';
import xcode from 'xcode';
import {
  findMatches,
  findMissingPaths,
  listTree,
  readText,
  readXml,
  ROOT_DIRECTORY,
} from './projectFiles';

const PROJECT_PATH = 'ios/Undertone.xcodeproj/project.pbxproj';
const ASSETS_DIRECTORY = 'ios/Undertone/Images.xcassets';

const { objects } = xcode.project(path.join(ROOT_DIRECTORY, PROJECT_PATH)).parseSync().hash.project;
const infoPlist = parsePlist(readText('ios/Undertone/Info.plist'));

/** Returns the files of a build phase, relative to the repository's root. */
function getPhasePaths(phaseType) {
  return Object.values(objects[phaseType])[0].files.map(({ value }) => {
    const fileReference = objects.PBXFileReference[objects.PBXBuildFile[value].fileRef];
    return path.join('ios', fileReference.path.replaceAll('"', ''));
  });
}

describe('the Xcode project', () => {
  it('defines every object that it refers to', () => {
    const definedIds = Object.values(objects).flatMap(Object.keys);

    const usedIds = findMatches(readText(PROJECT_PATH), /\b([0-9A-F]{24})\b/g);

    expect(usedIds.filter((id) => !definedIds.includes(id))).toEqual([]);
  });

  it('compiles exactly the sources in ios/Undertone', () => {
    const expectedPaths = listTree('ios/Undertone').filter((entry) => /\.(mm|swift)$/.test(entry));

    expect(getPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(expectedPaths.sort());
  });

  it('bundles only files that exist', () => {
    expect(findMissingPaths(getPhasePaths('PBXResourcesBuildPhase'))).toEqual([]);
  });

  it.each(['src/assets/sounds', 'ios/Undertone/PrivacyInfo.xcprivacy'])('bundles %s', (entry) => {
    expect(getPhasePaths('PBXResourcesBuildPhase')).toContain(entry);
  });

  it('has a class for each module provider of codegenConfig', () => {
    const { modulesProvider } = JSON.parse(readText('package.json')).codegenConfig.ios;

    const classNames = [...listTree('ios/Undertone'), ...listTree('engine/platform/ios')]
      .filter((entry) => entry.endsWith('.mm'))
      .flatMap((entry) => findMatches(readText(entry), /@implementation (\w+)/g));

    expect(classNames).toEqual(expect.arrayContaining(Object.values(modulesProvider)));
  });
});

describe('Info.plist', () => {
  it('registers exactly the bundled fonts', () => {
    const fontPaths = getPhasePaths('PBXResourcesBuildPhase').filter((entry) =>
      entry.endsWith('.ttf'),
    );

    expect(infoPlist.UIAppFonts).toEqual(fontPaths.map((entry) => path.basename(entry)));
  });

  it('names a scene delegate that the app defines', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;

    const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readText(`ios/Undertone/${className}.swift`)).toContain(`class ${className}:`);
  });

  it('declares background audio', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('allows no cleartext traffic', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  });
});

describe('the privacy manifest', () => {
  it('declares no tracking and no collected data', () => {
    expect(parsePlist(readText('ios/Undertone/PrivacyInfo.xcprivacy'))).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });
});

describe('the asset catalogue', () => {
  it.each(['AppIcon.appiconset', 'LaunchLogo.imageset'])('has the images of %s', (name) => {
    const { images } = JSON.parse(readText(`${ASSETS_DIRECTORY}/${name}/Contents.json`));

    const imagePaths = images.map(({ filename }) => `${ASSETS_DIRECTORY}/${name}/${filename}`);

    expect(findMissingPaths(imagePaths)).toEqual([]);
  });

  it('has what the launch screen uses', () => {
    const storyboardPath = `ios/Undertone/${infoPlist.UILaunchStoryboardName}.storyboard`;

    const { image, namedColor } = readXml(storyboardPath).document.resources;

    expect(
      findMissingPaths([
        `${ASSETS_DIRECTORY}/${image.name}.imageset`,
        `${ASSETS_DIRECTORY}/${namedColor.name}.colorset`,
      ]),
    ).toEqual([]);
  });
});

describe('the podspec', () => {
  it('takes sources only from directories that exist', () => {
    const [sourceLine] = findMatches(
      readText('engine/UndertoneEngine.podspec'),
      /source_files(.*)/g,
    );

    const directories = findMatches(sourceLine, /'([\w/]+)\/\*/g);

    expect(findMissingPaths(directories.map((entry) => `engine/${entry}`))).toEqual([]);
  });
});
