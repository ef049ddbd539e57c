import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Mood } from '@/domain/mood';
import { goBack } from '@/features/common/navigation';
import type { CustomMood, MoodMapping } from '@/journal/other-apps/custom-moods';
import { useDevice } from '@/state/device';
import { Button } from '@/ui/button';
import { TopBar } from '@/ui/headers';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';

import { CustomMoodCard } from './custom-mood-card';

function getPreviousMapping(customMoods: readonly CustomMood[]): MoodMapping {
  const mapping = new Map<string, Mood>();
  for (const { name, previousMood } of customMoods) {
    if (previousMood) mapping.set(name, previousMood);
  }
  return mapping;
}

interface Props {
  customMoods: readonly CustomMood[];
  onSubmit: (mapping: MoodMapping) => void;
}

export function MoodMappingForm({ customMoods, onSubmit }: Props) {
  const { t } = useTranslation();
  const { feedback } = useDevice();
  const [mapping, setMapping] = useState(() => getPreviousMapping(customMoods));
  const [showErrors, setShowErrors] = useState(false);
  const unmappedCount = customMoods.length - mapping.size;

  function selectMood(name: string, mood: Mood) {
    feedback.haptic('selection');
    setMapping((previous) => new Map(previous).set(name, mood));
  }

  function submitMapping() {
    if (unmappedCount > 0) setShowErrors(true);
    else onSubmit(mapping);
  }

  return (
    <Screen
      header={<TopBar leave="close" onLeave={goBack} />}
      footer={
        <>
          {showErrors && unmappedCount > 0 && (
            <Notice centered>{t('otherApps.moods.unmapped', { count: unmappedCount })}</Notice>
          )}
          <Button label={t('otherApps.moods.continue')} onPress={submitMapping} />
        </>
      }
    >
      <Text variant="heading" role="heading">
        {t('otherApps.moods.title')}
      </Text>
      <Notice kind="status">{t('otherApps.moods.message')}</Notice>
      {customMoods.map((customMood) => (
        <CustomMoodCard
          key={customMood.name}
          customMood={customMood}
          selectedMood={mapping.get(customMood.name)}
          hasError={showErrors && !mapping.has(customMood.name)}
          onSelect={selectMood}
        />
      ))}
    </Screen>
  );
}
