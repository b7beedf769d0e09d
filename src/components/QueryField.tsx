import { StyleSheet, View, type TextInputProps } from 'react-native';
import { gap } from 'src/theme';
import { Field } from './Field';
import { RoundButton } from './RoundButton';

const LONGEST_QUERY = 200;

interface Props extends TextInputProps {
  label: string;
  value: string;
  onChangeText(query: string): void;
}

export function QueryField(props: Props) {
  const clear = (
    <RoundButton
      icon="xmark"
      label="Clear search"
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <View style={styles.margin}>
      <Field
        icon="magnifying-glass"
        enterKeyHint="search"
        maxLength={LONGEST_QUERY}
        trailing={props.value ? clear : null}
        {...props}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  margin: { paddingHorizontal: gap.md, paddingBottom: gap.sm },
});
