import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import type { Phone } from './createPhone';
import type { RunningApp } from './installApp';
import { isLockWindowUp, topLayer } from './state';
import { SystemScreen } from './SystemScreen';

function SystemLayer({ phone }: { phone: Phone }) {
  const state = useStore(phone);
  switch (topLayer(state)) {
    case 'call':
      return (
        <SystemScreen
          title={state.call ?? ''}
          choices={['End']}
          onChoose={phone.endCall}
        />
      );
    case 'dialog':
      return (
        state.dialog && (
          <SystemScreen {...state.dialog} onChoose={phone.answer} />
        )
      );
    case 'systemLock':
      return (
        <SystemScreen
          title="System lock"
          choices={['Use fingerprint']}
          onChoose={() => phone.setState({ systemLocked: false })}
        />
      );
    case 'otherApp':
      return (
        <SystemScreen
          title={state.openApp}
          choices={['Veranda']}
          onChoose={phone.openVeranda}
        />
      );
    default:
      return null;
  }
}

/** Stacks the two windows as Android does: a covered one stays mounted, out of sight. */
export function PhoneDisplay({
  phone,
  app,
}: {
  phone: Phone;
  app: RunningApp;
}) {
  const { LockRoot, MainRoot } = useStore(app);
  const layer = useStore(phone, topLayer);
  const lockIsUp = useStore(phone, isLockWindowUp);
  const mainIsOpen = useStore(phone, state => state.openApp === 'Veranda');
  return (
    <View style={styles.shown}>
      <View style={layer === 'main' ? styles.shown : styles.covered}>
        {mainIsOpen && <MainRoot />}
      </View>
      <View style={layer === 'lock' ? styles.shown : styles.covered}>
        {lockIsUp && <LockRoot />}
      </View>
      <SystemLayer phone={phone} />
    </View>
  );
}

const styles = StyleSheet.create({
  shown: { flex: 1, overflow: 'hidden' },
  covered: { display: 'none' },
});
