import { use, useRef } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { FocusedInputContext } from './form-scroll-view';
import { Notice } from './notice';
import { Text } from './text';
import { radius, space, themedStyles, useColors } from './theme';

/** A bare input in the theme's colours. */
export function Input({
  label,
  style,
  onFocus,
  onBlur,
  ...props
}: TextInputProps & { label: string }) {
  const colors = useColors();
  const inputRef = useRef<TextInput>(null);
  const setFocusedInput = use(FocusedInputContext);
  return (
    <TextInput
      autoComplete="off"
      {...props}
      ref={inputRef}
      onFocus={(event) => {
        setFocusedInput(inputRef.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        setFocusedInput(null);
        onBlur?.(event);
      }}
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      style={[useStyles().input, style]}
    />
  );
}

/** An input with its label above it and its error below. */
export function TextField({ error, ...props }: TextInputProps & { label: string; error?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Text variant="caption" color="muted" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} style={[styles.box, Boolean(error) && styles.invalid]} />
      {error ? <Notice variant="caption">{error}</Notice> : null}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  input: { fontSize: 17, color: colors.text, outlineColor: colors.accent },
  field: { gap: space.xs },
  box: {
    minHeight: 50,
    paddingHorizontal: space.lg,
    borderRadius: radius.sm,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
}));
