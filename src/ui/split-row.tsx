import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from './theme';

/** Aligns two texts to opposite edges, and wraps the second when both do not fit. */
export function SplitRow({ style, ...props }: ViewProps) {
  return <View {...props} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
