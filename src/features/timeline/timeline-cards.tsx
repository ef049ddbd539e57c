import { StyleSheet, View } from 'react-native';

import { BackupReminder } from '@/features/backup/backup-reminder';
import { MemoryCards } from '@/features/memories/memory-cards';
import { space } from '@/ui/theme';

/** What stands above the newest entry. Each card decides for itself whether it has anything to say. */
export function TimelineCards() {
  return (
    <View style={styles.cards}>
      <MemoryCards />
      <BackupReminder />
    </View>
  );
}

const styles = StyleSheet.create({ cards: { paddingHorizontal: space.page, gap: space.sm } });
