import { useStore } from 'zustand';
import { DAY } from 'src/domain/time/wallClock';
import { SOURCE_MODES } from '../phone/state';
import { Flag, Group, Menu, type ControlProps } from './widgets';

const SOURCES = [
  'wallpaper',
  'weather',
  'news',
  'cricket',
  'suggest',
  'rewards',
] as const;

export function SourceControls({ phone }: ControlProps) {
  const { sourceModes, country, clockShiftMs, files } = useStore(phone);
  return (
    <Group title="Network">
      <Flag phone={phone} label="Airplane mode" name="airplaneMode" />
      <Flag phone={phone} label="Location switched off" name="locationOff" />
      <Menu
        label="Market"
        options={['US', 'IN', 'DE']}
        value={country}
        onChange={next => {
          phone.setState({ country: next });
          phone.killApp();
        }}
      />
      {SOURCES.map(source => (
        <Menu
          key={source}
          label={source}
          options={SOURCE_MODES}
          value={sourceModes[source] ?? 'working'}
          onChange={mode =>
            phone.setState({ sourceModes: { ...sourceModes, [source]: mode } })
          }
        />
      ))}
      <button
        onClick={() => phone.setState({ clockShiftMs: clockShiftMs + DAY })}
      >
        Next day
      </button>
      <button
        onClick={() =>
          phone.setState({
            files: files.filter(name => !name.startsWith('own')),
          })
        }
      >
        Delete own image
      </button>
    </Group>
  );
}
