import { StyleSheet, View } from 'react-native';
import { Fence } from 'src/components/Fence';
import { SwipeArea } from 'src/components/SwipeArea';
import { useApp } from 'src/hooks/useApp';
import { useSafePadding } from 'src/hooks/useSafePadding';
import { gap } from 'src/theme';
import type { LockScreenProps } from 'src/types/navigation';
import { ChargingLine } from './ChargingLine';
import { Clock } from './Clock';
import { UnlockHint } from './UnlockHint';

export function GlanceScreen({ navigation }: LockScreenProps<'Home'>) {
  const { lock } = useApp();
  const safePadding = useSafePadding();
  return (
    <SwipeArea
      name="Lock screen"
      directions={['up', 'right']}
      onSwipe={direction =>
        direction === 'up'
          ? lock.askToUnlock()
          : navigation.navigate('Contacts')
      }
      style={[styles.fill, safePadding]}
    >
      <View style={styles.clock}>
        <Fence>
          <Clock />
          <ChargingLine />
        </Fence>
      </View>
      <View style={styles.bar}>
        <UnlockHint />
      </View>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  clock: { flex: 1, paddingTop: gap.xxl },
  bar: { flexDirection: 'row' },
});
