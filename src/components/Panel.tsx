import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from 'src/theme';
import { Page } from './Page';
import { SwipeArea, type Direction } from './SwipeArea';

interface Props {
  title: string;
  closeSwipe: Direction;
  action?: ReactNode;
  children: ReactNode;
}

/** A page beside the lock screen. It closes with a swipe, Back or its button. */
export function Panel({ closeSwipe, ...page }: Props) {
  const navigation = useNavigation();
  return (
    <View style={[styles.fill, { backgroundColor: usePalette().page }]}>
      <SwipeArea
        name={page.title}
        directions={[closeSwipe]}
        onSwipe={() => navigation.goBack()}
        style={styles.fill}
      >
        <Page seeThrough backIcon="xmark" {...page} />
      </SwipeArea>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
