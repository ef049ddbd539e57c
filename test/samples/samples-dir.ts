import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

function findSamplesDir() {
  const folder = process.env.SAMPLES_DIR;
  if (folder && ['samples', 'tools'].every((name) => existsSync(resolve(folder, name)))) {
    return resolve(folder);
  }
  throw new Error(
    `Set SAMPLES_DIR to the folder that holds samples/ and tools/. It is ${folder || 'not set'}.`,
  );
}

/** The absolute path of the folder that holds `samples/` and `tools/`. */
export const SAMPLES_DIR = findSamplesDir();

export const getSamplePath = (relativePath: string) =>
  resolve(SAMPLES_DIR, 'samples', relativePath);
