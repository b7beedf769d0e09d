import { StyleSheet } from 'react-native';
import { useEmphasis } from 'src/components/emphasis';
import { Glyph, type GlyphName } from 'src/components/Glyph';
import { Label } from 'src/components/Label';
import { Tappable } from 'src/components/Tappable';
import { corner, gap, size } from 'src/theme';

interface Props {
  role: 'button' | 'switch' | 'radio';
  icon: GlyphName;
  title: string;
  on?: boolean;
  disabled?: boolean;
  onPress(): void;
}

export function Tile({ icon, title, on, ...press }: Props) {
  const { fill, ink } = useEmphasis(on ? 'primary' : 'secondary');
  return (
    <Tappable
      {...press}
      label={title}
      aria-checked={on}
      style={[styles.tile, { backgroundColor: fill }]}
    >
      <Glyph name={icon} size={size.largeIcon} ink={ink} />
      <Label kind="smallStrong" ink={ink} centred>
        {title}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    gap: gap.sm,
    minHeight: size.hero,
    borderRadius: corner.card,
  },
});
