import { useState } from 'react';
import { useStore } from 'zustand';
import { Explainer } from 'src/components/Explainer';
import { Footnote } from 'src/components/Footnote';
import { Panel } from 'src/components/Panel';
import { PillButton } from 'src/components/PillButton';
import { QueryField } from 'src/components/QueryField';
import { RoundButton } from 'src/components/RoundButton';
import { LongList } from 'src/components/Scroller';
import { MOST_PEOPLE } from 'src/domain/contacts/contact';
import { useApp } from 'src/hooks/useApp';
import { usePermission } from 'src/hooks/usePermission';
import { PersonCard } from './PersonCard';
import { NO_CHAT_APP } from './ReachButtons';
import { usePeopleSearch } from './usePeopleSearch';

export function ContactsScreen() {
  const { lock, reach } = useApp();
  const [query, setQuery] = useState('');
  const found = usePeopleSearch(query);
  const canChat = useStore(reach, state => state.chatApps.length > 0);
  const contactsAccess = usePermission('contacts');

  const empty = query.trim() ? (
    <Explainer
      icon="magnifying-glass"
      title="Nobody by that name"
      text={
        contactsAccess.refused
          ? 'Contacts access is off, so only your saved people are searched.'
          : 'Try the start of a first or last name.'
      }
    />
  ) : (
    <Explainer
      icon="user-group"
      title="Your people go here"
      text={`Choose up to ${MOST_PEOPLE} to call, text or chat with in one tap.`}
    >
      <PillButton
        title="Choose people"
        onPress={() => lock.run({ kind: 'settings', page: 'AddPeople' })}
      />
    </Explainer>
  );

  return (
    <Panel
      title="People"
      closeSwipe="left"
      action={
        <RoundButton
          icon="pen"
          label="Edit people"
          onPress={() => lock.run({ kind: 'settings', page: 'People' })}
        />
      }
    >
      <QueryField label="Search people" value={query} onChangeText={setQuery} />
      <LongList
        data={found}
        initialNumToRender={MOST_PEOPLE}
        renderItem={({ item }) => <PersonCard entry={item} />}
        ListEmptyComponent={empty}
      />
      {found.length > 0 && !canChat && <Footnote>{NO_CHAT_APP}</Footnote>}
    </Panel>
  );
}
