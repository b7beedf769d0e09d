import { useState } from 'react';
import { useStore } from 'zustand';
import { AppIcon } from 'src/components/AppIcon';
import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { LinkRow } from 'src/components/LinkRow';
import { Page } from 'src/components/Page';
import { QueryField } from 'src/components/QueryField';
import { LongList } from 'src/components/Scroller';
import { SectionTitle } from 'src/components/SectionTitle';
import type { InstalledApp } from 'src/domain/apps/app';
import { useApp } from 'src/hooks/useApp';
import { useSetting } from 'src/hooks/useSetting';
import { categoryCopy } from 'src/screens/notifications/categoryCopy';
import type { MainScreenProps } from 'src/types/navigation';
import { EmptyPicker } from '../EmptyPicker';
import { PermissionBanner } from '../PermissionBanner';
import { priorityCopy } from './priorityCopy';
import { useRule } from './useRule';
import { useSenderSearch } from './useSenderSearch';

function RuleCard({ app, onPress }: { app: InstalledApp; onPress(): void }) {
  const { category, priority } = useRule(app);
  const detail = `${categoryCopy[category].title} · ${priorityCopy[priority].title}`;
  return (
    <Card>
      <LinkRow
        leading={<AppIcon app={app} />}
        title={app.label}
        detail={detail}
        onPress={onPress}
      />
    </Card>
  );
}

function Privacy() {
  const [showMessageText, setShowMessageText] = useSetting('showMessageText');
  return (
    <>
      <PermissionBanner
        permission="notifications"
        text="Veranda needs notification access to show them."
      />
      <Card>
        <ChoiceRow
          role="switch"
          title="Show message text"
          detail="Anyone can then read it without unlocking."
          checked={showMessageText}
          onChange={setShowMessageText}
        />
      </Card>
      <SectionTitle>Rules by app</SectionTitle>
    </>
  );
}

export function NotificationRulesScreen({
  navigation,
}: MainScreenProps<'NotificationRules'>) {
  const { appList } = useApp();
  const { status } = useStore(appList);
  const [query, setQuery] = useState('');
  const search = useSenderSearch();
  return (
    <Page title="Notifications">
      <QueryField label="Search apps" value={query} onChangeText={setQuery} />
      <LongList
        data={search(query)}
        ListHeaderComponent={query ? null : <Privacy />}
        keyExtractor={app => app.packageName}
        renderItem={({ item: app }) => (
          <RuleCard
            app={app}
            onPress={() => navigation.navigate('Rule', { app })}
          />
        )}
        ListEmptyComponent={
          <EmptyPicker
            things="apps"
            status={status}
            onRetry={appList.refresh}
          />
        }
      />
    </Page>
  );
}
