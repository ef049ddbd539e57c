import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { firstLine } from '@/domain/note';
import { openEntry } from '@/features/common/navigation';
import { Thumbnail } from '@/features/common/thumbnail';
import { useFormat } from '@/i18n/locale';
import { readMemories, type Memory } from '@/journal/entries/memories';
import { useJournalQuery } from '@/state/journal';
import { useSettings } from '@/state/settings';
import { useToday } from '@/state/today';
import { LinkCard } from '@/ui/link-card';
import { space } from '@/ui/theme';

/** Narrow enough for the next card to show on the smallest phone. */
const CARD_WIDTH = 268;

export function MemoryCards() {
  const { t } = useTranslation();
  const today = useToday();
  const enabled = useSettings().memoriesEnabled;
  const memories = useJournalQuery(
    ['entries', 'memories', today],
    (journal) => readMemories(journal, today),
    { enabled },
  );

  if (!enabled || !memories?.[0]) return null;
  if (memories.length === 1) return <MemoryCard {...memories[0]} />;
  return (
    <ScrollView
      horizontal
      role="group"
      aria-label={t('memories.title')}
      showsHorizontalScrollIndicator={false}
      snapToInterval={CARD_WIDTH + space.sm}
      decelerationRate="fast"
      style={styles.edgeToEdge}
      contentContainerStyle={styles.cards}
    >
      {memories.map((memory) => (
        <View key={memory.entry.id} style={styles.card}>
          <MemoryCard {...memory} />
        </View>
      ))}
    </ScrollView>
  );
}

function MemoryCard({ yearsAgo, entry }: Memory) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <LinkCard
      picture={<Thumbnail entry={entry} style={StyleSheet.absoluteFill} />}
      title={yearsAgo === 0 ? t('memories.monthAgo') : t('memories.yearsAgo', { count: yearsAgo })}
      detail={firstLine(entry.note) || format.day(entry.dayKey, 'withYear')}
      onPress={() => openEntry(entry.id)}
    />
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { marginHorizontal: -space.page },
  cards: { paddingHorizontal: space.page, gap: space.sm },
  card: { width: CARD_WIDTH },
});
