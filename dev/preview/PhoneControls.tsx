import { useStore } from 'zustand';
import { PERMISSIONS } from 'src/services/permissions';
import { Check, Flag, Group, type ControlProps } from './widgets';

export function PhoneControls({ phone }: ControlProps) {
  const { screenOn, hasSystemLock, locked, permissions } = useStore(phone);
  return (
    <>
      <Group title="Phone">
        <button onClick={screenOn ? phone.sleep : phone.wake}>Power</button>
        <button onClick={phone.openVeranda}>Open Veranda</button>
        <button onClick={phone.pressHome}>Home</button>
        <button onClick={phone.pressBack}>Back</button>
        <button onClick={phone.ring}>Incoming call</button>
        <button onClick={phone.restart}>Restart</button>
        <Check
          label="System lock"
          checked={hasSystemLock}
          onChange={on =>
            phone.setState({ hasSystemLock: on, systemLocked: on && locked })
          }
        />
        <Flag phone={phone} label="Charging" name="charging" />
        <Flag phone={phone} label="24-hour clock" name="uses24Hour" />
        <Flag phone={phone} label="Storage full" name="diskFull" />
        <Flag phone={phone} label="Keystore broken" name="keychainBroken" />
      </Group>
      <Group title="Permissions">
        {PERMISSIONS.map(name => (
          <Check
            key={name}
            label={name}
            checked={permissions[name] === 'granted'}
            onChange={on =>
              phone.setPermission(name, on ? 'granted' : 'denied')
            }
          />
        ))}
      </Group>
    </>
  );
}
