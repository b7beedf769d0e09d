import { useStore } from 'zustand';
import { sampleApps } from '../samples/apps';
import { burst, sampleNotifications } from '../samples/notifications';
import { Check, Flag, Group, type ControlProps } from './widgets';

export function GlanceControls({ phone }: ControlProps) {
  const { apps } = useStore(phone);
  return (
    <Group title="Notifications, apps and tools">
      <button onClick={() => sampleNotifications().forEach(phone.post)}>
        Post a few
      </button>
      <button onClick={() => burst(200).forEach(phone.post)}>Post 200</button>
      <button onClick={() => phone.setState({ notifications: [] })}>
        Clear
      </button>
      <Flag phone={phone} label="Music" name="musicPlaying" />
      <Flag phone={phone} label="Wi-Fi" name="wifi" />
      <Flag phone={phone} label="Bluetooth" name="bluetooth" />
      <Flag phone={phone} label="Flashlight" name="flashlight" />
      <Check
        label="Atlas uninstalled"
        checked={apps.length < sampleApps.length}
        onChange={on => phone.setState({ apps: sampleApps.slice(on ? 1 : 0) })}
      />
    </Group>
  );
}
