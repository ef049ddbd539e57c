import { createContext, useImperativeHandle, useRef, type Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type TextInput } from 'react-native';

/** Space kept below the focused input for its counter or error message. */
const INPUT_BOTTOM_MARGIN = 40;

/** An input passes itself on focus and null on blur. */
export const FocusedInputContext = createContext<(input: TextInput | null) => void>(() => {});

interface Props extends ScrollViewProps {
  ref?: Ref<ScrollView | null>;
}

/** Keeps the focused input visible when the keyboard shrinks the view, which iOS does not do. */
export function FormScrollView({ ref, contentContainerStyle, children, ...props }: Props) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<TextInput>(null);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scrollViewRef.current, []);

  function setFocusedInput(input: TextInput | null) {
    focusedInputRef.current = input;
  }

  function revealFocusedInput(viewportHeight: number) {
    if (!contentRef.current) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offset = top + height + INPUT_BOTTOM_MARGIN - viewportHeight;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, offset) });
    });
  }

  return (
    <ScrollView
      {...props}
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={({ nativeEvent }) => revealFocusedInput(nativeEvent.layout.height)}
    >
      <View ref={contentRef} collapsable={false} style={contentContainerStyle}>
        <FocusedInputContext value={setFocusedInput}>{children}</FocusedInputContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ container: { flexGrow: 1 } });
