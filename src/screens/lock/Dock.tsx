import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { LauncherIcon } from 'src/components/LauncherIcon';
import { Tappable } from 'src/components/Tappable';
import type { InstalledApp } from 'src/domain/apps/app';
import { useApp } from 'src/hooks/useApp';
import { corner, gap, usePalette } from 'src/theme';

function DockHalf({ apps }: { apps: InstalledApp[] }) {
  const { lock } = useApp();
  return (
    <View style={[styles.half, { flexGrow: apps.length }]}>
      {apps.map(app => (
        <Tappable
          key={app.packageName}
          label={`Open ${app.label}`}
          onPress={() => lock.run({ kind: 'app', app })}
        >
          <LauncherIcon app={app} />
        </Tappable>
      ))}
    </View>
  );
}

/** Eight 48 dp targets are wider than a small phone, so the two halves wrap into even rows there. */
export function Dock() {
  const apps = useStore(useApp().favourites, state => state.list);
  const { surface } = usePalette();
  const middle = Math.ceil(apps.length / 2);
  if (apps.length === 0) {
    return null;
  }
  return (
    <View style={[styles.dock, { backgroundColor: surface }]}>
      <DockHalf apps={apps.slice(0, middle)} />
      <DockHalf apps={apps.slice(middle)} />
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingVertical: gap.xs,
    paddingHorizontal: gap.xs / 2,
    borderRadius: corner.row,
  },
  half: { flexDirection: 'row', justifyContent: 'space-around' },
});
