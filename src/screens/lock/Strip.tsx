import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Label } from 'src/components/Label';
import { corner, gap, size, typeScale, usePalette } from 'src/theme';

const SHORTEST = size.touch + gap.xs;

interface Props {
  leading: ReactNode;
  title: string;
  detail: string;
  children?: ReactNode;
}

export function stripHeight(fontScale: number): number {
  const lines = typeScale.smallStrong.lineHeight + typeScale.caption.lineHeight;
  return Math.max(SHORTEST, lines * fontScale + 2 * gap.xs);
}

/** A compact glass row for the first page, which does not scroll. */
export function Strip({ leading, title, detail, children }: Props) {
  const { surface } = usePalette();
  return (
    <View style={[styles.strip, { backgroundColor: surface }]}>
      {leading}
      <View style={styles.words}>
        <Label kind="smallStrong" numberOfLines={1}>
          {title}
        </Label>
        <Label kind="caption" ink="mutedText" numberOfLines={1}>
          {detail}
        </Label>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SHORTEST,
    paddingHorizontal: gap.sm,
    borderRadius: corner.row,
  },
  words: { flex: 1, marginLeft: gap.md, paddingVertical: gap.xs },
});
