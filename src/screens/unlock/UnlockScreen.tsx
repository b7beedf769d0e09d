import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { purposeOf } from 'src/domain/lock/actions';
import { useApp } from 'src/hooks/useApp';
import { ForgotButton } from './ForgotButton';
import { SecretChallenge } from './SecretChallenge';

export function UnlockScreen() {
  const { lock, services } = useApp();
  const pending = useStore(lock, state => state.pending);
  return (
    <Page
      onBack={lock.cancel}
      footer={
        <View style={styles.waysOut}>
          <PillButton
            title="Emergency"
            emphasis="quiet"
            onPress={services.lockWindow.openEmergencyDialler}
          />
          <ForgotButton recover={lock.recover} />
        </View>
      }
    >
      <SecretChallenge
        title={pending ? `Unlock to ${purposeOf(pending)}` : 'Welcome back'}
        submitLabel="Unlock"
        check={lock.submit}
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  waysOut: { flexDirection: 'row', justifyContent: 'space-between' },
});
