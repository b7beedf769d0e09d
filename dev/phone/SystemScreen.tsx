import { StyleSheet, View } from 'react-native';
import { Label } from 'src/components/Label';
import { PillButton } from 'src/components/PillButton';

interface Props {
  title: string;
  choices?: string[];
  onChoose?(choice: string): void;
}

/** Stands in for any screen that belongs to Android or to another app. */
export function SystemScreen({ title, choices = [], onChoose }: Props) {
  return (
    <View style={styles.screen}>
      <Label kind="caption" ink="mutedText" centred>
        Simulated phone
      </Label>
      <Label role="heading" kind="heading" centred>
        {title}
      </Label>
      {choices.map(choice => (
        <PillButton
          key={choice}
          title={choice}
          emphasis="secondary"
          onPress={() => onChoose?.(choice)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    justifyContent: 'center',
    gap: 12,
    padding: 32,
    backgroundColor: '#0C0C0E',
  },
});
