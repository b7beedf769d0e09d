import { useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { Portrait } from 'src/components/Portrait';
import { QueryField } from 'src/components/QueryField';
import { TitledList } from 'src/components/Scroller';
import {
  isSavedAs,
  MOST_PEOPLE,
  type Contact,
} from 'src/domain/contacts/contact';
import { numberChoices } from 'src/domain/contacts/phoneNumber';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import type { MainScreenProps } from 'src/types/navigation';
import { AllowButton } from '../AllowButton';
import { DoneButton } from '../DoneButton';
import { EmptyPicker } from '../EmptyPicker';

export function AddPeopleScreen({ navigation }: MainScreenProps<'AddPeople'>) {
  const { people, addressBook, services } = useApp();
  const { list } = useStore(people);
  const { status, search } = useStore(addressBook);
  const { refused } = usePermission('contacts');
  const [query, setQuery] = useState('');

  const sections = useMemo(() => {
    const found = search(query);
    return [
      { title: 'Starred', data: found.filter(contact => contact.starred) },
      { title: 'Contacts', data: found.filter(contact => !contact.starred) },
    ];
  }, [search, query]);

  function add(contact: Contact) {
    const choices = numberChoices(contact, services.system.country());
    if (choices.length === 1) {
      people.add(contact, choices[0]);
    } else if (people.hasRoom()) {
      Keyboard.dismiss();
      navigation.navigate('ChooseNumber', { contact });
    }
  }

  function renderContact({ item: contact }: { item: Contact }) {
    const saved = list.find(person => isSavedAs(person, contact));
    return (
      <Card>
        <ChoiceRow
          role="checkbox"
          leading={<Portrait name={contact.name} photoUri={contact.photoUri} />}
          title={contact.name}
          detail={(saved?.number ?? contact.numbers[0]).text}
          checked={saved !== undefined}
          onChange={() => (saved ? people.remove(saved) : add(contact))}
        />
      </Card>
    );
  }

  const empty = refused ? (
    <Explainer
      icon="address-book"
      title="Contacts access is off"
      text="Allow it to choose people. They stay on this phone."
    >
      <AllowButton permission="contacts" />
    </Explainer>
  ) : (
    <EmptyPicker
      things="contacts"
      status={status}
      onRetry={addressBook.refresh}
    />
  );

  return (
    <Page
      title="Add people"
      footer={<DoneButton chosen={list.length} most={MOST_PEOPLE} />}
    >
      <QueryField
        label="Search contacts"
        value={query}
        onChangeText={setQuery}
      />
      <TitledList
        sections={sections}
        renderItem={renderContact}
        ListEmptyComponent={empty}
      />
    </Page>
  );
}
