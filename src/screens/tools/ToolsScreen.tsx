import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Footnote } from 'src/components/Footnote';
import type { GlyphName } from 'src/components/Glyph';
import { Panel } from 'src/components/Panel';
import { SectionTitle } from 'src/components/SectionTitle';
import type { RingerMode, Toggle } from 'src/domain/tools/tools';
import { useApp } from 'src/hooks/useApp';
import { useWhileVisible } from 'src/hooks/useVisible';
import { gap } from 'src/theme';
import type { LockScreenProps } from 'src/types/navigation';
import { Tile } from './Tile';

export function ToolsScreen({ navigation }: LockScreenProps<'Tools'>) {
  const { lock, tools } = useApp();
  const states = useStore(tools);
  useWhileVisible(tools.keepFresh);

  const toggle = (kind: Toggle, icon: GlyphName, title: string) => (
    <Tile
      role="switch"
      icon={icon}
      title={title}
      on={states[kind] === true}
      disabled={states[kind] === null}
      onPress={() => lock.run({ kind, on: !states[kind] })}
    />
  );

  const ringer = (mode: RingerMode, icon: GlyphName, title: string) => (
    <Tile
      role="radio"
      icon={icon}
      title={title}
      on={states.ringer === mode}
      onPress={() =>
        states.ringer !== mode && lock.run({ kind: 'ringer', mode })
      }
    />
  );

  return (
    <Panel title="Tools" closeSwipe="up">
      <View style={styles.grid}>
        <View style={styles.row}>
          {toggle('flashlight', 'lightbulb', 'Flashlight')}
          <Tile
            role="button"
            icon="camera"
            title="Camera"
            onPress={() => navigation.navigate('Camera')}
          />
        </View>
        <View style={styles.row}>
          {toggle('wifi', 'wifi', 'Wi-Fi')}
          {toggle('bluetooth', 'bluetooth-b', 'Bluetooth')}
        </View>
        <SectionTitle>Ringer</SectionTitle>
        <View style={styles.row}>
          {ringer('ring', 'bell', 'Ring')}
          {ringer('vibrate', 'mobile-screen', 'Vibrate')}
          {ringer('silent', 'bell-slash', 'Silent')}
        </View>
        <Footnote>
          Wi-Fi, Bluetooth and the ringer change after unlock.
        </Footnote>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  grid: { gap: gap.sm, paddingHorizontal: gap.md },
  row: { flexDirection: 'row', gap: gap.sm },
});
