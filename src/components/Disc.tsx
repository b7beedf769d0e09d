import { StyleSheet, View, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  diameter: number;
  fill?: string;
}

export function Disc({ diameter, fill, style, ...rest }: Props) {
  const shape = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
    backgroundColor: fill,
  };
  return <View {...rest} style={[styles.disc, shape, style]} />;
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
