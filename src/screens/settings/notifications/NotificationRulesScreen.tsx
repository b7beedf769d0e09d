import { Card } from 'src/components/Card';
import { ChoiceRow } from 'src/components/ChoiceRow';
import { LauncherIcon } from 'src/components/LauncherIcon';
import { LinkRow } from 'src/components/LinkRow';
import { Page } from 'src/components/Page';
import { SectionTitle } from 'src/components/SectionTitle';
import type { InstalledApp } from 'src/domain/apps/app';
import { useSetting } from 'src/hooks/useSetting';
import { categoryCopy } from 'src/screens/notifications/categoryCopy';
import type { MainScreenProps } from 'src/types/navigation';
import { AppSearchList } from '../apps/AppSearchList';
import { PermissionBanner } from '../PermissionBanner';
import { priorityCopy } from './priorityCopy';
import { useRule } from './useRule';
import { useSenderSearch } from './useSenderSearch';

function RuleRow({ app, onPress }: { app: InstalledApp; onPress(): void }) {
  const { category, priority } = useRule(app);
  const detail = `${categoryCopy[category].title} · ${priorityCopy[priority].title}`;
  return (
    <LinkRow
      leading={<LauncherIcon app={app} />}
      title={app.label}
      detail={detail}
      onPress={onPress}
    />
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
  const search = useSenderSearch();
  return (
    <Page title="Notifications">
      <AppSearchList
        search={search}
        header={<Privacy />}
        renderRow={app => (
          <RuleRow
            app={app}
            onPress={() => navigation.navigate('Rule', { app })}
          />
        )}
      />
    </Page>
  );
}
