import { StyleSheet } from 'react-native';
import { Gradient } from 'src/components/Gradient';
import { duskGradient } from 'src/theme';

const dusk = duskGradient.map(colour => ({ colour, opacity: 1 }));

export function Backdrop() {
  return <Gradient stops={dusk} style={StyleSheet.absoluteFill} />;
}
