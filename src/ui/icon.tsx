import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';

import { useColors, type Colors } from './theme';

export type Glyph = LucideIcon;

interface Props {
  glyph: Glyph;
  size?: number;
  color?: keyof Colors;
}

/** Decoration only: the control or the text beside it carries the name. */
export function Icon({ glyph: Drawing, size = 22, color = 'text' }: Props) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} strokeWidth={size < 20 ? 2 : 1.8} />
    </View>
  );
}
