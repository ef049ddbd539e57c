import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { dependencies } from '../../package.json';
import { autolinked, readText, ROOT } from './project';

describe.each(['ios', 'android'])('on %s', (platform) => {
  let linked;
  beforeAll(async () => {
    linked = await autolinked(platform);
  });

  test('every dependency with native code autolinks', () => {
    const signs = platform === 'ios' ? ['ios', 'apple'] : ['android/src'];
    const native = Object.keys(dependencies).filter((name) =>
      signs.some((sign) => existsSync(join(ROOT, 'node_modules', name, sign))),
    );
    expect(native).toContain('@op-engineering/op-sqlite');
    // On Android, burnt leaves its own module unused and calls React Native's toast.
    const unlinked = platform === 'android' ? ['burnt'] : [];
    expect(native.filter((name) => !linked.includes(name))).toEqual(unlinked);
    expect(linked.includes('journal-ios')).toBe(platform === 'ios');
  });

  test('the development build links the same modules', async () => {
    expect(await autolinked(platform, 'dev/phone')).toEqual(linked);
  });
});

test('no package does analytics, crash reporting, advertising or over-the-air updates', () => {
  const unwanted =
    /analytics|amplitude|mixpanel|posthog|@segment\/|appsflyer|admob|mobile-ads|fbsdk|firebase|sentry|bugsnag|crashlytics|datadog|newrelic|code-?push|expo-(updates|insights|observe|app-metrics)/;
  const installed = Object.keys(JSON.parse(readText(ROOT, 'package-lock.json')).packages);
  expect(installed).toContain('node_modules/expo');
  expect(installed.filter((name) => unwanted.test(name))).toEqual([]);
});
