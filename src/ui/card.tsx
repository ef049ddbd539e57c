import { View, type ViewProps } from 'react-native';

import { radius, space, themedStyles } from './theme';

export function Card({ style, ...props }: ViewProps) {
  return <View {...props} style={[useStyles().card, style]} />;
}

const useStyles = themedStyles((colors) => ({
  card: { backgroundColor: colors.card, borderRadius: radius.md, padding: space.lg, gap: space.md },
}));
