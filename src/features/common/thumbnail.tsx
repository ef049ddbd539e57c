import Feather from 'lucide-react-native/icons/feather';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Entry } from '@/domain/entry';
import { mediaFile } from '@/journal/storage/paths';
import { Icon } from '@/ui/icon';
import { MOOD_COLORS, useColors } from '@/ui/theme';

import { Photo } from './photo';

interface Props {
  entry: Pick<Entry, 'thumbPath' | 'mood'>;
  style: StyleProp<ViewStyle>;
}

/** An entry's small picture. A written entry with no photo gets a quill on its mood's colour. */
export function Thumbnail({ entry: { thumbPath, mood }, style }: Props) {
  const colors = useColors();
  const backgroundColor = mood && !thumbPath ? `${MOOD_COLORS[mood]}4D` : colors.line;
  return (
    <View style={[styles.frame, { backgroundColor }, style]}>
      {thumbPath ? (
        <Photo path={mediaFile(thumbPath)} style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={Feather} color="muted" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
