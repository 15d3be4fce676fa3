import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import appConfig from '../../../app.json';
import { TONE_IDS } from '../../../src/domain/tones.js';
import {
  listCaptures,
  listFiles,
  readSources,
  readText,
} from './projectFiles.js';

const MAIN_DIRECTORY = 'android/app/src/main';
const NOTIFEE_DIRECTORY =
  'node_modules/@notifee/react-native/android/src/main/java/io/invertase/notifee';

// Each permission beside the call that needs it.
const PERMISSION_USES = {
  ACCESS_NETWORK_STATE: 'NetInfo.addEventListener',
  ACTIVITY_RECOGNITION: 'ANDROID.ACTIVITY_RECOGNITION',
  BILLING: 'react-native-iap',
  CAMERA: 'react-native-vision-camera',
  FOREGROUND_SERVICE: 'asForegroundService',
  FOREGROUND_SERVICE_SYSTEM_EXEMPTED: 'asForegroundService',
  INTERNET: 'axios',
  POST_NOTIFICATIONS: 'notifee.requestPermission',
  RECEIVE_BOOT_COMPLETED: 'saveDirectBootRing',
  SCHEDULE_EXACT_ALARM: 'SET_ALARM_CLOCK',
  USE_EXACT_ALARM: 'SET_ALARM_CLOCK',
  USE_FULL_SCREEN_INTENT: 'fullScreenAction',
  VIBRATE: 'Vibration.vibrate',
  WAKE_LOCK: '@notifee/react-native',
};

const javaScript = readSources('src', /\.jsx?$/);
const kotlin = readSources(MAIN_DIRECTORY, /\.kt$/);
const xml = readSources(MAIN_DIRECTORY, /\.xml$/);
const { manifest } = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
}).parse(readText(`${MAIN_DIRECTORY}/AndroidManifest.xml`));

function findComponent(name) {
  const { activity, receiver, service } = manifest.application;
  return [activity, receiver, service].flat().find(item => item.name === name);
}

function listActions(component) {
  return component['intent-filter'].action.map(({ name }) =>
    name.split('.').at(-1),
  );
}

/** Lists every resource as "type/name". */
function listResources() {
  const files = listFiles(`${MAIN_DIRECTORY}/res`, /\.\w+$/).map(filePath => {
    const { dir, name } = path.parse(filePath);
    return `${path.basename(dir).split('-')[0]}/${name}`;
  });
  const values = [...xml.matchAll(/<(color|string|style) name="(\w+)"/g)].map(
    ([, type, name]) => `${type}/${name}`,
  );
  return [...files, ...values, ...TONE_IDS.map(toneId => `raw/${toneId}`)];
}

test.each(listFiles(MAIN_DIRECTORY, /\.xml$/))(
  '%s is well-formed',
  filePath => {
    expect(XMLValidator.validate(readText(filePath))).toBe(true);
  },
);

describe('the manifest', () => {
  test('declares exactly the permissions that the code needs', () => {
    const declared = manifest['uses-permission']
      .filter(permission => permission.node !== 'remove')
      .map(({ name }) => name.split('.').at(-1));
    const needed = Object.keys(PERMISSION_USES).filter(name =>
      javaScript.includes(PERMISSION_USES[name]),
    );
    const requested = listCaptures(javaScript, /PERMISSIONS\.ANDROID\.(\w+)/g);

    expect(new Set(declared)).toEqual(new Set([...needed, ...requested]));
  });

  test('names exactly the components that Kotlin defines', () => {
    expect(listCaptures(xml, /android:name="\.(\w+)"/g)).toEqual(
      listCaptures(
        kotlin,
        /class (\w+) : (?:Application|ReactActivity|BroadcastReceiver)\(/g,
      ),
    );
  });

  test("replaces notifee's three-minute service type", () => {
    expect(findComponent('app.notifee.core.ForegroundService')).toMatchObject({
      foregroundServiceType: 'systemExempted',
      replace: 'android:foregroundServiceType',
    });
  });

  test('does not let another app send notification actions', () => {
    expect(
      findComponent('app.notifee.core.NotificationReceiverActivity'),
    ).toMatchObject({
      exported: 'false',
      replace: 'android:exported',
    });
  });

  test('replans after a reboot, an update and a clock or zone change', () => {
    expect(listActions(findComponent('.ReplanReceiver'))).toEqual([
      'BOOT_COMPLETED',
      'MY_PACKAGE_REPLACED',
      'TIME_SET',
      'TIMEZONE_CHANGED',
    ]);
  });

  test('starts a receiver before the first unlock', () => {
    const receiver = findComponent('.DirectBootReceiver');

    expect(receiver.directBootAware).toBe('true');
    expect(listActions(receiver)).toContain('LOCKED_BOOT_COMPLETED');
  });

  test('does not show the app over the lock screen permanently', () => {
    expect(findComponent('.MainActivity')).not.toHaveProperty('showWhenLocked');
  });

  test.each([
    ['allowBackup', 'false'],
    ['supportsRtl', 'true'],
  ])('sets %s to %s', (name, expected) => {
    expect(manifest.application[name]).toBe(expected);
  });

  test('registers the link scheme', () => {
    expect(listCaptures(xml, /android:scheme="(\w+)"/g)).toEqual(['dawnate']);
  });
});

test('every resource that XML, Kotlin or JavaScript names exists', () => {
  const references = [
    ...listCaptures(xml, /@(\w+\/\w+)/g),
    ...listCaptures(kotlin, /\bR\.(\w+\.\w+)/g).map(name =>
      name.replace('.', '/'),
    ),
    ...listCaptures(kotlin, /\/(raw\/\w+)/g),
    ...listCaptures(javaScript, /SMALL_ICON = '(\w+)'/g).map(
      name => `drawable/${name}`,
    ),
  ];

  expect(listResources()).toEqual(expect.arrayContaining(references));
});

test('Gradle packages the fonts and tones from src/assets', () => {
  const gradle = readText('android/app/build.gradle');

  expect(listCaptures(gradle, /"src\/assets\/(\w+)"/g)).toEqual([
    'fonts',
    'tones',
  ]);
  expect(gradle).toContain('preBuild.dependsOn(copyFonts, copyTones)');
});

test.each(['NotifeeInitProvider', 'NotifeeEventSubscriber'])(
  'the patched %s acquires a wake lock',
  className => {
    const java = readText(`${NOTIFEE_DIRECTORY}/${className}.java`);

    expect(java).toContain('NotifeeReactUtils.acquireWakeLock(');
  },
);

describe('JavaScript and Kotlin agree on', () => {
  test("the native module's name", () => {
    expect(listCaptures(javaScript, /{ (\w+) } = NativeModules/g)).toEqual(
      listCaptures(kotlin, /val NAME = "(\w+)"/g),
    );
  });

  test("the native module's methods", () => {
    expect(listCaptures(javaScript, /AlarmSupport\.(\w+)\(/g)).toEqual(
      listCaptures(kotlin, /@ReactMethod\s+fun (\w+)/g),
    );
  });

  test('the backstop channel id', () => {
    expect(
      listCaptures(javaScript, /CHANNEL_IDS = .*backstop: '(\w+)'/g),
    ).toEqual(listCaptures(kotlin, /val ID = "(\w+)"/g));
  });

  test('the headless task key', () => {
    expect(
      listCaptures(readText('index.js'), /registerHeadlessTask\('(\w+)'/g),
    ).toEqual(listCaptures(kotlin, /taskKey = "(\w+)"/g));
  });

  test('the root component name', () => {
    expect(listCaptures(kotlin, /getMainComponentName.*"(\w+)"/g)).toEqual([
      appConfig.name,
    ]);
  });
});
