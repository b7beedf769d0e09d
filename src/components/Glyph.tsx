import {
  FontAwesome6,
  type FontAwesome6SolidIconName,
} from '@react-native-vector-icons/fontawesome6/static';
import { size as sizes, usePalette, type Ink } from 'src/theme';

const BRANDS = [
  'whatsapp',
  'signal-messenger',
  'telegram',
  'bluetooth-b',
] as const;
type Brand = (typeof BRANDS)[number];
export type GlyphName = FontAwesome6SolidIconName | Brand;

interface Props {
  name: GlyphName;
  size?: number;
  ink?: Ink;
}

function isBrand(name: GlyphName): name is Brand {
  return BRANDS.some(brand => brand === name);
}

export function Glyph({ name, size = sizes.icon, ink = 'text' }: Props) {
  const look = { size, color: usePalette()[ink], 'aria-hidden': true };
  return isBrand(name) ? (
    <FontAwesome6 iconStyle="brand" name={name} {...look} />
  ) : (
    <FontAwesome6 iconStyle="solid" name={name} {...look} />
  );
}
