import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { gap } from 'src/theme';
import { Emblem } from './Emblem';
import type { GlyphName } from './Glyph';
import { Label } from './Label';

interface Props {
  icon: GlyphName;
  title: string;
  text?: string;
  children?: ReactNode;
}

/** Fills a screen that has one thing to say: an empty list, an error or an onboarding step. */
export function Explainer({ icon, title, text, children }: Props) {
  return (
    <View style={styles.centre}>
      <Emblem icon={icon} large />
      <Label role="heading" kind="heading" centred>
        {title}
      </Label>
      {text && (
        <Label ink="mutedText" centred>
          {text}
        </Label>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: gap.lg,
    padding: gap.xl,
  },
});
