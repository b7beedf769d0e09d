import { useEffect } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { useApp } from 'src/hooks/useApp';
import type { Notice } from 'src/store/noticeStore';
import {
  corner,
  darkPalette,
  PaletteContext,
  gap,
  motion,
  size,
  usePalette,
} from 'src/theme';
import { Label } from './Label';
import { PillButton } from './PillButton';

function NoticeBar({ text, undo }: Notice) {
  const { floating, outline } = usePalette();
  return (
    <View
      style={[styles.bar, { backgroundColor: floating, borderColor: outline }]}
    >
      <Label kind="small" style={styles.text}>
        {text}
      </Label>
      {undo && (
        <PillButton
          title="Undo"
          onPress={() => {
            Toast.hide();
            undo();
          }}
        />
      )}
    </View>
  );
}

const layouts: ToastConfig = {
  notice: ({ isVisible, props }) =>
    isVisible && (
      <PaletteContext value={darkPalette}>
        <NoticeBar {...props} />
      </PaletteContext>
    ),
};

export function NoticeHost() {
  const { notices } = useApp();
  const { bottom } = useSafeAreaInsets();

  useEffect(
    () =>
      notices.subscribe(notice => {
        // The keyboard would cover it.
        Keyboard.dismiss();
        Toast.show({ type: 'notice', props: notice });
        AccessibilityInfo.announceForAccessibility(notice.text);
      }),
    [notices],
  );

  return (
    <Toast
      config={layouts}
      position="bottom"
      bottomOffset={bottom + size.hero}
      visibilityTime={motion.notice}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '92%',
    padding: gap.sm,
    borderRadius: corner.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  text: { flexShrink: 1, padding: gap.sm },
});
