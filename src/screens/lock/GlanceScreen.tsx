import { StyleSheet, View } from 'react-native';
import { Fence } from 'src/components/Fence';
import { PillButton } from 'src/components/PillButton';
import { RoundButton } from 'src/components/RoundButton';
import { SwipeArea } from 'src/components/SwipeArea';
import { useApp } from 'src/hooks/useApp';
import { useSafePadding } from 'src/hooks/useSafePadding';
import { TopGroups } from 'src/screens/notifications/TopGroups';
import { gap, size } from 'src/theme';
import type { LockScreenProps } from 'src/types/navigation';
import { ChargingLine } from './ChargingLine';
import { Clock } from './Clock';
import { Dock } from './Dock';
import { MusicBar } from './MusicBar';
import { UnlockHint } from './UnlockHint';
import { useClockMargin } from './useClockMargin';
import { WeatherChip } from './WeatherChip';

export function GlanceScreen({ navigation }: LockScreenProps<'Home'>) {
  const { lock } = useApp();
  const safePadding = useSafePadding();
  const clockMargin = useClockMargin();
  const swipes = {
    up: () => lock.askToUnlock(),
    down: () => navigation.navigate('Tools'),
    left: () => navigation.navigate('News'),
    right: () => navigation.navigate('Contacts'),
  };

  return (
    <SwipeArea
      name="Lock screen"
      directions={['up', 'down', 'left', 'right']}
      onSwipe={direction => swipes[direction]()}
      style={[styles.fill, safePadding]}
    >
      <View style={styles.column}>
        <View style={styles.bar}>
          <PillButton
            icon="magnifying-glass"
            title="Search"
            emphasis="glass"
            onPress={() => navigation.navigate('Search')}
            style={styles.search}
          />
          <Fence>
            <WeatherChip />
          </Fence>
        </View>
        <View style={{ marginVertical: clockMargin }}>
          <Fence>
            <Clock />
          </Fence>
          <Fence>
            <ChargingLine />
          </Fence>
        </View>
        <View style={styles.fill}>
          <Fence>
            <TopGroups
              onOpenList={() => navigation.navigate('Notifications')}
            />
          </Fence>
        </View>
        <View style={styles.shelf}>
          <Fence>
            <MusicBar />
          </Fence>
          <Fence>
            <Dock />
          </Fence>
        </View>
        <View style={styles.bar}>
          <RoundButton
            emphasis="glass"
            icon="user-group"
            label="People"
            onPress={swipes.right}
          />
          <RoundButton
            emphasis="glass"
            icon="sliders"
            label="Tools"
            onPress={swipes.down}
          />
          <UnlockHint />
          <RoundButton
            emphasis="glass"
            icon="newspaper"
            label="News"
            onPress={swipes.left}
          />
          <RoundButton
            emphasis="glass"
            icon="camera"
            label="Camera"
            onPress={() => navigation.navigate('Camera')}
          />
        </View>
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    alignSelf: 'center',
    gap: gap.sm,
    width: '100%',
    maxWidth: size.contentWidth,
    paddingHorizontal: gap.md,
    paddingVertical: gap.xs,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: gap.sm },
  search: { flex: 1, justifyContent: 'flex-start' },
  shelf: { gap: gap.xs },
});
