import { LegendList } from '@legendapp/list/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { isDayKey, type MonthKey } from '@/domain/days';
import { useStartCapture } from '@/features/capture/use-start-capture';
import { ROW_HEIGHT } from '@/features/common/entry-row';
import { useFormat } from '@/i18n/locale';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { TimelineCards } from './timeline-cards';
import { TimelineRow } from './timeline-row';
import { useTimeline, type Jump, type TimelineItem } from './use-timeline';

const keyOf = ({ entry, month }: TimelineItem) => entry?.id ?? month;
const typeOf = ({ entry }: TimelineItem) => (entry ? 'entry' : 'month');

/** A month's header moves when a page adds to its month, so only entries hold the list still. */
const HOLD_ENTRIES_STILL = {
  data: true,
  shouldRestorePosition: ({ entry }: TimelineItem) => Boolean(entry),
};

interface Props {
  jump: Jump;
  onMonthInView: (month: MonthKey) => void;
}

export function TimelineList({ jump, onMonthInView }: Props) {
  const format = useFormat();
  const startCapture = useStartCapture();
  const { items, showCards, loadOlder, loadNewer } = useTimeline(jump);
  const [revealedId, setRevealedId] = useState<string | null>(null);
  const [held, setHeld] = useState(false);
  const [listHeight, setListHeight] = useState(0);

  // Without this padding, a short oldest month could not scroll to the top of the viewport.
  const isMonthJump = jump.to !== null && !isDayKey(jump.to);
  const paddingBottom = isMonthJump ? Math.max(0, listHeight - ROW_HEIGHT) : space.lg;

  if (!items) return null;
  return (
    <LegendList
      data={items}
      extraData={[revealedId, format]}
      keyExtractor={keyOf}
      getItemType={typeOf}
      estimatedItemSize={ROW_HEIGHT}
      recycleItems
      renderItem={({ item: { entry, month } }) =>
        entry ? (
          <TimelineRow
            entry={entry}
            revealed={entry.id === revealedId}
            onReveal={setRevealedId}
            onHold={setHeld}
            onAdd={startCapture}
          />
        ) : (
          <Text variant="subheading" color="muted" role="heading" style={styles.month}>
            {format.month(month, 'withYear')}
          </Text>
        )
      }
      ListHeaderComponent={showCards ? TimelineCards : null}
      maintainVisibleContentPosition={HOLD_ENTRIES_STILL}
      onFirstVisibleItemChanged={({ item }) => onMonthInView(item.month)}
      onStartReached={loadNewer}
      onStartReachedThreshold={2}
      onEndReached={loadOlder}
      onEndReachedThreshold={2}
      onUserScroll={() => held || setRevealedId(null)}
      scrollEnabled={!held}
      showsVerticalScrollIndicator={false}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      contentContainerStyle={{ paddingBottom }}
    />
  );
}

const styles = StyleSheet.create({
  month: { fontSize: 17, paddingHorizontal: space.page, paddingTop: space.md, paddingBottom: 2 },
});
