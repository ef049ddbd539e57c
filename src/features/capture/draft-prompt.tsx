import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getComposeRoute, goBack } from '@/features/common/navigation';
import { Photo } from '@/features/common/photo';
import { useFormat } from '@/i18n/locale';
import type { Draft } from '@/journal/drafts/draft';
import { discardDraft } from '@/journal/drafts/drafts';
import { useAction } from '@/state/action';
import { useToday } from '@/state/today';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { TopBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { radius, space } from '@/ui/theme';

interface Props {
  draft: Pick<Draft, 'id' | 'dayKey' | 'thumb'>;
  onDiscarded: () => void;
}

/** A screen rather than a sheet, because iOS cannot open the camera while a sheet is closing. */
export function DraftPrompt({ draft, onDiscarded }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const discard = useAction(discardDraft, onDiscarded);
  return (
    <Screen
      header={<TopBar leave="close" onLeave={goBack} />}
      footer={
        <>
          <Button
            label={t('capture.continueDraft')}
            onPress={() => router.replace(getComposeRoute(draft.id))}
          />
          <Button
            kind="secondary"
            label={t('common.discard')}
            busy={discard.isPending}
            onPress={() => discard.mutate(draft.id)}
          />
        </>
      }
    >
      <EmptyState
        picture={
          <View style={styles.draft}>
            {draft.thumb && (
              <Photo path={draft.thumb} label={t('compose.photo')} style={styles.photo} />
            )}
            <Text variant="label">{format.relativeDay(draft.dayKey, today)}</Text>
          </View>
        }
        title={t('capture.draftTitle')}
        message={t('capture.draftMessage')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  draft: { alignItems: 'center', gap: space.sm },
  photo: { width: 160, height: 160, borderRadius: radius.lg },
});
