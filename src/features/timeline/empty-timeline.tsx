import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useStartCapture } from '@/features/capture/use-start-capture';
import { openOtherAppImport } from '@/features/common/navigation';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { space } from '@/ui/theme';

import { FirstPrints } from './first-prints';

export function EmptyTimeline() {
  const { t } = useTranslation();
  const startCapture = useStartCapture();
  return (
    <ScrollView contentContainerStyle={styles.page}>
      <EmptyState
        picture={<FirstPrints />}
        title={t('timeline.emptyTitle')}
        message={t('timeline.emptyMessage')}
      >
        <Button
          icon={Camera}
          label={t('timeline.firstPhoto')}
          onPress={() => startCapture({})}
          style={styles.start}
        />
        <View>
          <Button
            kind="quiet"
            label={t('backup.import.title')}
            onPress={() => router.navigate('/import')}
          />
          <Button kind="quiet" label={t('otherApps.title')} onPress={openOtherAppImport} />
        </View>
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, paddingHorizontal: space.page },
  start: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: space.md,
    paddingHorizontal: space.xl,
  },
});
