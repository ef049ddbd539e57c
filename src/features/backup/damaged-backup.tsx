import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';

import type { ImportContent } from '@/journal/import/prepared';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

import { FlowScreen } from './flow-screen';
import type { ImportChoice } from './use-import';

interface Props {
  damage: NonNullable<ImportContent['damage']>;
  intact: number;
  onChoose: (choice: ImportChoice) => void;
}

/** A backup that lacks some photos replaces nothing, but what it still holds can be merged. */
export function DamagedBackup({ damage, intact, onChoose }: Props) {
  const { t } = useTranslation();
  const causes = (['missing', 'unreadable'] as const)
    .filter((kind) => damage[kind].length > 0)
    .map((kind) => t(`backup.damage.${kind}`, { count: damage[kind].length }));
  return (
    <FlowScreen
      icon={ImageOff}
      title={t('backup.import.invalid')}
      footer={
        <>
          {intact > 0 && (
            <Button
              label={t('backup.damage.mergeIntact', { count: intact })}
              onPress={() => onChoose('merge')}
            />
          )}
          <Button
            kind="secondary"
            label={t('backup.damage.mergeAll')}
            onPress={() => onChoose('mergeAll')}
          />
        </>
      }
    >
      <Notice centered>{causes.join('\n')}</Notice>
      <Text color="muted" centered>
        {t('backup.damage.message')}
      </Text>
    </FlowScreen>
  );
}
