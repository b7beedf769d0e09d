import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap, size, type Ink } from 'src/theme';
import { Emblem } from './Emblem';
import type { GlyphName } from './Glyph';
import { Label } from './Label';

export interface RowProps {
  title: string;
  detail?: string;
  detailInk?: Ink;
  icon?: GlyphName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Row({
  title,
  detail,
  detailInk = 'mutedText',
  icon,
  leading,
  trailing,
}: RowProps) {
  return (
    <View style={styles.row}>
      {icon ? <Emblem icon={icon} /> : leading}
      <View style={styles.words}>
        <Label kind="strong" numberOfLines={2}>
          {title}
        </Label>
        {detail ? (
          <Label kind="small" ink={detailInk}>
            {detail}
          </Label>
        ) : null}
      </View>
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.md,
    minHeight: size.row,
    padding: gap.md,
  },
  words: { flex: 1 },
  trailing: { flexDirection: 'row', alignItems: 'center' },
});
