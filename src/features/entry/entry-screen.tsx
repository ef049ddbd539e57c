import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { Entry } from '@/domain/entry';
import { useStartCapture } from '@/features/capture/use-start-capture';
import { BackToTimeline } from '@/features/common/back-to-timeline';
import { goBack, openCompose } from '@/features/common/navigation';
import { useLastFound } from '@/features/common/use-last-found';
import { startEdit } from '@/journal/drafts/edits';
import { deleteEntry } from '@/journal/entries/entries';
import { readPlacedEntry, type PlacedEntry } from '@/journal/entries/neighbours';
import { useAction } from '@/state/action';
import { useDevice } from '@/state/device';
import { useJournalQuery } from '@/state/journal';
import { Button, IconButton } from '@/ui/button';
import { TopBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Swipeable } from '@/ui/swipeable';
import { space } from '@/ui/theme';
import { TrashButton } from '@/ui/trash-button';

import { DayMoments } from './day-moments';
import { EntryPhoto } from './entry-photo';
import { EntryText } from './entry-text';
import { NeighbourLinks } from './neighbour-links';
import { PendingEdit } from './pending-edit';

export function EntryScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const placed = useLastFound(
    useJournalQuery(['entries', 'placed', id], (journal) => readPlacedEntry(journal, id)),
  );
  if (placed === undefined) return <Screen />;
  return placed ? <EntryPage {...placed} /> : <BackToTimeline />;
}

function EntryPage({ entry, day, older, newer }: PlacedEntry) {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const scroll = useRef<ScrollView>(null);
  const startCapture = useStartCapture();
  const edit = useAction(startEdit, (_, id) => openCompose(id));
  const remove = useAction(deleteEntry, () => {
    feedback.toast(t('entry.deleted'), 'done');
    goBack();
  });

  function turnTo({ id }: Entry) {
    scroll.current?.scrollTo({ y: 0, animated: false });
    router.setParams({ id });
  }

  return (
    <Screen
      layout="bleed"
      scrollRef={scroll}
      header={
        <TopBar leave="back" onLeave={goBack}>
          <IconButton
            label={t('entry.edit')}
            icon={Pencil}
            size={20}
            onPress={() => edit.mutate(entry.id)}
          />
          <TrashButton
            label={t('entry.delete')}
            title={t('entry.deleteTitle')}
            message={t('entry.deleteMessage')}
            confirmLabel={t('entry.delete')}
            onConfirm={() => remove.mutate(entry.id)}
          />
        </TopBar>
      }
      footer={
        <Button
          kind="secondary"
          icon={Plus}
          label={t('common.addMoment')}
          onPress={() => startCapture({ dayKey: entry.dayKey })}
        />
      }
    >
      <Swipeable
        onPrevious={older ? () => turnTo(older) : undefined}
        onNext={newer ? () => turnTo(newer) : undefined}
        style={styles.page}
      >
        <PendingEdit entryId={entry.id} />
        <EntryPhoto entry={entry} />
        <View style={styles.text}>
          <EntryText entry={entry} />
          {day.length > 1 && <DayMoments day={day} currentId={entry.id} onChoose={turnTo} />}
          <NeighbourLinks older={older} newer={newer} onChoose={turnTo} />
        </View>
      </Swipeable>
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  text: { flexGrow: 1, paddingHorizontal: space.page, paddingTop: space.page, gap: space.lg },
});
