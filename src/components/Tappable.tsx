import { useRef } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { feedback, size } from 'src/theme';

const LONGEST_TAP_TRAVEL = size.touch / 2;

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  label: string;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

function touchPoint(event?: GestureResponderEvent) {
  const { pageX, pageY } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no position.
  return pageX && pageY ? { x: pageX, y: pageY } : null;
}

export function Tappable({ label, onPress, style, disabled, ...rest }: Props) {
  const start = useRef(touchPoint());

  // A page that follows the finger keeps its button under it, so a swipe can end as a press.
  function pressUnlessSwiped(event: GestureResponderEvent) {
    const from = start.current;
    const to = touchPoint(event);
    start.current = null;
    const travel = from && to ? Math.hypot(to.x - from.x, to.y - from.y) : 0;
    if (travel <= LONGEST_TAP_TRAVEL) {
      onPress();
    }
  }

  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPressIn={event => (start.current = touchPoint(event))}
      onPress={pressUnlessSwiped}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: size.touch,
    minHeight: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {
    opacity: feedback.pressed,
    transform: [{ scale: feedback.pressedScale }],
  },
  disabled: { opacity: feedback.disabled },
});
