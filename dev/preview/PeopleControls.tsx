import { useStore } from 'zustand';
import { CHAT_APPS, chatAppName } from 'src/domain/contacts/chatApps';
import { sampleContacts } from '../samples/people';
import { Check, Flag, Group, type ControlProps } from './widgets';

export function PeopleControls({ phone }: ControlProps) {
  const { chatApps, contacts } = useStore(phone);
  return (
    <Group title="People">
      {CHAT_APPS.map(app => (
        <Check
          key={app}
          label={chatAppName(app)}
          checked={chatApps.includes(app)}
          onChange={on =>
            phone.setState({
              chatApps: on
                ? [...chatApps, app]
                : chatApps.filter(each => each !== app),
            })
          }
        />
      ))}
      <Flag phone={phone} label="5,000 people" name="crowded" />
      <Flag phone={phone} label="No SIM" name="noSim" />
      <Check
        label="Ana deleted"
        checked={contacts.length < sampleContacts.length}
        onChange={on =>
          phone.setState({ contacts: sampleContacts.slice(on ? 1 : 0) })
        }
      />
    </Group>
  );
}
