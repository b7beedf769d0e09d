import { useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

interface Props {
  /** From top to bottom, evenly spaced. */
  stops: { colour: string; opacity: number }[];
  style: StyleProp<ViewStyle>;
}

export function Gradient({ stops, style }: Props) {
  const id = useId();
  return (
    <View style={style}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id} x1="0" y1="0" x2="0" y2="1">
            {stops.map(({ colour, opacity }, index) => (
              <Stop
                key={index}
                offset={index / (stops.length - 1)}
                stopColor={colour}
                stopOpacity={opacity}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}
