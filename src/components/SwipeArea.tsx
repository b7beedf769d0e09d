import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { motion } from 'src/theme';

export type Direction = 'up' | 'down' | 'left' | 'right';

const START_DISTANCE = 16;
const SWIPE_DISTANCE = 80;
const FADE_DISTANCE = 480;
const NEVER = 10000;
// A short flick counts as if the finger had carried on for this long.
const FLICK_SECONDS = 0.1;

interface Props {
  /** Names the gesture for tests. */
  name: string;
  directions: Direction[];
  onSwipe(direction: Direction): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

function directionOf(x: number, y: number): Direction {
  if (Math.abs(x) > Math.abs(y)) {
    return x < 0 ? 'left' : 'right';
  }
  return y < 0 ? 'up' : 'down';
}

/** Follows the finger on the UI thread, along the swipe's main axis. */
export function SwipeArea({
  name,
  directions,
  onSwipe,
  style,
  children,
}: Props) {
  const sideways = useSharedValue(false);
  const offset = useSharedValue(0);

  const startsAfter = (direction: Direction) =>
    directions.includes(direction) ? START_DISTANCE : NEVER;

  function finish(x: number, y: number) {
    const direction = directionOf(x, y);
    if (Math.hypot(x, y) >= SWIPE_DISTANCE && directions.includes(direction)) {
      onSwipe(direction);
    }
  }

  const pan = usePanGesture({
    testID: name,
    activeOffsetX: [-startsAfter('left'), startsAfter('right')],
    activeOffsetY: [-startsAfter('up'), startsAfter('down')],
    onUpdate: ({ translationX, translationY }) => {
      sideways.set(Math.abs(translationX) > Math.abs(translationY));
      offset.set(sideways.get() ? translationX : translationY);
    },
    onDeactivate: event => {
      offset.set(withTiming(0, { duration: motion.settle }));
      if (!event.canceled) {
        scheduleOnRN(
          finish,
          event.translationX + event.velocityX * FLICK_SECONDS,
          event.translationY + event.velocityY * FLICK_SECONDS,
        );
      }
    },
  });

  const following = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - Math.abs(offset.get()) / FADE_DISTANCE),
    transform: [
      { translateX: sideways.get() ? offset.get() : 0 },
      { translateY: sideways.get() ? 0 : offset.get() },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[style, following]}>{children}</Animated.View>
    </GestureDetector>
  );
}
