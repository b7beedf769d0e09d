import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { corner, gap } from 'src/theme';
import { useEmphasis, type Emphasis } from './emphasis';
import { Glyph, type GlyphName } from './Glyph';
import { Label } from './Label';
import { Tappable } from './Tappable';

interface Props extends Omit<ComponentProps<typeof Tappable>, 'label'> {
  title: string;
  /** Spoken in place of the title. */
  label?: string;
  icon?: GlyphName;
  emphasis?: Emphasis;
}

export function PillButton({
  title,
  label = title,
  icon,
  emphasis = 'primary',
  style,
  ...rest
}: Props) {
  const { fill, ink } = useEmphasis(emphasis);
  return (
    <Tappable
      {...rest}
      label={label}
      style={[styles.pill, { backgroundColor: fill }, style]}
    >
      {icon && <Glyph name={icon} ink={ink} />}
      <Label kind="smallStrong" ink={ink} centred style={styles.title}>
        {title}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    gap: gap.sm,
    paddingHorizontal: gap.lg,
    paddingVertical: gap.xs,
    borderRadius: corner.pill,
  },
  title: { flexShrink: 1 },
});
