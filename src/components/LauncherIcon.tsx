import { StyleSheet } from 'react-native';
import type { InstalledApp } from 'src/domain/apps/app';
import { initialsOf } from 'src/domain/contacts/contact';
import { corner, size, usePalette } from 'src/theme';
import { Disc } from './Disc';
import { Label } from './Label';
import { Picture } from './Picture';

export function LauncherIcon({ app }: { app: InstalledApp }) {
  const { raised } = usePalette();
  const monogram = (
    <Disc aria-hidden diameter={size.appIcon} fill={raised}>
      <Label kind="smallStrong" allowFontScaling={false}>
        {initialsOf(app.label)}
      </Label>
    </Disc>
  );
  return <Picture uri={app.iconUri} style={styles.icon} fallback={monogram} />;
}

const styles = StyleSheet.create({
  icon: {
    width: size.appIcon,
    height: size.appIcon,
    borderRadius: corner.tile,
  },
});
