import type { ExpoConfig } from 'expo/config';

import { expo } from '../../app.json';

const release: ExpoConfig = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../../'));

/** The release's configuration under its own identity, so the two never share a journal. */
export default {
  ...release,
  name: 'Journal Dev',
  scheme: `${release.scheme}-dev`,
  ios: { ...release.ios, bundleIdentifier: `${release.ios?.bundleIdentifier}.dev` },
  android: { ...release.android, package: `${release.android?.package}.dev` },
} satisfies ExpoConfig;
