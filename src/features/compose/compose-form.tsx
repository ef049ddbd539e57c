import { useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { PhotoSource } from '@/device/camera';
import { LeaveGuard } from '@/features/common/leave-guard';
import { goBack, openTimeline, type ReturnTarget } from '@/features/common/navigation';
import { useIsLocked } from '@/features/lock/lock-context';
import { capturePhoto } from '@/journal/drafts/capture';
import type { Draft } from '@/journal/drafts/draft';
import { discardDraft } from '@/journal/drafts/drafts';
import { saveDraft, writingProblem } from '@/journal/drafts/save';
import { describeError, useAction } from '@/state/action';
import { useDevice } from '@/state/device';
import { Button } from '@/ui/button';
import { TopBar } from '@/ui/headers';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TrashButton } from '@/ui/trash-button';

import { ContextChip } from './context-chip';
import { DayControl } from './day-control';
import { DraftPhoto } from './draft-photo';
import { MoodRow } from './mood-row';
import { NoteField } from './note-field';
import { useWriting } from './use-writing';

export function ComposeForm({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const writing = useWriting(draft);
  const { returnTo } = useLocalSearchParams<{ returnTo?: ReturnTarget }>();
  const isLocked = useIsLocked();
  const [problem, setProblem] = useState<ReturnType<typeof writingProblem>>(null);
  const finished = useRef(false);

  const replacePhoto = useAction((journal, source: PhotoSource) =>
    capturePhoto(journal, source, { draftId: draft.id }),
  );
  const discard = useAction(discardDraft, () => {
    finished.current = true;
    goBack();
  });
  const save = useAction(
    (journal) => saveDraft(journal, draft.id, writing.read()),
    () => {
      if (finished.current) return;
      finished.current = true;
      feedback.haptic('success');
      feedback.toast(t('compose.saved'), 'done');
      if (draft.kind === 'new' && returnTo !== 'calendar') openTimeline(draft.dayKey);
      else goBack();
    },
  );

  function trySave() {
    const found = writingProblem(draft, writing.read());
    setProblem(found);
    if (found === 'moodMissing') Keyboard.dismiss();
    if (!found) save.mutate();
  }

  const change: typeof writing.change = (changes) => {
    writing.change(changes);
    if (problem) setProblem(writingProblem(draft, writing.read()));
  };

  const leaveGuard = (
    <LeaveGuard
      enabled={Boolean(writing.autosaveError)}
      isFinished={() => finished.current}
      title={t('compose.leaveTitle')}
      message={t('compose.leaveMessage')}
      confirmLabel={t('compose.leave')}
    />
  );
  // Only the fields unmount: after a failed autosave, `writing` has the only copy of the note.
  if (isLocked) return leaveGuard;

  const error = save.error ?? writing.autosaveError;
  const notice = problem ? t(`errors.${problem}`) : error ? describeError(t, error) : null;
  return (
    <Screen
      header={
        <TopBar leave="close" onLeave={goBack} center={<DayControl draft={draft} />}>
          {draft.kind === 'new' && (
            <TrashButton
              label={t('compose.discardDraft')}
              title={t('compose.discardTitle')}
              message={t('compose.discardMessage')}
              confirmLabel={t('common.discard')}
              onConfirm={() => discard.mutate(draft.id)}
            />
          )}
        </TopBar>
      }
      footer={
        <>
          {notice ? (
            <Notice variant="caption" centered>
              {notice}
            </Notice>
          ) : null}
          <Button
            label={t('compose.save')}
            busy={save.isPending || replacePhoto.isPending}
            onPress={trySave}
          />
        </>
      }
    >
      <DraftPhoto
        photo={draft.photo}
        isReplacing={replacePhoto.isPending}
        isCameraDenied={replacePhoto.data === 'denied'}
        onReplace={replacePhoto.mutate}
      />
      <MoodRow
        getInitialMood={() => writing.read().mood}
        highlighted={problem === 'moodMissing'}
        onChange={(mood) => change({ mood })}
      />
      <NoteField
        getInitialNote={() => writing.read().note}
        limit={draft.noteLimit}
        onChange={(note) => change({ note })}
      />
      <ContextChip draftId={draft.id} isNew={draft.kind === 'new'} context={draft.context} />
      {leaveGuard}
    </Screen>
  );
}
