import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';

import { useColors, type Colors } from './theme';

export const FONTS = { Fraunces_400Regular, Fraunces_600SemiBold };

const variants = StyleSheet.create({
  title: { fontFamily: 'Fraunces_600SemiBold', fontSize: 30, lineHeight: 38 },
  heading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 25, lineHeight: 32 },
  subheading: { fontFamily: 'Fraunces_600SemiBold', fontSize: 19, lineHeight: 26 },
  note: { fontFamily: 'Fraunces_400Regular', fontSize: 20, lineHeight: 29 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18 },
  tiny: { fontSize: 11, lineHeight: 14 },
});

/** As in the platforms' own type scales, large styles grow less than body text. */
const MAX_FONT_SCALE: Partial<Record<keyof typeof variants, number>> = {
  title: 1.3,
  heading: 1.4,
  subheading: 1.7,
};

const modifiers = StyleSheet.create({
  // Without this, text in a row pushes its neighbours out instead of wrapping.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
});

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: keyof Colors;
  strong?: boolean;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  strong,
  centered,
  style,
  ...props
}: Props) {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE[variant]}
      {...props}
      style={[
        modifiers.base,
        variants[variant],
        strong && modifiers.strong,
        centered && modifiers.centered,
        { color: colors[color] },
        style,
      ]}
    />
  );
}
