import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { mergeImport, replaceWithImport } from '@/journal/import/apply';
import { prepareImport } from '@/journal/import/prepare';
import type { ImportRequest } from '@/journal/import/prepared';

import type { FileContent } from './archives';
import type { TestJournal } from './journal';
import { tempFolder } from './temp-folder';

export const NO_PROMPTS: ImportRequest = {
  askPassword: () => Promise.reject(new Error('Unexpected call to askPassword')),
  requestMoodMapping: () => Promise.reject(new Error('Unexpected call to requestMoodMapping')),
};

/** Reads `content` as an import. The file has no extension, so only its content identifies it. */
export async function prepareFile(
  journal: TestJournal,
  content: FileContent,
  request: Partial<ImportRequest> = {},
) {
  const path = join(tempFolder(), 'file');
  writeFileSync(path, content);
  journal.device.controls.pickedFile = path;
  return (await prepareImport(journal, { ...NO_PROMPTS, ...request }))!;
}

export const mergeFile = async (
  journal: TestJournal,
  content: FileContent,
  request?: Partial<ImportRequest>,
) => mergeImport(journal, await prepareFile(journal, content, request));

export const replaceWithFile = async (journal: TestJournal, content: FileContent) =>
  replaceWithImport(journal, await prepareFile(journal, content));
