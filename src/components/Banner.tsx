import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, usePalette } from 'src/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';

interface Props {
  text: string;
  icon?: GlyphName;
  action?: ReactNode;
}

export function Banner({ text, icon = 'triangle-exclamation', action }: Props) {
  const { warningWash } = usePalette();
  return (
    <View style={[styles.banner, { backgroundColor: warningWash }]}>
      <Glyph name={icon} ink="warningText" />
      <Label role="alert" kind="small" ink="warningText" style={styles.text}>
        {text}
      </Label>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    padding: gap.md,
    borderRadius: corner.row,
  },
  text: { flex: 1 },
});
