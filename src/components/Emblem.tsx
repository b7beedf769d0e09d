import { size, usePalette } from 'src/theme';
import { Disc } from './Disc';
import { Glyph, type GlyphName } from './Glyph';

interface Props {
  icon: GlyphName;
  large?: boolean;
}

export function Emblem({ icon, large }: Props) {
  const { accentWash } = usePalette();
  return (
    <Disc diameter={large ? size.hero : size.badge} fill={accentWash}>
      <Glyph
        name={icon}
        size={large ? size.heroIcon : size.smallIcon}
        ink="accentText"
      />
    </Disc>
  );
}
