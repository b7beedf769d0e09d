import { StyleSheet } from 'react-native';
import { gap } from 'src/theme';
import { Label } from './Label';

export function Footnote({ children }: { children: string }) {
  return (
    <Label kind="caption" ink="mutedText" centred style={styles.note}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: gap.lg, paddingVertical: gap.sm },
});
