import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseXcodeProject } from '@bacons/xcode/json';
import plist from 'plist';
import appConfig from '../../../app.json';
import { TONE_IDS } from '../../../src/domain/tones.js';
import {
  listCaptures,
  listFiles,
  readSources,
  readText,
  resolvePath,
} from './projectFiles.js';

const APP_DIRECTORY = 'ios/Dawnate';
const USAGE_KEYS = ['NSCameraUsageDescription', 'NSMotionUsageDescription'];
const ICON_FONT_DIRECTORY =
  'node_modules/@react-native-vector-icons/material-design-icons/fonts';

const projectText = readText('ios/Dawnate.xcodeproj/project.pbxproj');
const { objects, rootObject } = parseXcodeProject(projectText);
const project = objects[rootObject];
const target = objects[project.targets[0]];
const phases = target.buildPhases.map(id => objects[id]);
const swift = readSources(APP_DIRECTORY, /\.swift$/);

function readPlist(fileName) {
  return plist.parse(readText(`${APP_DIRECTORY}/${fileName}`));
}

const info = readPlist('Info.plist');

function listFileNames(directory, pattern) {
  return listFiles(directory, pattern).map(filePath => path.basename(filePath));
}

function listPhaseFileNames(phaseType) {
  return phases
    .find(phase => phase.isa === phaseType)
    .files.map(id => objects[objects[id].fileRef])
    .map(reference => reference.name ?? reference.path);
}

function listReferencedPaths(id, parentPath) {
  const { children, path: relativePath = '' } = objects[id];
  const filePath = path.join(parentPath, relativePath);
  return (
    children?.flatMap(childId => listReferencedPaths(childId, filePath)) ?? [
      filePath,
    ]
  );
}

describe('the Xcode project', () => {
  test('defines every object that it references', () => {
    expect(listCaptures(projectText, /\b([0-9A-F]{24})\b/g)).toEqual(
      Object.keys(objects).sort(),
    );
  });

  test('references only app files that exist', () => {
    const groupId = objects[project.mainGroup].children.find(
      id => objects[id].name === 'Dawnate',
    );
    const filePaths = listReferencedPaths(groupId, resolvePath('ios'));

    expect(filePaths.filter(filePath => !existsSync(filePath))).toEqual([]);
  });

  test('compiles every Swift file', () => {
    expect(listPhaseFileNames('PBXSourcesBuildPhase').sort()).toEqual(
      listFileNames(APP_DIRECTORY, /\.swift$/).sort(),
    );
  });

  test.each([
    ...listFileNames('src/assets/fonts', /\.ttf$/),
    'Images.xcassets',
    'InfoPlist.strings',
    'PrivacyInfo.xcprivacy',
  ])('bundles %s', fileName => {
    expect(listPhaseFileNames('PBXResourcesBuildPhase')).toContain(fileName);
  });

  test('bundles every tone', () => {
    const { outputPaths } = phases.find(phase => phase.name === 'Export tones');

    expect(
      outputPaths.map(filePath => path.basename(filePath, '.wav')).sort(),
    ).toEqual([...TONE_IDS].sort());
  });

  test('has the time-sensitive entitlement in both configurations', () => {
    const entitlements = objects[
      target.buildConfigurationList
    ].buildConfigurations
      .map(id => objects[id].buildSettings.CODE_SIGN_ENTITLEMENTS)
      .map(filePath => plist.parse(readText(`ios/${filePath}`)));
    const expected = {
      'com.apple.developer.usernotifications.time-sensitive': true,
    };

    expect(entitlements).toEqual([expected, expected]);
  });
});

describe('Info.plist', () => {
  test('registers the text fonts and the icon font', () => {
    const fileNames = ['src/assets/fonts', ICON_FONT_DIRECTORY].flatMap(
      directory => listFileNames(directory, /\.ttf$/),
    );

    expect(new Set(info.UIAppFonts)).toEqual(new Set(fileNames));
  });

  test('names the scene delegate that Swift defines', () => {
    const [scene] =
      info.UIApplicationSceneManifest.UISceneConfigurations
        .UIWindowSceneSessionRoleApplication;
    const [className] = listCaptures(
      swift,
      /class (\w+):.*UIWindowSceneDelegate/g,
    );

    expect(scene.UISceneDelegateClassName).toBe(
      `$(PRODUCT_MODULE_NAME).${className}`,
    );
  });

  test('names launch assets that exist', () => {
    const { UIColorName, UIImageName } = info.UILaunchScreen;

    expect(listFileNames(APP_DIRECTORY, /set$/)).toEqual(
      expect.arrayContaining([
        `${UIColorName}.colorset`,
        `${UIImageName}.imageset`,
      ]),
    );
  });

  test('lets the tone continue in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['audio']);
  });

  test('registers the link scheme', () => {
    expect(info.CFBundleURLTypes).toMatchObject([
      { CFBundleURLSchemes: ['dawnate'] },
    ]);
  });

  test('explains only the permissions that the app requests', () => {
    expect(
      Object.keys(info).filter(key => key.endsWith('UsageDescription')),
    ).toEqual(USAGE_KEYS);
  });
});

test.each(['en', 'tr', 'ar'])('the permission texts exist in %s', language => {
  const strings = readText(
    `${APP_DIRECTORY}/${language}.lproj/InfoPlist.strings`,
  );

  expect(project.knownRegions).toContain(language);
  expect(listCaptures(strings, /^"(\w+)" = "[^"]+";$/gm)).toEqual(USAGE_KEYS);
});

test('the Podfile builds a handler for each requested permission', () => {
  const handlers = listCaptures(
    readText('ios/Podfile'),
    /setup_permissions\(\['(\w+)'\]\)/g,
  );

  expect(handlers.map(name => name.toUpperCase())).toEqual(
    listCaptures(readSources('src', /\.jsx?$/), /PERMISSIONS\.IOS\.(\w+)/g),
  );
});

test('the asset catalog names exactly its image files', () => {
  const catalog = readSources(APP_DIRECTORY, /Contents\.json$/);

  expect(listCaptures(catalog, /"filename" : "(.+)"/g)).toEqual(
    listFileNames(APP_DIRECTORY, /\.png$/).sort(),
  );
});

test('Swift starts the registered root component', () => {
  expect(listCaptures(swift, /withModuleName: "(\w+)"/g)).toEqual([
    appConfig.name,
  ]);
});

test('the privacy manifest declares no tracking', () => {
  expect(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking).toBe(false);
});
