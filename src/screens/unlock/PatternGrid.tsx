import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Svg, { Polyline } from 'react-native-svg';
import { Disc } from 'src/components/Disc';
import { PillButton } from 'src/components/PillButton';
import { Tappable } from 'src/components/Tappable';
import { dotCentre, DOTS, GRID_SIDE } from 'src/domain/lock/pattern';
import { gap, size, usePalette } from 'src/theme';
import type { EntryProps } from './entryProps';
import { usePatternStroke } from './usePatternStroke';

const CELL = size.patternGrid / GRID_SIDE;

// Below Android's scroll threshold, so that a stroke wins over the page that holds the grid.
const START_DISTANCE = 4;

function placeOf(dot: number) {
  const { x, y } = dotCentre(dot);
  return { left: (x - 0.5) * CELL, top: (y - 0.5) * CELL };
}

export function PatternGrid({ submitLabel, disabled, onSubmit }: EntryProps) {
  const { accent, accentWash, text } = usePalette();
  const stroke = usePatternStroke(CELL, onSubmit);
  const { dots, finger, tap, clear, submit } = stroke;
  const gesture = usePanGesture({
    testID: 'Pattern',
    enabled: !disabled,
    disableReanimated: true,
    minDistance: START_DISTANCE,
    maxPointers: 1,
    onBegin: stroke.begin,
    onActivate: stroke.start,
    onUpdate: stroke.moveTo,
    onDeactivate: stroke.end,
  });
  const line = dots.map(dotCentre).concat(finger ?? []);
  const isTappedIn = dots.length > 0 && !finger;

  return (
    <View style={styles.column}>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.grid}>
          {line.length > 1 && (
            <Svg width={size.patternGrid} height={size.patternGrid}>
              <Polyline
                points={line
                  .map(({ x, y }) => `${x * CELL},${y * CELL}`)
                  .join(' ')}
                fill="none"
                stroke={accent}
                strokeWidth={gap.xs}
                strokeLinecap="round"
                strokeLinejoin="round"
              />
            </Svg>
          )}
          {DOTS.map(dot => {
            const joined = dots.includes(dot);
            return (
              <Tappable
                key={dot}
                label={`Dot ${dot + 1}`}
                aria-selected={joined}
                disabled={disabled}
                onPress={() => tap(dot)}
                style={[styles.cell, placeOf(dot)]}
              >
                <Disc
                  diameter={size.touch}
                  fill={joined ? accentWash : undefined}
                >
                  <Disc diameter={size.icon} fill={joined ? accent : text} />
                </Disc>
              </Tappable>
            );
          })}
        </View>
      </GestureDetector>
      <View style={styles.buttons}>
        {isTappedIn && (
          <>
            <PillButton title="Clear" emphasis="secondary" onPress={clear} />
            <PillButton title={submitLabel} onPress={submit} />
          </>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignItems: 'center' },
  grid: { width: size.patternGrid, height: size.patternGrid },
  cell: { position: 'absolute', width: CELL, height: CELL },
  buttons: { flexDirection: 'row', gap: gap.md, minHeight: size.touch },
});
