import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { mergeImport, replaceWithImport, type ImportResult } from '@/journal/import/apply';
import { discardImport, prepareImport } from '@/journal/import/prepare';
import type { PreparedImport } from '@/journal/import/prepared';
import { summariseImport, type ImportSummary } from '@/journal/import/summary';
import type { Job } from '@/journal/import/job';
import type { Journal } from '@/journal/journal';
import type { CustomMood, MoodMapping } from '@/journal/other-apps/custom-moods';
import { useJournal } from '@/state/journal';

import { useJob } from './use-job';

/** `mergeAll` also takes a damaged backup's entries that lack their photos. */
export type ImportChoice = 'merge' | 'mergeAll' | 'replace';

type ImportStep =
  | { name: 'start' | 'reading' | 'writing' }
  | { name: 'password'; lastWasWrong: boolean; answer: (password: string) => void }
  | {
      name: 'moodMapping';
      customMoods: readonly CustomMood[];
      answer: (mapping: MoodMapping) => void;
    }
  | {
      name: 'summary';
      prepared: PreparedImport;
      summary: ImportSummary;
      answer: (choice: ImportChoice) => void;
    }
  | { name: 'done'; result: ImportResult }
  | { name: 'failed'; error: unknown };

function apply(journal: Journal, prepared: PreparedImport, choice: ImportChoice, job: Job) {
  if (choice === 'replace') return replaceWithImport(journal, prepared, job);
  const { entries, damage } = prepared;
  const bare = choice === 'mergeAll' && damage ? [...damage.missing, ...damage.unreadable] : [];
  return mergeImport(journal, { ...prepared, entries: [...entries, ...bare] }, job);
}

/** An import from the picker to its result. Null if no file was picked. */
async function runImport(journal: Journal, job: Required<Job>, show: (step: ImportStep) => void) {
  /** Shows a step and waits for the user's answer to it. */
  const ask = <Answer>(step: (answer: (value: Answer) => void) => ImportStep) =>
    new Promise<Answer>((resolve, reject) => {
      if (job.signal.aborted) return reject(new Error('Cancelled'));
      job.signal.addEventListener('abort', reject);
      show(step(resolve));
    });

  async function askPassword(lastWasWrong: boolean) {
    const password = await ask<string>((answer) => ({ name: 'password', lastWasWrong, answer }));
    show({ name: 'reading' });
    return password;
  }

  async function requestMoodMapping(customMoods: readonly CustomMood[]) {
    const mapping = await ask<MoodMapping>((answer) => ({
      name: 'moodMapping',
      customMoods,
      answer,
    }));
    show({ name: 'reading' });
    return mapping;
  }

  show({ name: 'reading' });
  const prepared = await prepareImport(journal, { ...job, askPassword, requestMoodMapping });
  if (!prepared) return null;
  try {
    const summary = await summariseImport(journal, prepared);
    const choice = await ask<ImportChoice>((answer) => ({
      name: 'summary',
      prepared,
      summary,
      answer,
    }));
    job.onProgress(0);
    show({ name: 'writing' });
    return await apply(journal, prepared, choice, job);
  } finally {
    await discardImport(journal.device, prepared);
  }
}

export function useImport() {
  const { t } = useTranslation();
  const journal = useJournal();
  const { percent, start, cancel } = useJob();
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  function chooseFile() {
    const job = start();
    runImport(journal, job, setStep).then(
      (result) => {
        if (result) journal.device.feedback.toast(t('backup.import.finished'), 'done');
        setStep(result ? { name: 'done', result } : { name: 'start' });
      },
      (error: unknown) =>
        setStep(job.signal.aborted ? { name: 'start' } : { name: 'failed', error }),
    );
  }

  return { step, percent, chooseFile, cancel };
}
