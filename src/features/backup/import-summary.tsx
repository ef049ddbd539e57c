import BookOpen from 'lucide-react-native/icons/book-open';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OmissionsCard } from '@/features/other-apps/omissions-card';
import { useFormat } from '@/i18n/locale';
import { canReplace } from '@/journal/import/apply';
import type { PreparedImport } from '@/journal/import/prepared';
import type { ImportSummary as Summary } from '@/journal/import/summary';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Text } from '@/ui/text';

import { Facts } from './facts';
import { FlowScreen } from './flow-screen';
import type { ImportChoice } from './use-import';
import { useOwnerCheck } from './use-owner-check';

interface Props {
  prepared: PreparedImport;
  summary: Summary;
  onChoose: (choice: ImportChoice) => void;
}

export function ImportSummary({ prepared, summary, onChoose }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const asOwner = useOwnerCheck();
  const [confirming, setConfirming] = useState(false);
  const { entries, photos, days, known, lostByReplace, revertedByReplace } = summary;
  const replaceable = canReplace(prepared);

  const replace = () => asOwner(() => onChoose('replace'));
  const costOfReplacing = [
    lostByReplace > 0 && t('backup.replace.lost', { count: lostByReplace }),
    revertedByReplace > 0 && t('backup.replace.reverted', { count: revertedByReplace }),
  ].filter(Boolean);

  return (
    <FlowScreen
      icon={BookOpen}
      title={t('backup.entries', { count: entries })}
      message={days ? format.dayRange(days.first, days.last) : undefined}
      footer={
        <>
          <Button label={t('backup.summary.merge')} onPress={() => onChoose('merge')} />
          {replaceable && (
            <Button
              kind="secondary"
              label={t('backup.summary.replace')}
              onPress={costOfReplacing.length > 0 ? () => setConfirming(true) : replace}
            />
          )}
        </>
      }
    >
      <Facts
        rows={[
          [t('backup.summary.photos'), photos],
          [t('backup.summary.new'), entries - known],
          known > 0 && [t('backup.summary.known'), known],
        ]}
      />
      <OmissionsCard omissionCounts={prepared.omissionCounts} />
      <Text variant="caption" color="muted" centered>
        {t(replaceable ? 'backup.summary.mergeOrReplace' : 'backup.summary.mergeOnly')}
      </Text>
      {confirming && (
        <ConfirmSheet
          title={t('backup.replace.title')}
          message={costOfReplacing.join('\n\n')}
          confirmLabel={t('backup.replace.confirm')}
          onConfirm={replace}
          onClose={() => setConfirming(false)}
        />
      )}
    </FlowScreen>
  );
}
