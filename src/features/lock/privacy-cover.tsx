import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

import { LockIllustration } from './lock-illustration';

/** Shown in the app switcher, and as the layout of `LockScreen`. */
export function PrivacyCover({ footer, children }: { footer?: ReactNode; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Screen footer={footer}>
      <View style={styles.spacer} />
      <View style={styles.content}>
        <LockIllustration />
        <Text variant="title" role="heading" centered>
          {t('common.appName')}
        </Text>
      </View>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Centring would move the illustration when `footer` and `children` appear.
  spacer: { flexGrow: 1, maxHeight: 160 },
  content: { alignItems: 'center', gap: space.xl },
});
