import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Below this, shrunken text starts to look like a mistake. */
const CRAMPED_SCALE = 0.78;

interface Props {
  /** Called when something shorter would be better. */
  onCramped?: () => void;
  children: ReactNode;
}

/** Keeps its content on one line of constant height, scaled down as far as it must be. */
export function ShrinkToFit({ onCramped, children }: Props) {
  const [room, setRoom] = useState(0);
  const [wanted, setWanted] = useState(0);
  const scale = room && wanted ? Math.min(1, room / wanted) : 1;
  useEffect(() => {
    if (scale < CRAMPED_SCALE) onCramped?.();
  }, [scale, onCramped]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width)}>
      <View style={styles.unbounded}>
        <View
          style={{ transform: [{ scale }], transformOrigin: 'left' }}
          onLayout={({ nativeEvent }) => setWanted(nativeEvent.layout.width)}
        >
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden' },
  unbounded: { width: 2000, alignItems: 'flex-start' },
});
