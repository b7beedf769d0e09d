import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { RoundButton } from 'src/components/RoundButton';

interface Props {
  name: string;
  index: number;
  count: number;
  onMove(index: number, by: -1 | 1): void;
  children: ReactNode;
}

/** Buttons, not a drag, so that a screen reader can reorder too. */
export function Reorderable({ name, index, count, onMove, children }: Props) {
  function moveBy(by: -1 | 1) {
    onMove(index, by);
    AccessibilityInfo.announceForAccessibility(
      `${name} is now ${index + by + 1} of ${count}`,
    );
  }

  return (
    <View style={styles.row}>
      <View style={styles.content}>{children}</View>
      <RoundButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={index === 0}
        onPress={() => moveBy(-1)}
      />
      <RoundButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={index === count - 1}
        onPress={() => moveBy(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: { flex: 1 },
});
