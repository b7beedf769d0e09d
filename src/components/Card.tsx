import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { corner, gap, usePalette } from 'src/theme';
import { SectionTitle } from './SectionTitle';

interface Props {
  title?: string;
  children: ReactNode;
}

export function Card({ title, children }: Props) {
  const { surface, raised } = usePalette();
  return (
    <View style={styles.group}>
      {title && <SectionTitle>{title}</SectionTitle>}
      <View
        style={[styles.card, { backgroundColor: surface, borderColor: raised }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: gap.sm },
  card: { borderRadius: corner.card, borderWidth: StyleSheet.hairlineWidth },
});
