import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { vi } from 'vitest';

import { tempFolder } from '../support/temp-folder';
import { createExpoFileSystem } from './expo-file-system';

/** Loads one adapter afresh, on an `os` whose native `libraries` are mocks. */
export async function loadAdapter(name, os, libraries = {}) {
  const root = join(tempFolder(), 'the app');
  mkdirSync(join(root, 'tmp'), { recursive: true });
  const { modern, legacy, folderAt } = createExpoFileSystem(os, root);
  const swift = {
    excludeFromBackup: vi.fn(),
    hasCamera: vi.fn(async () => true),
    inspectPicture: vi.fn(),
  };
  const reloadAppAsync = vi.fn();
  const mocks = {
    'react-native': { Platform: { OS: os } },
    expo: { requireNativeModule: () => swift, reloadAppAsync },
    'expo-file-system': modern,
    'expo-file-system/legacy': legacy,
    ...libraries,
  };
  vi.resetModules();
  for (const [library, mock] of Object.entries(mocks)) vi.doMock(library, () => mock);

  return {
    ...(await import(`../../src/native/${name}.ts`)),
    ...modern,
    legacy,
    swift,
    reloadAppAsync,
    root,
    folderAt: (path) => folderAt(join(root, path)),
    has: (path) => existsSync(join(root, path)),
    /** Writes a file anywhere in the app's container, and gives its URI. */
    put(path, content = 'content') {
      mkdirSync(dirname(join(root, path)), { recursive: true });
      writeFileSync(join(root, path), content);
      return pathToFileURL(join(root, path)).href;
    },
  };
}
