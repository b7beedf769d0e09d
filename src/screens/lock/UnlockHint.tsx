import { StyleSheet } from 'react-native';
import { Glyph } from 'src/components/Glyph';
import { Label } from 'src/components/Label';
import { Tappable } from 'src/components/Tappable';
import { useApp } from 'src/hooks/useApp';

/** Also a button, so that a screen reader can unlock without the gesture. */
export function UnlockHint() {
  const { lock } = useApp();
  return (
    <Tappable label="Unlock" onPress={lock.askToUnlock} style={styles.hint}>
      <Glyph name="chevron-up" />
      <Label
        kind="caption"
        centred
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
      >
        Swipe to unlock
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  hint: { flex: 1 },
});
