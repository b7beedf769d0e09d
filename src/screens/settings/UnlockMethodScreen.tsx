import { useApp } from 'src/hooks/useApp';
import { MethodChooser } from 'src/screens/unlock/MethodChooser';
import { OwnerGate } from 'src/screens/unlock/OwnerGate';
import type { MainScreenProps } from 'src/types/navigation';

export function UnlockMethodScreen({
  navigation,
}: MainScreenProps<'UnlockMethod'>) {
  const { notices } = useApp();

  function finish() {
    navigation.popTo('Settings');
    notices.show('Unlock method saved.');
  }

  return (
    <OwnerGate title="Unlock method">
      <MethodChooser onChosen={finish} />
    </OwnerGate>
  );
}
