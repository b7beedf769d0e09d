import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Glyph } from 'src/components/Glyph';
import { Label } from 'src/components/Label';
import { PillButton } from 'src/components/PillButton';
import { formatTemperature } from 'src/domain/sources/weather';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import { useSetting } from 'src/hooks/useSetting';
import { useSoonAfterWaking } from 'src/hooks/useVisible';
import { corner, gap, size, usePalette } from 'src/theme';

function FixWeatherButton({ title }: { title: string }) {
  const { lock } = useApp();
  return (
    <PillButton
      emphasis="glass"
      icon="location-dot"
      title={title}
      onPress={() => lock.run({ kind: 'settings', page: 'Weather' })}
    />
  );
}

export function WeatherChip() {
  const { weather } = useApp();
  const location = usePermission('location');
  const snapshot = useStore(weather, state => state.value);
  const failed = useStore(weather.activity, state => state.failedAt !== null);
  const [unit] = useSetting('tempUnit');
  const { surface } = usePalette();
  useSoonAfterWaking(weather.keepFresh, location.granted);

  if (location.refused) {
    return <FixWeatherButton title="Set location" />;
  }
  if (!snapshot) {
    return failed && <FixWeatherButton title="No weather" />;
  }
  const temperature = formatTemperature(snapshot.tempC, unit);
  return (
    <View
      accessible
      aria-label={`${snapshot.condition}, ${temperature}`}
      style={[styles.chip, { backgroundColor: surface }]}
    >
      <Glyph name={snapshot.icon} />
      <Label kind="smallStrong">{temperature}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: gap.sm,
    minHeight: size.touch,
    paddingHorizontal: gap.lg,
    borderRadius: corner.pill,
  },
});
