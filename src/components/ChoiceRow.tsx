import { StyleSheet, View } from 'react-native';
import { corner, gap, size, usePalette } from 'src/theme';
import { Disc } from './Disc';
import { Glyph } from './Glyph';
import { Row, type RowProps } from './Row';
import { Tappable } from './Tappable';

interface Props extends Omit<RowProps, 'trailing'> {
  role: 'switch' | 'radio' | 'checkbox';
  checked: boolean;
  onChange(checked: boolean): void;
}

function SwitchMark({ checked }: { checked: boolean }) {
  const { accent, onAccent, raised, outline } = usePalette();
  return (
    <View
      style={[
        styles.track,
        checked && styles.trackOn,
        { backgroundColor: checked ? accent : raised },
      ]}
    >
      <Disc diameter={size.icon} fill={checked ? onAccent : outline} />
    </View>
  );
}

function TickMark({ checked }: { checked: boolean }) {
  const { accent, outline } = usePalette();
  return checked ? (
    <Disc diameter={size.largeIcon} fill={accent}>
      <Glyph name="check" size={size.smallIcon} ink="onAccent" />
    </Disc>
  ) : (
    <Disc
      diameter={size.largeIcon}
      style={{ borderWidth: size.ring, borderColor: outline }}
    />
  );
}

export function ChoiceRow({ role, checked, onChange, ...row }: Props) {
  const Mark = role === 'switch' ? SwitchMark : TickMark;
  return (
    <Tappable
      role={role}
      aria-checked={checked}
      label={row.title}
      accessibilityHint={row.detail}
      onPress={() => onChange(!checked)}
    >
      <Row {...row} trailing={<Mark checked={checked} />} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  track: { width: size.touch, padding: gap.xs, borderRadius: corner.pill },
  trackOn: { alignItems: 'flex-end' },
});
