import Import from 'lucide-react-native/icons/import';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FlowScreen } from '@/features/backup/flow-screen';
import { Card } from '@/ui/card';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';

const EXPORT_FORMATS = ['dayOne', 'daylioBackup', 'daylioCsv'] as const;

interface Props {
  /** The last selected file was in none of the supported formats. */
  showFormatError?: boolean;
  footer: ReactNode;
}

/** Explains how to export each supported format from its app. */
export function ExportGuide({ showFormatError, footer }: Props) {
  const { t } = useTranslation();
  return (
    <FlowScreen
      icon={Import}
      title={t('otherApps.title')}
      message={showFormatError ? undefined : t('otherApps.message')}
      footer={footer}
    >
      {showFormatError && <Notice centered>{t('otherApps.unrecognised')}</Notice>}
      <Card>
        {EXPORT_FORMATS.map((exportFormat) => (
          <View key={exportFormat} accessible>
            <Text strong>{t(`otherApps.guide.${exportFormat}.title`)}</Text>
            <Text color="muted">{t(`otherApps.guide.${exportFormat}.steps`)}</Text>
          </View>
        ))}
      </Card>
    </FlowScreen>
  );
}
