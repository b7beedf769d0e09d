import { StyleSheet } from 'react-native';
import { gap } from 'src/theme';
import { Label } from './Label';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Label
      role="heading"
      kind="smallStrong"
      ink="mutedText"
      style={styles.title}
    >
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: gap.sm, paddingTop: gap.sm },
});
