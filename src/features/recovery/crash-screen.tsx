import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Surroundings } from '@/features/shell/surroundings';
import { Button } from '@/ui/button';
import { Emblem, EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

/** Takes the place of the whole app when drawing it throws. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplash(), []);
  return (
    <Surroundings>
      <Apology onRetry={retry} />
    </Surroundings>
  );
}

function Apology({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={onRetry} />}>
      <EmptyState
        picture={<Emblem icon={LifeBuoy} />}
        title={t('recovery.crashed.title')}
        message={t('recovery.crashed.message')}
      />
    </Screen>
  );
}
