import { Button, ScrollView, StyleSheet, Text } from 'react-native';

import { checks, type CheckResult } from '../contracts/checks';

interface Props {
  results: readonly CheckResult[];
  onClose(): void;
}

export function CheckResults({ results, onClose }: Props) {
  const currentCheck = checks[results.length];
  const failedResults = results.filter(({ failure }) => failure);
  const passedResults = results.filter(({ failure }) => !failure);

  return (
    <ScrollView style={styles.page} contentContainerStyle={styles.content}>
      <Text role="heading" style={styles.heading}>
        {passedResults.length} of {checks.length} checks passed
      </Text>
      {currentCheck ? (
        <Text style={styles.running}>Running {currentCheck.name}</Text>
      ) : (
        <Button title="Close" onPress={onClose} />
      )}
      {failedResults.map(({ name, failure }) => (
        <Text key={name} selectable style={styles.failed}>
          {`✗ ${name}\n${failure}`}
        </Text>
      ))}
      {passedResults.map(({ name }) => (
        <Text key={name} style={styles.passed}>
          ✓ {name}
        </Text>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, backgroundColor: 'white' },
  content: { gap: 12, paddingHorizontal: 20, paddingVertical: 72 },
  heading: { color: 'black', fontSize: 22, fontWeight: '600' },
  running: { color: 'black' },
  failed: { color: 'firebrick' },
  passed: { color: 'darkgreen' },
});
