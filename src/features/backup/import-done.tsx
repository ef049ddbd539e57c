import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { openTimeline } from '@/features/common/navigation';
import type { ImportResult } from '@/journal/import/apply';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';

import { FlowScreen } from './flow-screen';

export function ImportDone({ added, skipped, photosRestored }: ImportResult) {
  const { t } = useTranslation();
  const remarks = [
    skipped > 0 && t('backup.result.skipped', { count: skipped }),
    photosRestored > 0 && t('backup.result.photosRestored', { count: photosRestored }),
  ].filter(Boolean);
  return (
    <FlowScreen
      icon={Check}
      title={added > 0 ? t('backup.result.added', { count: added }) : t('backup.result.nothingNew')}
      footer={<Button label={t('common.done')} onPress={() => openTimeline()} />}
    >
      {remarks.length > 0 && (
        <Notice kind="status" centered>
          {remarks.join('\n')}
        </Notice>
      )}
    </FlowScreen>
  );
}
