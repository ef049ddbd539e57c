import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/i18n/locale';
import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { space } from '@/ui/theme';

type Fact = readonly [label: string, value: string | number];

/** A small table. A row that is `false` is left out. */
export function Facts({ rows }: { rows: readonly (Fact | false)[] }) {
  const format = useFormat();
  return (
    <Card style={styles.card}>
      {rows
        .filter((row) => row !== false)
        .map(([label, value]) => (
          <View key={label} accessible style={styles.row}>
            <Text color="muted">{label}</Text>
            <Text strong>{typeof value === 'number' ? format.number(value) : value}</Text>
          </View>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
  },
});
