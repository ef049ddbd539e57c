import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';

const NETWORK = ['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE'];

/** What the template and the libraries declare for features that the app does not use. */
const UNUSED = [
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.VIBRATE',
  'android.permission.WAKE_LOCK',
  // These come with expo-notifications: push, the install referrer and launcher badges.
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** The image picker will not open the camera without this, up to Android 9. */
const withStorageForOldCameras: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission'] ?? []) {
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE') {
        Object.assign(permission, { 'android:maxSdkVersion': '28' });
      }
    }
    return mod;
  });

/** Gradle merges this manifest into release builds alone, so debug builds still reach Metro. */
const withoutInRelease: ConfigPlugin<string[]> = (config, permissions) =>
  withDangerousMod(config, [
    'android',
    async (mod) => {
      const manifest = {
        $: {
          'xmlns:android': 'http://schemas.android.com/apk/res/android',
          'xmlns:tools': 'http://schemas.android.com/tools',
        },
        'uses-permission': permissions.map((name) => ({
          $: { 'android:name': name, 'tools:node': 'remove' },
        })),
      };
      const path = join(mod.modRequest.platformProjectRoot, 'app/src/release/AndroidManifest.xml');
      await XML.writeXMLAsync({ path, xml: { manifest } });
      return mod;
    },
  ]);

const withAndroidPermissions: ConfigPlugin<{ internet: boolean }> = (config, { internet }) => {
  config = AndroidConfig.Permissions.withBlockedPermissions(config, UNUSED);
  config = withStorageForOldCameras(config);
  return withoutInRelease(config, internet ? [] : NETWORK);
};

export default withAndroidPermissions;
