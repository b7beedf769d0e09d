import { StyleSheet } from 'react-native';
import { initialsOf } from 'src/domain/contacts/contact';
import { size, usePalette } from 'src/theme';
import { Disc } from './Disc';
import { Glyph } from './Glyph';
import { Label } from './Label';
import { Picture } from './Picture';

interface Props {
  name: string;
  photoUri: string | null;
}

export function Portrait({ name, photoUri }: Props) {
  const { accent, accentWash } = usePalette();
  const initials = initialsOf(name);
  const monogram = initials ? (
    <Label kind="smallStrong" ink="accentText" allowFontScaling={false}>
      {initials}
    </Label>
  ) : (
    <Glyph name="user" ink="accentText" />
  );
  return (
    <Disc
      aria-hidden
      diameter={size.portrait}
      fill={accentWash}
      style={{ borderWidth: size.ring, borderColor: accent }}
    >
      <Picture
        uri={photoUri}
        style={StyleSheet.absoluteFill}
        fallback={monogram}
      />
    </Disc>
  );
}
