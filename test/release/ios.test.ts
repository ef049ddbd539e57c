import { join } from 'node:path';
import plist from '@expo/plist';
import { pickBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';

import english from '../../locales/en.json';
import { prebuild, readText } from './project';

const ASKED_FOR = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  // "Save Image" in the share sheet.
  'NSPhotoLibraryAddUsageDescription',
];
// The App Store refuses a build without these, because libraries mention their frameworks.
const NEVER_SHOWN = ['NSMotionUsageDescription', 'NSPhotoLibraryUsageDescription'];
const USAGE_KEYS = [...ASKED_FOR, ...NEVER_SHOWN].sort();

let app;
const readPlist = (file) => plist.parse(readText(app, file));

beforeAll(async () => {
  app = join(await prebuild('ios'), 'PhotoJournal');
});

test('the usage strings are our own, with none for the microphone or background location', () => {
  const strings = pickBy(readPlist('Info.plist'), (_, key) => key.endsWith('UsageDescription'));
  expect(Object.keys(strings).sort()).toEqual(USAGE_KEYS);
  expect(strings).toEqual(english.ios);
});

test.each(['de', 'es', 'ja'])('every usage string is translated into %s', (language) => {
  expect(readPlist('Info.plist').CFBundleLocalizations).toContain(language);
  const file = readText(app, `Supporting/${language}.lproj/InfoPlist.strings`);
  const lines = [...file.matchAll(/^(\w+) = "([^"]+)";$/gm)];
  expect(lines.map(([, key]) => key).sort()).toEqual(USAGE_KEYS);
  for (const [, key, text] of lines) expect(text).not.toBe(english.ios[key]);
});

test('it has no entitlement: no push and no iCloud', () => {
  expect(Object.keys(readPlist('PhotoJournal.entitlements'))).toEqual([]);
});

test('it does not run in the background, show its files or update over the air', () => {
  const info = readPlist('Info.plist');
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(info.UIFileSharingEnabled).toBeUndefined();
  expect(info.LSSupportsOpeningDocumentsInPlace).toBeUndefined();
  expect(readPlist('Supporting/Expo.plist').EXUpdatesEnabled).toBe(false);
});

test('the privacy manifest is in the build, and declares no tracking and no collected data', () => {
  const manifest = readPlist('PrivacyInfo.xcprivacy');
  expect(manifest).toMatchObject({
    NSPrivacyTracking: false,
    NSPrivacyTrackingDomains: [],
    NSPrivacyCollectedDataTypes: [],
  });
  expect(manifest.NSPrivacyAccessedAPITypes).toHaveLength(4);
  expect(readText(`${app}.xcodeproj/project.pbxproj`)).toContain(
    'PrivacyInfo.xcprivacy in Resources',
  );
});
