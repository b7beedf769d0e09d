import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from 'src/components/Gradient';
import { useApp } from 'src/hooks/useApp';
import { useWallpaper } from 'src/hooks/useWallpaper';
import { duskGradient, scrim, size, typeScale } from 'src/theme';
import { useClockMargin } from './useClockMargin';

const dusk = duskGradient.map(colour => ({ colour, opacity: 1 }));

// The middle of the photo stays bright: only glass cards stand on it.
const clearing = [1, 0.6, 0.25, 0.1, 0.1, 0.15, 0.3, 0.6, 1].map(strength => ({
  colour: scrim.colour,
  opacity: scrim.opacity * strength,
}));

export function WallpaperImage({ uri }: { uri?: string }) {
  const { pictures } = useApp();
  return uri ? (
    <Image
      testID="wallpaper"
      source={{ uri }}
      fadeDuration={0}
      onError={() => pictures.markUnreadable(uri)}
      style={StyleSheet.absoluteFill}
    />
  ) : (
    <Gradient stops={dusk} style={StyleSheet.absoluteFill} />
  );
}

/** At full strength behind the clock and the unlock hint, the only text that stands on the photo. */
function Scrim() {
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  const { clock, subheading, caption } = typeScale;
  const underClock =
    top +
    size.key +
    useClockMargin() +
    clock.lineHeight +
    (subheading.lineHeight + caption.lineHeight) * fontScale;
  return (
    <View style={StyleSheet.absoluteFill}>
      <View style={[styles.band, { height: underClock }]} />
      <Gradient stops={clearing} style={styles.fill} />
      <View
        style={[styles.band, { height: bottom + size.touch * fontScale }]}
      />
    </View>
  );
}

export function Backdrop() {
  const { uri } = useWallpaper();
  return (
    <>
      <WallpaperImage uri={uri} />
      {uri && <Scrim />}
    </>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: scrim.colour, opacity: scrim.opacity },
  fill: { flex: 1 },
});
