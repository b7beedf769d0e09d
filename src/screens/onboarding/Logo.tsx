import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { darkPalette, size } from 'src/theme';

/** The launcher icon's drawing: the sun through an arch with a railing. */
export function Logo() {
  return (
    <Svg width={size.key} height={size.key} viewBox="18 18 72 72">
      <Rect
        x="18"
        y="18"
        width="72"
        height="72"
        rx="20"
        fill={darkPalette.raised}
      />
      <Circle cx="54" cy="50" r="6" fill={darkPalette.text} />
      <Path
        d="M37,75V50a17,17 0,0 1,34 0V75ZM37,63H71M48.3,63V75M59.7,63V75"
        fill="none"
        stroke={darkPalette.accent}
        strokeWidth="4"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
