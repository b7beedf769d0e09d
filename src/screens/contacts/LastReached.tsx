import { StyleSheet, View } from 'react-native';
import { Glyph } from 'src/components/Glyph';
import { Label } from 'src/components/Label';
import type { Person } from 'src/domain/contacts/contact';
import { timeAgo } from 'src/domain/time/wallClock';
import { useClock } from 'src/hooks/useClock';
import { gap, typeScale } from 'src/theme';

/** One line whatever it says, so that a call never moves the rows below. */
export function LastReached({ person }: { person: Person }) {
  const { phoneE164, lastUsed, number } = person;
  const reached = useClock(
    clock => lastUsed && timeAgo(clock, Date.parse(lastUsed)),
  );
  if (!phoneE164) {
    return (
      <Label kind="caption" ink="warningText">
        Number isn’t valid
      </Label>
    );
  }
  return (
    <View style={styles.line}>
      {reached && (
        <Glyph
          name="clock-rotate-left"
          size={typeScale.caption.fontSize}
          ink="mutedText"
        />
      )}
      <Label
        kind="caption"
        ink="mutedText"
        numberOfLines={1}
        aria-label={reached ? `Last reached ${reached}` : undefined}
        style={styles.words}
      >
        {reached ?? number.label}
      </Label>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: gap.xs },
  words: { flexShrink: 1 },
});
