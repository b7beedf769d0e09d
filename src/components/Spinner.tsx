import { ActivityIndicator, StyleSheet } from 'react-native';
import { gap, usePalette } from 'src/theme';

export function Spinner({ label }: { label: string }) {
  const { accent } = usePalette();
  return (
    <ActivityIndicator
      aria-label={label}
      color={accent}
      size="large"
      style={styles.centre}
    />
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, padding: gap.xl },
});
