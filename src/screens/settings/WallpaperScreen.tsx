import { StyleSheet, View } from 'react-native';
import { Footnote } from 'src/components/Footnote';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { RadioCard } from 'src/components/RadioCard';
import { Scroller } from 'src/components/Scroller';
import { WALLPAPER_SOURCES } from 'src/domain/sources/wallpaper';
import { useApp } from 'src/hooks/useApp';
import { useSetting } from 'src/hooks/useSetting';
import { useWallpaper } from 'src/hooks/useWallpaper';
import { WallpaperImage } from 'src/screens/lock/Backdrop';
import { corner, size } from 'src/theme';

const sourceCopy = {
  daily: { icon: 'calendar-day', title: 'Daily image' },
  own: { icon: 'image', title: 'Own image' },
} as const;

export function WallpaperScreen() {
  const { pictures } = useApp();
  const [source, setSource] = useSetting('wallpaperSource');
  const [ownUri] = useSetting('ownImageUri');
  const { uri, daily } = useWallpaper();
  return (
    <Page
      title="Wallpaper"
      footer={<PillButton title="Choose a photo" onPress={pictures.pickOwn} />}
    >
      <Scroller>
        <View style={styles.preview}>
          <WallpaperImage uri={uri} />
        </View>
        {daily && (
          <Footnote>{`${daily.caption}\n${daily.credit}`.trim()}</Footnote>
        )}
        <RadioCard
          title="Show"
          options={WALLPAPER_SOURCES}
          copy={sourceCopy}
          value={source}
          onChange={next =>
            next === 'own' && !ownUri ? pictures.pickOwn() : setSource(next)
          }
        />
      </Scroller>
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexGrow: 1,
    alignSelf: 'center',
    width: '56%',
    minHeight: 2 * size.hero,
    borderRadius: corner.sheet,
    overflow: 'hidden',
  },
});
