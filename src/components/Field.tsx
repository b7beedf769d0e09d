import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { corner, gap, size, typeScale, usePalette } from 'src/theme';
import { Glyph, type GlyphName } from './Glyph';

interface Props extends TextInputProps {
  label: string;
  icon: GlyphName;
  trailing?: ReactNode;
}

export function Field({ label, icon, trailing, ...input }: Props) {
  const { raised, text, mutedText, accent } = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: raised }]}>
      <Glyph name={icon} ink="mutedText" />
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={mutedText}
        cursorColor={accent}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        importantForAutofill="no"
        // The selection menu would show a stranger the clipboard and offer ways into other apps.
        contextMenuHidden
        style={[styles.input, { color: text }]}
        {...input}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: gap.lg,
    borderRadius: corner.pill,
  },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: size.touch,
    paddingHorizontal: gap.md,
    paddingVertical: 0,
    includeFontPadding: false,
  },
});
