import type { ComponentProps } from 'react';
import { size } from 'src/theme';
import { Disc } from './Disc';
import { useEmphasis, type Emphasis } from './emphasis';
import { Glyph, type GlyphName } from './Glyph';
import { Tappable } from './Tappable';

interface Props extends ComponentProps<typeof Tappable> {
  icon: GlyphName;
  emphasis?: Emphasis;
  large?: boolean;
}

export function RoundButton({
  icon,
  emphasis = 'quiet',
  large,
  ...rest
}: Props) {
  const { fill, ink } = useEmphasis(emphasis);
  return (
    <Tappable {...rest}>
      <Disc diameter={large ? size.key : size.touch} fill={fill}>
        <Glyph
          name={icon}
          ink={ink}
          size={large ? size.largeIcon : size.icon}
        />
      </Disc>
    </Tappable>
  );
}
