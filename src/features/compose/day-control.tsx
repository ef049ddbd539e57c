import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DayKey } from '@/domain/days';
import { useFormat } from '@/i18n/locale';
import type { Draft } from '@/journal/drafts/draft';
import { setDraftDay } from '@/journal/drafts/drafts';
import { useAction } from '@/state/action';
import { useToday } from '@/state/today';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

import { DayPicker } from './day-picker';

/** Names the draft's day and, until the first save, lets it move to an earlier one. */
export function DayControl({ draft }: { draft: Draft }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = useFormat().namedDay(draft.dayKey, useToday());
  const [choosing, setChoosing] = useState(false);
  const close = () => setChoosing(false);
  const move = useAction((journal, day: DayKey) => setDraftDay(journal, draft.id, day), close);

  const label = (
    <Text variant="label" centered maxFontSizeMultiplier={1.3}>
      {name}
    </Text>
  );
  if (draft.kind === 'edit') return label;
  return (
    <>
      <Touchable
        accessibilityHint={t('compose.chooseDay')}
        onPress={() => setChoosing(true)}
        style={styles.pill}
      >
        {label}
        <Icon glyph={ChevronDown} size={16} />
      </Touchable>
      {choosing && (
        <DayPicker
          chosen={draft.dayKey}
          latest={draft.captureDay}
          onChoose={move.mutate}
          onClose={close}
        />
      )}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    minHeight: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
