import { useState } from 'react';
import { useStore } from 'zustand';
import { AppIcon } from 'src/components/AppIcon';
import { Card } from 'src/components/Card';
import { Explainer } from 'src/components/Explainer';
import { LinkRow } from 'src/components/LinkRow';
import { Page } from 'src/components/Page';
import { QueryField } from 'src/components/QueryField';
import { TitledList } from 'src/components/Scroller';
import type { InstalledApp } from 'src/domain/apps/app';
import type { Contact, Person } from 'src/domain/contacts/contact';
import { useApp } from 'src/hooks/useApp';
import { PersonCard } from 'src/screens/contacts/PersonCard';
import { usePeopleSearch } from 'src/screens/contacts/usePeopleSearch';

type Result = Person | Contact | InstalledApp;

function ResultCard({ result }: { result: Result }) {
  const { lock } = useApp();
  if ('packageName' in result) {
    return (
      <Card>
        <LinkRow
          leading={<AppIcon app={result} />}
          title={result.label}
          label={`Open ${result.label}`}
          onPress={() => lock.run({ kind: 'app', app: result })}
        />
      </Card>
    );
  }
  return <PersonCard entry={result} />;
}

export function SearchScreen() {
  const { appList } = useApp();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const people = usePeopleSearch(query);
  const searchApps = useStore(appList, state => state.search);

  const sections = query
    ? [
        { title: 'Contacts', data: people },
        { title: 'Apps', data: searchApps(query) },
      ]
    : [];

  return (
    <Page title="Search">
      <QueryField
        label="People, apps and the web"
        autoFocus
        value={typed}
        onChangeText={setTyped}
      />
      <TitledList<Result>
        sections={sections}
        renderItem={({ item }) => <ResultCard result={item} />}
        ListEmptyComponent={
          <Explainer
            icon="magnifying-glass"
            title={query ? 'Nothing found' : 'Start typing'}
          />
        }
      />
    </Page>
  );
}
