import { useLocalSearchParams } from 'expo-router';

import { BackToTimeline } from '@/features/common/back-to-timeline';
import { useLastFound } from '@/features/common/use-last-found';
import { readDraft } from '@/journal/drafts/drafts';
import { useJournalQuery } from '@/state/journal';
import { Screen } from '@/ui/screen';

import { ComposeForm } from './compose-form';

export function ComposeScreen() {
  const { draftId = '' } = useLocalSearchParams<{ draftId?: string }>();
  const draft = useLastFound(
    useJournalQuery(['drafts', 'draft', draftId], (journal) => readDraft(journal, draftId), {
      gcTime: 0,
    }),
  );

  // There is no form until the draft has loaded, so nothing blank can be autosaved over it.
  if (draft === undefined) return <Screen />;
  if (draft === null) return <BackToTimeline />;
  return <ComposeForm key={draft.id} draft={draft} />;
}
