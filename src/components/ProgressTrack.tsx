import { StyleSheet, View } from 'react-native';
import { corner, gap, usePalette } from 'src/theme';

interface Props {
  label: string;
  fraction: number;
}

export function ProgressTrack({ label, fraction }: Props) {
  const { raised, accent } = usePalette();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, styles.track, { backgroundColor: raised }]}
    >
      <View
        style={[styles.bar, { width: `${percent}%`, backgroundColor: accent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: gap.xs, borderRadius: corner.pill },
  track: { marginHorizontal: gap.xl },
});
