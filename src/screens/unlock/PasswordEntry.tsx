import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Field } from 'src/components/Field';
import { PillButton } from 'src/components/PillButton';
import { gap } from 'src/theme';
import type { EntryProps } from './entryProps';

export function PasswordEntry({ submitLabel, disabled, onSubmit }: EntryProps) {
  const [password, setPassword] = useState('');

  function submit() {
    setPassword('');
    onSubmit(password);
  }

  return (
    <View style={styles.form}>
      <Field
        label="Password"
        icon="key"
        secureTextEntry
        autoFocus
        readOnly={disabled}
        submitBehavior="submit"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submit}
      />
      <PillButton title={submitLabel} disabled={disabled} onPress={submit} />
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: gap.md, paddingHorizontal: gap.lg },
});
