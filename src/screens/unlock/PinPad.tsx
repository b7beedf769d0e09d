import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Disc } from 'src/components/Disc';
import { Label } from 'src/components/Label';
import { RoundButton } from 'src/components/RoundButton';
import { Tappable } from 'src/components/Tappable';
import { SHORTEST_SECRET } from 'src/domain/lock/secret';
import { gap, size, usePalette } from 'src/theme';
import type { EntryProps } from './entryProps';

const MOST_DOTS_SHOWN = 10;

interface Props extends EntryProps {
  /** A known length submits on the last digit. Without one there is a submit key. */
  pinLength: number | null;
}

function PinDots({ typed, slots }: { typed: number; slots: number }) {
  const { accent, outline } = usePalette();
  const length = Math.min(Math.max(typed, slots), MOST_DOTS_SHOWN);
  return (
    <View
      accessible
      aria-label={`Digits entered: ${typed}`}
      style={styles.dots}
    >
      {Array.from({ length }, (_, index) => (
        <Disc
          key={index}
          diameter={size.smallIcon}
          fill={index < typed ? accent : undefined}
          style={
            index >= typed && { borderWidth: size.ring, borderColor: outline }
          }
        />
      ))}
    </View>
  );
}

export function PinPad({ pinLength, submitLabel, disabled, onSubmit }: Props) {
  const { raised } = usePalette();
  // A ref, so that two taps inside one frame both count.
  const digits = useRef('');
  const [typed, setTyped] = useState(0);

  function setDigits(next: string) {
    digits.current = next;
    setTyped(next.length);
  }

  function submit() {
    const entry = digits.current;
    setDigits('');
    onSubmit(entry);
  }

  function type(digit: string) {
    setDigits(digits.current + digit);
    if (digits.current.length === pinLength) {
      submit();
    }
  }

  const digitKey = (digit: string) => (
    <Tappable
      key={digit}
      label={digit}
      disabled={disabled}
      onPress={() => type(digit)}
    >
      <Disc diameter={size.key} fill={raised}>
        <Label kind="digit" allowFontScaling={false}>
          {digit}
        </Label>
      </Disc>
    </Tappable>
  );

  return (
    <View style={styles.pad}>
      <PinDots typed={typed} slots={pinLength ?? SHORTEST_SECRET} />
      {['123', '456', '789'].map(row => (
        <View key={row} style={styles.keys}>
          {Array.from(row, digitKey)}
        </View>
      ))}
      <View style={styles.keys}>
        <RoundButton
          large
          icon="delete-left"
          label="Delete"
          disabled={disabled}
          onPress={() => setDigits(digits.current.slice(0, -1))}
        />
        {digitKey('0')}
        {pinLength === null ? (
          <RoundButton
            large
            emphasis="primary"
            icon="arrow-right"
            label={submitLabel}
            disabled={disabled}
            onPress={submit}
          />
        ) : (
          <Disc diameter={size.key} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: { alignItems: 'center', gap: gap.md },
  dots: { flexDirection: 'row', gap: gap.md, paddingBottom: gap.md },
  keys: { flexDirection: 'row', gap: gap.xl },
});
