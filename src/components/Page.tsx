import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafePadding } from 'src/hooks/useSafePadding';
import { gap, size, usePalette } from 'src/theme';
import type { GlyphName } from './Glyph';
import { Label } from './Label';
import { RoundButton } from './RoundButton';

interface Props {
  title?: string;
  /** Null on a page with nowhere to go back to. */
  backIcon?: GlyphName | null;
  onBack?(): void;
  action?: ReactNode;
  footer?: ReactNode;
  /** Leaves the background to whatever lies behind. */
  seeThrough?: boolean;
  children: ReactNode;
}

/** A screen's frame: header, safe areas, and room for the keyboard. */
export function Page({
  title,
  backIcon = 'arrow-left',
  onBack,
  action,
  footer,
  seeThrough,
  children,
}: Props) {
  const navigation = useNavigation();
  const safePadding = useSafePadding();
  const { page } = usePalette();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, !seeThrough && { backgroundColor: page }]}
    >
      <View style={[styles.column, safePadding]}>
        <View style={styles.header}>
          {backIcon && (
            <RoundButton
              icon={backIcon}
              label="Back"
              onPress={onBack ?? navigation.goBack}
            />
          )}
          <View style={[styles.fill, !backIcon && styles.indent]}>
            {title && (
              <Label role="heading" kind="heading" numberOfLines={1}>
                {title}
              </Label>
            )}
          </View>
          {action}
        </View>
        <View style={styles.fill}>{children}</View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: size.contentWidth,
    alignSelf: 'center',
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.row,
    paddingHorizontal: gap.sm,
  },
  indent: { paddingHorizontal: gap.lg },
  footer: { gap: gap.sm, paddingHorizontal: gap.md, paddingVertical: gap.sm },
});
