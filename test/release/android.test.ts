import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { XML } from 'expo/config-plugins';
import { beforeAll, expect, test } from 'vitest';

import { autolinked, prebuild, readText, ROOT } from './project';

const readXml = (...path) => XML.readXMLAsync({ path: join(...path) });

let android, libraries;

beforeAll(async () => {
  [android, libraries] = await Promise.all([prebuild('android'), autolinked('android')]);
});

/** Merges as Gradle does: the build type's manifest wins over the app's, and that over a library's. */
async function permissionsOf(project, buildType) {
  const manifests = [
    ...libraries.flatMap((name) =>
      ['AndroidManifest.xml', 'AndroidManifestNew.xml'].map((file) =>
        join(ROOT, 'node_modules', name, 'android/src/main', file),
      ),
    ),
    ...['main', buildType].map((set) => join(project, 'app/src', set, 'AndroidManifest.xml')),
  ];
  const merged = {};
  for (const file of manifests.filter(existsSync)) {
    for (const { $ } of (await readXml(file)).manifest['uses-permission'] ?? []) {
      const name = $['android:name'].replace('android.permission.', '');
      if ($['tools:node'] === 'remove') delete merged[name];
      else merged[name] = $;
    }
  }
  return merged;
}

const applicationOf = async (project) =>
  (await readXml(project, 'app/src/main/AndroidManifest.xml')).manifest.application[0];

test('a release has only the permissions that the app uses, and no network', async () => {
  const permissions = await permissionsOf(android, 'release');
  expect(Object.keys(permissions).sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    // expo-screen-capture fails at launch without it.
    'DETECT_SCREEN_CAPTURE',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(permissions.WRITE_EXTERNAL_STORAGE).toMatchObject({
    'android:maxSdkVersion': '28',
    'tools:replace': 'android:maxSdkVersion',
  });
});

test('the internet option gives a release the network back', async () => {
  const online = await prebuild('android', {
    editAppJson: (text) => text.replace('"internet": false', '"internet": true'),
  });
  expect(await permissionsOf(online, 'release')).toHaveProperty('INTERNET');
});

test('the development build reaches Metro, and installs beside a release', async () => {
  const development = await prebuild('android', { entry: 'dev/phone' });
  const idOf = (project) => /applicationId '(.+)'/.exec(readText(project, 'app/build.gradle'))[1];
  expect(await permissionsOf(development, 'debug')).toHaveProperty('INTERNET');
  expect(idOf(development)).toBe(`${idOf(android)}.dev`);
});

test('nothing goes to a cloud backup, and the journal goes to a new phone', async () => {
  expect((await applicationOf(android)).$).toMatchObject({
    'android:allowBackup': 'false',
    'tools:replace': 'android:allowBackup',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  const file = await readXml(android, 'app/src/main/res/xml/data_extraction_rules.xml');
  const { 'cloud-backup': cloud, 'device-transfer': transfer } = file['data-extraction-rules'];
  expect(cloud[0].include).toBeUndefined();
  expect(cloud[0].exclude).toContainEqual({ $: { domain: 'file', path: '.' } });
  expect(transfer).toEqual([{ include: [{ $: { domain: 'file', path: 'data' } }] }]);
});

test('over-the-air updates are off and Firebase has no project', async () => {
  expect((await applicationOf(android))['meta-data']).toContainEqual({
    $: { 'android:name': 'expo.modules.updates.ENABLED', 'android:value': 'false' },
  });
  expect(readText(android, 'app/build.gradle')).not.toContain('google-services');
});

test('it has a themed icon, a notification icon and a dark splash screen', () => {
  const res = join(android, 'app/src/main/res');
  expect(readText(res, 'mipmap-anydpi-v26/ic_launcher.xml')).toContain('<monochrome');
  expect(existsSync(join(res, 'drawable-xxxhdpi/notification_icon.png'))).toBe(true);
  expect(readText(res, 'values-night/colors.xml')).toContain('#171310');
});
