import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Label } from 'src/components/Label';
import { Scroller } from 'src/components/Scroller';
import type { SecretMethod } from 'src/domain/lock/secret';
import { useApp } from 'src/hooks/useApp';
import { gap, motion, typeScale } from 'src/theme';
import type { EntryProps } from './entryProps';
import { PasswordEntry } from './PasswordEntry';
import { PatternGrid } from './PatternGrid';
import { PinPad } from './PinPad';

const SHAKE_STOPS = [-gap.md, gap.md, -gap.sm, gap.sm, 0];

/** An object, so that the same words twice in a row shake twice. */
export interface Rejection {
  reason: string;
}

interface Props extends EntryProps {
  method: SecretMethod;
  pinLength?: number | null;
  title: string;
  hint?: string;
  rejection: Rejection | null;
}

function useShake(rejection: Rejection | null) {
  const { system } = useApp().services;
  const offset = useSharedValue(0);

  useEffect(() => {
    if (rejection) {
      system.vibrate();
      const duration = motion.shake / SHAKE_STOPS.length;
      const moves = SHAKE_STOPS.map(stop => withTiming(stop, { duration }));
      offset.set(withSequence(...moves));
    }
  }, [rejection, offset, system]);

  return useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }));
}

export function SecretForm({
  method,
  pinLength = null,
  title,
  hint,
  rejection,
  ...entry
}: Props) {
  const { secret } = useApp();
  const shake = useShake(rejection);
  // While input is disabled, the hint says why.
  const reason = entry.disabled ? undefined : rejection?.reason;

  useEffect(() => secret.shieldScreen(), [secret]);

  return (
    <Scroller>
      <View style={styles.form}>
        <View style={styles.words}>
          <Label role="heading" kind="heading" centred numberOfLines={2}>
            {title}
          </Label>
          <Label
            accessibilityLiveRegion={entry.disabled ? 'none' : 'polite'}
            kind="small"
            ink={reason ? 'dangerText' : 'mutedText'}
            centred
            style={styles.message}
          >
            {reason ?? hint}
          </Label>
        </View>
        <Animated.View style={shake}>
          {method === 'pin' && <PinPad pinLength={pinLength} {...entry} />}
          {method === 'password' && <PasswordEntry {...entry} />}
          {method === 'pattern' && <PatternGrid {...entry} />}
        </Animated.View>
      </View>
    </Scroller>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, justifyContent: 'center', gap: gap.xs },
  words: { gap: gap.xs, paddingHorizontal: gap.sm },
  // Room for two lines, so that the keys never move when a message appears.
  message: { minHeight: 2 * typeScale.small.lineHeight },
});
