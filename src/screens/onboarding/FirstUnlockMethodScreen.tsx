import { useApp } from 'src/hooks/useApp';
import { useSetting } from 'src/hooks/useSetting';
import { MethodChooser } from 'src/screens/unlock/MethodChooser';
import { OwnerGate } from 'src/screens/unlock/OwnerGate';
import type { MainScreenProps } from 'src/types/navigation';

export function FirstUnlockMethodScreen({
  navigation,
}: MainScreenProps<'FirstUnlockMethod'>) {
  const { security } = useApp();
  const [, setOnboarded] = useSetting('onboarded');

  async function finish() {
    await security.turnLockOn();
    setOnboarded(true);
    navigation.reset({ routes: [{ name: 'Settings' }] });
  }

  // Damaged settings bring onboarding back, which must not get round a saved secret.
  return (
    <OwnerGate title="Unlock method">
      <MethodChooser onChosen={finish} />
    </OwnerGate>
  );
}
