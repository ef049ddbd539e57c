import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { useSettings, useUpdateSettings } from '@/state/settings';
import { SwitchRow } from '@/ui/rows';

export function MemoriesSetting() {
  const { t } = useTranslation();
  const update = useUpdateSettings();
  return (
    <SwitchRow
      icon={Sparkles}
      label={t('memories.title')}
      detail={t('memories.detail')}
      value={useSettings().memoriesEnabled}
      onChange={(memoriesEnabled) => update({ memoriesEnabled })}
    />
  );
}
