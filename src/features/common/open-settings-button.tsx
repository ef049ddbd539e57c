import { useTranslation } from 'react-i18next';

import { useAction } from '@/state/action';
import { Button } from '@/ui/button';

/** Leads to where a refused permission can be given. */
export function OpenSettingsButton() {
  const { t } = useTranslation();
  const open = useAction(({ device }) => device.system.openSettings());
  return <Button kind="quiet" label={t('common.openSettings')} onPress={() => open.mutate()} />;
}
