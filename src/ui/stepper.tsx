import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './button';

interface Props {
  unit: 'day' | 'month' | 'year';
  /** Left out where there is nothing in that direction. */
  onPrevious?: () => void;
  onNext?: () => void;
  /** Stands between the arrows. */
  children?: ReactNode;
}

export function Stepper({ unit, onPrevious, onNext, children }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.stepper}>
      <IconButton
        label={t(`common.previous.${unit}`)}
        icon={ChevronLeft}
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      {children}
      <IconButton
        label={t(`common.next.${unit}`)}
        icon={ChevronRight}
        disabled={!onNext}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
