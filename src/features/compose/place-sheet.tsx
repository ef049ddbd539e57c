import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Context } from '@/domain/entry';
import { setPlace } from '@/journal/context/by-hand';
import { townsNear } from '@/journal/places/gazetteer';
import { useAction } from '@/state/action';
import { Button } from '@/ui/button';
import { Choice, Choices } from '@/ui/choice';
import { Sheet } from '@/ui/sheet';
import { TextField } from '@/ui/text-field';

const TOWNS_OFFERED = 8;

interface Props {
  draftId: string;
  context: Context;
  onClose: () => void;
}

export function PlaceSheet({ draftId, context: { lat, lon, placeName }, onClose }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState<string | null>(null);
  const rename = useAction((journal, name: string) => setPlace(journal, draftId, name), onClose);
  const { data: towns = [] } = useQuery({
    queryKey: ['towns', lat, lon],
    queryFn: () => (lat === null || lon === null ? [] : townsNear({ lat, lon }).catch(() => [])),
    gcTime: 0,
  });
  const finish = () => (typed === null ? onClose() : rename.mutate(typed));

  return (
    <Sheet
      title={t('context.place')}
      onClose={finish}
      footer={<Button label={t('common.done')} onPress={finish} />}
    >
      <TextField
        label={t('context.placeName')}
        value={typed ?? placeName ?? ''}
        onChangeText={setTyped}
        onSubmitEditing={finish}
        autoCapitalize="words"
        returnKeyType="done"
        selectTextOnFocus
      />
      {towns.length > 0 && (
        <Choices label={t('context.nearbyTowns')}>
          {towns.slice(0, TOWNS_OFFERED).map((town) => (
            <Choice
              key={town}
              role="radio"
              label={town}
              chosen={town === (typed ?? placeName)}
              onPress={() => rename.mutate(town)}
            />
          ))}
        </Choices>
      )}
    </Sheet>
  );
}
