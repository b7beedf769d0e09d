import { useStore } from 'zustand';
import { freshPhone, type PhoneState } from '../phone/state';
import { SAMPLE_PIN } from '../samples/onboardedPhone';
import { samplePhone } from '../samples/samplePhone';
import { GlanceControls } from './GlanceControls';
import { PeopleControls } from './PeopleControls';
import { PhoneControls } from './PhoneControls';
import { SourceControls } from './SourceControls';
import { Group, type ControlProps } from './widgets';

export function Controls({ phone }: ControlProps) {
  const { log, process, utcOffsetMinutes } = useStore(phone);
  const swapFor = (next: PhoneState) =>
    phone.setState({ ...next, utcOffsetMinutes, process: process + 1 });

  return (
    <aside aria-label="Controls">
      <h1>Veranda preview</h1>
      <Group title="Start from">
        <button onClick={() => swapFor(freshPhone())}>Fresh install</button>
        <button onClick={() => swapFor(samplePhone())}>Sample phone</button>
        <span>Its PIN is {SAMPLE_PIN}</span>
      </Group>
      <Group title="The phone was asked to">
        <ol reversed start={log.length}>
          {[...log].reverse().map((request, index) => (
            <li key={index}>{request}</li>
          ))}
        </ol>
      </Group>
      <PhoneControls phone={phone} />
      <PeopleControls phone={phone} />
      <GlanceControls phone={phone} />
      <SourceControls phone={phone} />
    </aside>
  );
}
