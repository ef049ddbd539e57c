import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { openCompose } from '@/features/common/navigation';
import { discardDraft } from '@/journal/drafts/drafts';
import { hasPendingEdit } from '@/journal/drafts/edits';
import { useAction } from '@/state/action';
import { useJournalQuery } from '@/state/journal';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space, themedStyles } from '@/ui/theme';

/** Offers the changes that an earlier edit left unsaved. */
export function PendingEdit({ entryId }: { entryId: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const discard = useAction(discardDraft);
  const pending = useJournalQuery(['drafts', 'pendingEdit', entryId], (journal) =>
    hasPendingEdit(journal, entryId),
  );
  if (!pending) return null;
  return (
    <Card style={styles.card}>
      <Text>{t('entry.pendingEdit')}</Text>
      <View style={styles.actions}>
        <Button
          kind="quiet"
          label={t('entry.continueEditing')}
          onPress={() => openCompose(entryId)}
        />
        <Button kind="quiet" label={t('common.discard')} onPress={() => discard.mutate(entryId)} />
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    marginHorizontal: space.page,
    marginBottom: space.md,
    paddingBottom: space.xs,
    gap: 0,
    backgroundColor: colors.accentSoft,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    marginHorizontal: -space.md,
  },
}));
