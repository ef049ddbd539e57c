import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { PhotoSource } from '@/device/camera';
import { isDayKey } from '@/domain/days';
import { getComposeRoute, goBack } from '@/features/common/navigation';
import { OpenSettingsButton } from '@/features/common/open-settings-button';
import { useFormat } from '@/i18n/locale';
import { capturePhoto } from '@/journal/drafts/capture';
import { describeError, useAction } from '@/state/action';
import { useNewDraft } from '@/state/queries';
import { useToday } from '@/state/today';
import { Emblem, EmptyState } from '@/ui/empty-state';
import { TopBar } from '@/ui/headers';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { DraftPrompt } from './draft-prompt';
import { SourceButtons } from './source-buttons';
import type { CaptureRequest } from './use-start-capture';

/** Opens the camera at once, and stands behind it for a second try. */
export function CaptureScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const draft = useNewDraft();
  const navigation = useNavigation();
  // Any app can send a link here, with anything in it.
  const request = useLocalSearchParams<CaptureRequest>();
  const dayKey = isDayKey(request.dayKey) ? request.dayKey : null;
  const firstSource = request.source === 'gallery' ? 'gallery' : 'camera';

  const {
    mutate: capture,
    data: outcome,
    error,
    isPending,
  } = useAction(
    (journal, source: PhotoSource) => capturePhoto(journal, source, { dayKey }),
    (result) => {
      if (typeof result === 'object' && navigation.isFocused())
        router.replace(getComposeRoute(result.draftId, request.returnTo));
    },
  );
  useEffect(() => capture(firstSource), [capture, firstSource]);

  if (outcome === 'draftExists' && draft)
    return <DraftPrompt draft={draft} onDiscarded={() => capture(firstSource)} />;

  const denied = outcome === 'denied';
  return (
    <Screen
      header={<TopBar leave="close" onLeave={goBack} />}
      footer={<SourceButtons onChoose={capture} />}
    >
      <EmptyState
        picture={<Emblem icon={denied || error ? CameraOff : Camera} busy={isPending} />}
        title={t(denied ? 'capture.deniedTitle' : 'capture.title')}
        message={denied ? t('capture.deniedMessage') : format.namedDay(dayKey ?? today, today)}
      >
        {denied && <OpenSettingsButton />}
        {error && (
          <Text color="danger" centered>
            {describeError(t, error)}
          </Text>
        )}
      </EmptyState>
    </Screen>
  );
}
