import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MonthKey } from '@/domain/days';
import { useFormat } from '@/i18n/locale';

import { TitleBar } from './headers';

interface Props {
  month: MonthKey;
  onOpenPicker: () => void;
  children: ReactNode;
}

export function MonthTitleBar({ month, onOpenPicker, children }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <TitleBar
      title={format.month(month, 'withYear')}
      choice={{
        label: t('common.chooseMonth'),
        shortTitle: format.month(month, 'shortWithYear'),
        onPress: onOpenPicker,
      }}
    >
      {children}
    </TitleBar>
  );
}
