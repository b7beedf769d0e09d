import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Glyph } from 'src/components/Glyph';
import { Label } from 'src/components/Label';
import { useApp } from 'src/hooks/useApp';
import { gap, size } from 'src/theme';

export function ChargingLine() {
  const { pluggedIn, percent } = useStore(useApp().battery);
  if (!pluggedIn) {
    return null;
  }
  return (
    <View style={styles.line}>
      <Glyph name="bolt" size={size.smallIcon} ink="accentText" />
      <Label kind="caption">
        {percent < 100 ? `Charging, ${percent}%` : 'Charged'}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: gap.xs,
  },
});
