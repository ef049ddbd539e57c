import { useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import Share from 'lucide-react-native/icons/share';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { BackToTimeline } from '@/features/common/back-to-timeline';
import { goBack } from '@/features/common/navigation';
import { Photo } from '@/features/common/photo';
import { useFormat } from '@/i18n/locale';
import { readEntry } from '@/journal/entries/entries';
import { sharePhoto } from '@/journal/media/share-photo';
import { mediaFile } from '@/journal/storage/paths';
import { useAction } from '@/state/action';
import { useJournalQuery } from '@/state/journal';
import { IconButton } from '@/ui/button';
import { TopBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Theme } from '@/ui/theme';

import { useZoom } from './use-zoom';

export function PhotoScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useJournalQuery(['entries', 'entry', id], (journal) => readEntry(journal, id));
  const share = useAction(sharePhoto);
  const zoom = useZoom();

  if (entry === undefined) return null;
  const photoPath = entry?.photoPath ?? entry?.thumbPath;
  if (!entry || !photoPath) return <BackToTimeline />;
  const { dayKey } = entry;
  return (
    <Theme scheme="dark">
      <StatusBar style="light" />
      <Screen
        layout="fixed"
        header={
          <TopBar leave="close" onLeave={goBack}>
            <IconButton
              label={t(zoom.zoomed ? 'entry.zoomOut' : 'entry.zoomIn')}
              icon={zoom.zoomed ? ZoomOut : ZoomIn}
              onPress={zoom.toggle}
            />
            <IconButton
              label={t('entry.saveCopy')}
              icon={Share}
              disabled={share.isPending}
              onPress={() => share.mutate({ photoPath, dayKey })}
            />
          </TopBar>
        }
      >
        <GestureDetector gesture={zoom.gesture}>
          <View
            collapsable={false}
            style={styles.window}
            onLayout={({ nativeEvent }) => zoom.setWindow(nativeEvent.layout)}
          >
            <Animated.View style={[StyleSheet.absoluteFill, zoom.style]}>
              <Photo
                path={mediaFile(photoPath)}
                label={t('entry.photoOf', { date: format.day(dayKey, 'withYear') })}
                contentFit="contain"
                onLoad={({ source }) => zoom.setPicture(source)}
                allowDownscaling={false}
                style={StyleSheet.absoluteFill}
              />
            </Animated.View>
          </View>
        </GestureDetector>
      </Screen>
    </Theme>
  );
}

const styles = StyleSheet.create({ window: { flex: 1, overflow: 'hidden' } });
