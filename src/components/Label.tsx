import { StyleSheet, Text, type TextProps } from 'react-native';
import { typeScale, usePalette, type Ink } from 'src/theme';

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  ink?: Ink;
  centred?: boolean;
}

export function Label({
  kind = 'body',
  ink = 'text',
  centred,
  style,
  ...rest
}: Props) {
  const color = usePalette()[ink];
  return (
    <Text
      {...rest}
      style={[
        styles.base,
        typeScale[kind],
        { color },
        centred && styles.centred,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // A fixed side keeps a right-to-left name beside its picture.
  base: { includeFontPadding: false, textAlign: 'left' },
  centred: { textAlign: 'center' },
});
