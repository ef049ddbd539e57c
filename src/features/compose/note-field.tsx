import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { noteLength } from '@/domain/note';
import { Text } from '@/ui/text';
import { Input } from '@/ui/text-field';
import { radius, space, themedStyles } from '@/ui/theme';

interface Props {
  getInitialNote: () => string;
  limit: number;
  onChange: (note: string) => void;
}

/** Has no `maxLength`, which would cut a long paste and count an emoji several times. */
export function NoteField({ getInitialNote, limit, onChange }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [note, setNote] = useState(getInitialNote);
  const [focused, setFocused] = useState(false);
  const [textHeight, setTextHeight] = useState(0);
  const length = Number.isFinite(limit) ? noteLength(note) : null;

  return (
    <View style={[styles.card, focused && styles.focused]}>
      <Input
        label={t('compose.note')}
        placeholder={t('compose.notePlaceholder')}
        multiline
        value={note}
        onChangeText={(text) => {
          setNote(text);
          onChange(text);
        }}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        onContentSizeChange={({ nativeEvent }) => setTextHeight(nativeEvent.contentSize.height)}
        style={[styles.input, { minHeight: Math.min(TALLEST, Math.max(SHORTEST, textHeight)) }]}
      />
      {length !== null && (
        <Text
          variant="caption"
          color={length > limit ? 'danger' : 'muted'}
          strong={length > limit}
          style={styles.counter}
        >
          {`${length}/${limit}`}
        </Text>
      )}
    </View>
  );
}

const SHORTEST = 62;
const TALLEST = 220;

const useStyles = themedStyles((colors) => ({
  card: {
    paddingBottom: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.muted },
  input: {
    maxHeight: TALLEST,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: 0,
    lineHeight: 23,
    textAlignVertical: 'top',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  counter: { alignSelf: 'flex-end', paddingHorizontal: space.md },
}));
