import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { corner, gap, scrim, usePalette } from 'src/theme';
import { Label } from './Label';
import { Scroller } from './Scroller';

interface Props {
  title: string;
  children: ReactNode;
}

/** The frame of a route that is presented as a transparent modal. */
export function Sheet({ title, children }: Props) {
  const navigation = useNavigation();
  const { floating } = usePalette();
  const { bottom } = useSafeAreaInsets();
  // A notice would cover the choices.
  useEffect(() => Toast.hide(), []);
  return (
    <View style={styles.screen}>
      <Pressable
        role="button"
        aria-label="Cancel"
        onPress={() => navigation.goBack()}
        style={styles.scrim}
      />
      <View
        style={[
          styles.sheet,
          { backgroundColor: floating, paddingBottom: bottom + gap.sm },
        ]}
      >
        <Label
          role="heading"
          kind="subheading"
          numberOfLines={2}
          style={styles.title}
        >
          {title}
        </Label>
        <Scroller>{children}</Scroller>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, justifyContent: 'flex-end' },
  scrim: {
    position: 'absolute',
    inset: 0,
    backgroundColor: scrim.colour,
    opacity: scrim.opacity,
  },
  sheet: {
    maxHeight: '80%',
    borderTopLeftRadius: corner.sheet,
    borderTopRightRadius: corner.sheet,
  },
  title: { margin: gap.xl, marginBottom: gap.sm },
});
