import { Suspense, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { RoundButton } from 'src/components/RoundButton';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import { useIsVisible } from 'src/hooks/useVisible';
import type { Shutter } from 'src/services/views';
import { corner, gap, usePalette } from 'src/theme';

function LiveCamera({ onError }: { onError(): void }) {
  const { notices, services } = useApp();
  const { Viewfinder } = services.views;
  const { floating } = usePalette();
  const visible = useIsVisible();
  const shutter = useRef<Shutter>(null);
  const [selfie, setSelfie] = useState(false);
  const [saving, setSaving] = useState(false);

  async function takePhoto() {
    if (!shutter.current) {
      return;
    }
    setSaving(true);
    try {
      await shutter.current.takePhoto();
      notices.show('Saved to your gallery.');
    } catch {
      notices.show(
        'Couldn’t save the photo. Check that the phone has free space.',
      );
    }
    setSaving(false);
  }

  return (
    <Page
      title="Camera"
      action={
        <RoundButton
          icon="camera-rotate"
          label="Flip camera"
          onPress={() => setSelfie(!selfie)}
        />
      }
      footer={
        <RoundButton
          large
          emphasis="primary"
          icon="camera"
          label="Take photo"
          disabled={saving}
          onPress={takePhoto}
        />
      }
    >
      <View style={[styles.frame, { backgroundColor: floating }]}>
        <Suspense>
          {visible && (
            <Viewfinder
              ref={shutter}
              facing={selfie ? 'front' : 'back'}
              onError={onError}
            />
          )}
        </Suspense>
      </View>
    </Page>
  );
}

export function CameraScreen() {
  const { lock } = useApp();
  const { refused } = usePermission('camera');
  const [failed, setFailed] = useState(false);

  if (!refused && !failed) {
    return <LiveCamera onError={() => setFailed(true)} />;
  }
  return (
    <Page title="Camera">
      {refused ? (
        <Explainer
          icon="camera"
          title="Camera access is off"
          text="Allow it to take photos without unlocking."
        >
          <PillButton
            title="Allow camera"
            onPress={() => lock.run({ kind: 'settings', page: 'Permissions' })}
          />
        </Explainer>
      ) : (
        <Explainer
          icon="camera"
          title="The camera didn’t start"
          text="Another app may be using it."
        >
          <PillButton title="Try again" onPress={() => setFailed(false)} />
        </Explainer>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  frame: {
    flex: 1,
    marginHorizontal: gap.md,
    borderRadius: corner.sheet,
    overflow: 'hidden',
  },
});
