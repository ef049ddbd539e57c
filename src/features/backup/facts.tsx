import { StyleSheet } from 'react-native';

import { useFormat } from '@/i18n/locale';
import { Card } from '@/ui/card';
import { SplitRow } from '@/ui/split-row';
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
          <SplitRow key={label} accessible>
            <Text color="muted">{label}</Text>
            <Text strong>{typeof value === 'number' ? format.number(value) : value}</Text>
          </SplitRow>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginVertical: space.xs },
});
