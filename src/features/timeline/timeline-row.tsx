import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type GestureResponderEvent } from 'react-native';

import type { DayKey } from '@/domain/days';
import type { Entry } from '@/domain/entry';
import { EntryRow, THUMB_SIZE } from '@/features/common/entry-row';
import { openEntry } from '@/features/common/navigation';
import { useDevice } from '@/state/device';
import { Icon } from '@/ui/icon';
import { radius, space, TARGET, themedStyles } from '@/ui/theme';
import { Touchable } from '@/ui/touchable';

const DRAG_STARTS_AT = 6;
const SWIPE_DISTANCE = 36;

interface Props {
  entry: Entry;
  /** Whether this row's "+" shows. */
  revealed: boolean;
  onReveal: (id: string | null) => void;
  /** While a finger holds the revealed photo, the list must not scroll. */
  onHold: (held: boolean) => void;
  onAdd: (request: { dayKey: DayKey }) => void;
}

/** An entry that a long press, then "+" or a swipe down, adds another moment to. */
export function TimelineRow({ entry, revealed, onReveal, onHold, onAdd }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { feedback } = useDevice();
  const touch = useRef({ startY: 0, holding: false, dragged: false });
  const [pull, setPull] = useState(0);

  const distance = (event: GestureResponderEvent) => event.nativeEvent.pageY - touch.current.startY;

  function setHolding(holding: boolean) {
    touch.current.holding = holding;
    onHold(holding);
    setPull(0);
  }

  function add() {
    onReveal(null);
    onAdd({ dayKey: entry.dayKey });
  }

  return (
    <View
      onStartShouldSetResponderCapture={(event) => {
        touch.current = { startY: event.nativeEvent.pageY, holding: false, dragged: false };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) => {
        if (touch.current.holding && distance(event) > DRAG_STARTS_AT) touch.current.dragged = true;
        return touch.current.holding && touch.current.dragged;
      }}
      onResponderMove={(event) =>
        setPull(Math.min(1, Math.max(0, distance(event) / SWIPE_DISTANCE)))
      }
      onResponderTerminationRequest={() => false}
      onResponderTerminate={() => setHolding(false)}
      onResponderRelease={(event) => {
        setHolding(false);
        if (distance(event) >= SWIPE_DISTANCE) add();
      }}
    >
      <EntryRow
        entry={entry}
        delayLongPress={400}
        onPhotoTouch={() => revealed && setHolding(true)}
        onLongPress={() => {
          feedback.haptic('selection');
          onReveal(entry.id);
          setHolding(true);
        }}
        onPressOut={() => touch.current.dragged || setHolding(false)}
        onPress={() => {
          // A mouse drag ends in a click too.
          if (touch.current.dragged) return;
          onReveal(null);
          openEntry(entry.id);
        }}
        accessibilityActions={[{ name: 'add', label: t('common.addMoment') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'add' && add()}
      />
      {revealed && (
        <Touchable
          aria-label={t('common.addMoment')}
          onPress={add}
          style={[styles.add, { transform: [{ scale: 1 + pull / 5 }] }]}
        >
          <Icon glyph={Plus} color="onAccent" />
        </Touchable>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  add: {
    position: 'absolute',
    left: space.page + THUMB_SIZE - TARGET + 6,
    top: '50%',
    marginTop: THUMB_SIZE / 2 - TARGET + 4,
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.background,
    backgroundColor: colors.accent,
  },
}));
