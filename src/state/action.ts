import { useMutation } from '@tanstack/react-query';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { JournalError } from '@/journal/errors';
import type { Journal } from '@/journal/journal';

import { useJournal } from './journal';

export const describeError = (t: TFunction, error: unknown): string =>
  t(`errors.${error instanceof JournalError ? error.problem : 'unexpected'}`);

/** Something that the user does to the journal. A failure always shows as a toast. */
export function useAction<Input = void, Result = unknown>(
  act: (journal: Journal, input: Input) => Promise<Result>,
  onDone?: (result: Result, input: Input) => void,
) {
  const { t } = useTranslation();
  const journal = useJournal();
  return useMutation({
    mutationFn: (input: Input) => act(journal, input),
    onSuccess: (result, input) => onDone?.(result, input),
    onError: (error) => journal.device.feedback.toast(describeError(t, error), 'error'),
  });
}
