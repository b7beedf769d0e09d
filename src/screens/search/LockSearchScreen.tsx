import { useState } from 'react';
import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { Explainer } from 'src/components/Explainer';
import { LauncherIcon } from 'src/components/LauncherIcon';
import { LinkRow } from 'src/components/LinkRow';
import { Page } from 'src/components/Page';
import { QueryField } from 'src/components/QueryField';
import { TitledList } from 'src/components/Scroller';
import type { InstalledApp } from 'src/domain/apps/app';
import type { Contact, Person } from 'src/domain/contacts/contact';
import { useApp } from 'src/hooks/useApp';
import { PersonCard } from 'src/screens/contacts/PersonCard';
import { usePeopleSearch } from 'src/screens/contacts/usePeopleSearch';
import { useSuggestions } from './useSuggestions';

// Short sections keep all three in sight. More letters bring the rest, and the People panel lists all.
const MOST_PER_SECTION = 4;

type Result = Person | Contact | InstalledApp | string;

function ResultCard({ result }: { result: Result }) {
  const { lock } = useApp();
  if (typeof result === 'string') {
    return (
      <Card>
        <LinkRow
          icon="globe"
          title={result}
          label={`Search the web for ${result}`}
          onPress={() => lock.run({ kind: 'webSearch', query: result })}
        />
      </Card>
    );
  }
  if ('packageName' in result) {
    return (
      <Card>
        <LinkRow
          leading={<LauncherIcon app={result} />}
          title={result.label}
          label={`Open ${result.label}`}
          onPress={() => lock.run({ kind: 'app', app: result })}
        />
      </Card>
    );
  }
  return <PersonCard entry={result} />;
}

export function LockSearchScreen() {
  const { appList, lock } = useApp();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const people = usePeopleSearch(query);
  const searchApps = useStore(appList, state => state.search);
  const suggestions = useSuggestions(query);

  const sections = query
    ? [
        { title: 'Contacts', data: people.slice(0, MOST_PER_SECTION) },
        { title: 'Apps', data: searchApps(query).slice(0, MOST_PER_SECTION) },
        { title: 'Web', data: suggestions },
      ]
    : [];

  return (
    <Page title="Search">
      <QueryField
        label="People, apps and the web"
        autoFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => query && lock.run({ kind: 'webSearch', query })}
      />
      <TitledList<Result>
        sections={sections}
        renderItem={({ item }) => <ResultCard result={item} />}
        ListEmptyComponent={
          <Explainer
            icon="magnifying-glass"
            title={query ? 'Nothing on this phone' : 'Start typing'}
            text="The keyboard’s search key looks on the web."
          />
        }
      />
    </Page>
  );
}
