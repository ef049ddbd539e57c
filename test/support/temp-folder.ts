import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const folders: string[] = [];

/** A new empty folder that goes when the test file or the script ends. */
export function tempFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'photo-journal-'));
  folders.push(folder);
  return folder;
}

export function removeTempFolders() {
  for (const folder of folders.splice(0)) {
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  }
}

// Test workers get no exit event. Jest has a global hook, and Vitest's is in `clean-up.ts`.
process.once('exit', removeTempFolders);
(globalThis as { afterAll?: (hook: () => void) => void }).afterAll?.(removeTempFolders);
