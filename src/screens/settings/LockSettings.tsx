import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { LinkRow } from 'src/components/LinkRow';
import { useApp } from 'src/hooks/useApp';
import { methodCopy } from 'src/screens/unlock/methodCopy';
import type { LockStatus } from 'src/services/lock';
import type { MainScreenProps } from 'src/types/navigation';
import { PermissionBanner } from './PermissionBanner';

type Props = Pick<MainScreenProps<'Settings'>, 'navigation'>;

function describeLock({ enabled, canShow }: LockStatus): string {
  if (!enabled) {
    return 'Off';
  }
  return canShow ? 'On' : 'Needs a permission';
}

export function LockSettings({ navigation }: Props) {
  const { phone, secret, security } = useApp();
  const status = useStore(phone);
  const method = useStore(secret, state => state.method);
  const isKnown = method !== 'loading' && method !== 'unreadable';

  function setEnabled(enabled: boolean) {
    if (enabled) {
      security.turnLockOn();
    } else if (method === 'none') {
      security.turnLockOff();
    } else {
      navigation.navigate('TurnOff');
    }
  }

  return (
    <>
      {status.enabled && (
        <PermissionBanner
          permission="overlay"
          text="The lock screen can’t appear until Veranda may display over other apps."
        />
      )}
      <Card>
        <ChoiceRow
          role="switch"
          icon="lock"
          title="Lock screen"
          detail={describeLock(status)}
          checked={status.enabled}
          onChange={setEnabled}
        />
        <LinkRow
          icon="key"
          title="Unlock method"
          detail={isKnown ? methodCopy[method].title : undefined}
          onPress={() => navigation.navigate('UnlockMethod')}
        />
      </Card>
    </>
  );
}
