import { useStore } from 'zustand';
import { Banner } from 'src/components/Banner';
import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { Page } from 'src/components/Page';
import { PillButton } from 'src/components/PillButton';
import { Row } from 'src/components/Row';
import { Scroller } from 'src/components/Scroller';
import { chatAppName, settledChatApp } from 'src/domain/contacts/chatApps';
import { isSavedAs } from 'src/domain/contacts/contact';
import { useApp } from 'src/hooks/useApp';
import { chatIcons } from 'src/screens/contacts/chatIcons';
import { NO_CHAT_APP } from 'src/screens/contacts/ReachButtons';
import type { MainScreenProps } from 'src/types/navigation';
import { NumberRows } from './NumberRows';
import { personTrouble } from './personTrouble';

export function PersonScreen({ navigation, route }: MainScreenProps<'Person'>) {
  const { id } = route.params;
  const { people, addressBook, reach } = useApp();
  const person = useStore(people, ({ list }) =>
    list.find(each => each.id === id),
  );
  const { items: book } = useStore(addressBook);
  const { chatApps } = useStore(reach);
  if (!person) {
    return null;
  }

  const contact = book.find(each => isSavedAs(person, each));
  const trouble = personTrouble(person);
  const remove = () => {
    navigation.goBack();
    people.remove(person);
  };

  return (
    <Page
      title={person.displayName}
      footer={
        <PillButton
          icon="trash-can"
          title="Remove"
          emphasis="secondary"
          onPress={remove}
        />
      }
    >
      <Scroller>
        {trouble && <Banner text={trouble} />}
        <Card title="Number">
          {contact?.numbers.length ? (
            <NumberRows
              contact={contact}
              chosen={person}
              onChoose={choice =>
                people.update(id, { ...choice, link: 'linked' })
              }
            />
          ) : (
            <Row title={person.number.label} detail={person.number.text} />
          )}
        </Card>
        <Card title="Chat app">
          {chatApps.length === 0 && (
            <Row title="None installed" detail={NO_CHAT_APP} />
          )}
          {chatApps.map(chatApp => (
            <ChoiceRow
              key={chatApp}
              role="radio"
              icon={chatIcons[chatApp]}
              title={chatAppName(chatApp)}
              checked={chatApp === settledChatApp(person.chatApp, chatApps)}
              onChange={() => people.update(id, { chatApp })}
            />
          ))}
        </Card>
      </Scroller>
    </Page>
  );
}
