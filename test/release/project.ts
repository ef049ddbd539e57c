import { execFile } from 'node:child_process';
import { cpSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { tempFolder } from '../support/temp-folder';

export const ROOT = join(__dirname, '../..');

const INPUTS = ['package.json', 'assets', 'locales', 'plugins', 'modules'];
const PHONE_INPUTS = ['dev/phone/package.json', 'dev/phone/app.config.ts'];

export const readText = (...path) => readFileSync(join(...path), 'utf8');

async function run(bin, args, cwd) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' };
  const command = join(ROOT, 'node_modules/.bin', bin);
  return (await promisify(execFile)(command, args, { cwd, env })).stdout;
}

/** Generates a native project from a copy of the configuration, and gives its folder. */
export async function prebuild(platform, { entry = '.', editAppJson = (text) => text } = {}) {
  const copy = tempFolder();
  for (const input of [...INPUTS, ...PHONE_INPUTS]) {
    cpSync(join(ROOT, input), join(copy, input), { recursive: true });
  }
  writeFileSync(join(copy, 'app.json'), editAppJson(readText(ROOT, 'app.json')));
  symlinkSync(join(ROOT, 'node_modules'), join(copy, 'node_modules'), 'junction');
  await run('expo', ['prebuild', '--no-install', '--platform', platform], join(copy, entry));
  return join(copy, entry, platform);
}

/** The packages that Gradle or CocoaPods would be told to link. */
export async function autolinked(platform, entry = '.') {
  const ask = async (command, name) => {
    const args = [command, '--json', '--platform', name];
    return JSON.parse(await run('expo-modules-autolinking', args, join(ROOT, entry)));
  };
  const { modules } = await ask('resolve', platform === 'ios' ? 'apple' : platform);
  const { dependencies } = await ask('react-native-config', platform);
  const names = [...modules.map((module) => module.packageName), ...Object.keys(dependencies)];
  return [...new Set(names)].sort();
}
