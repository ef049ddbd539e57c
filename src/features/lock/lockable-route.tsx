import { useIsFocused } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Concealed } from '@/ui/concealed';

import { LockContext } from './lock-context';

/** Wraps each screen. While locked, a retained route is hidden and any other is unmounted. */
export function LockableRoute({ routeKey, children }: { routeKey: string; children: ReactNode }) {
  const { isLocked, retainedRouteKeys } = use(LockContext);
  const isConcealed = use(Concealed);
  // A deep link or a notification can push a screen over one that has an open sheet.
  const isFocused = useIsFocused();

  if (isLocked && !retainedRouteKeys.includes(routeKey)) return null;
  return (
    <View collapsable={false} style={isLocked ? styles.hidden : styles.visible}>
      <Concealed value={isConcealed || !isFocused}>{children}</Concealed>
    </View>
  );
}

const styles = StyleSheet.create({ visible: { flex: 1 }, hidden: { display: 'none' } });
