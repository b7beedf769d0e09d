import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { Footnote } from 'src/components/Footnote';
import { LinkRow } from 'src/components/LinkRow';
import { Page } from 'src/components/Page';
import { Scroller } from 'src/components/Scroller';
import { programmeIn } from 'src/domain/sources/rewards';
import { useApp } from 'src/hooks/useApp';
import { PERMISSIONS } from 'src/services/permissions';
import type { MainScreenProps } from 'src/types/navigation';
import { LockSettings } from './LockSettings';

export function SettingsScreen({ navigation }: MainScreenProps<'Settings'>) {
  const { permissions, services } = useApp();
  const allowed = useStore(
    permissions,
    states => Object.values(states).filter(state => state === 'granted').length,
  );
  return (
    <Page title="Settings" backIcon={null}>
      <Scroller>
        <LockSettings navigation={navigation} />
        <Card title="On your lock screen">
          <LinkRow
            icon="user-group"
            title="People"
            detail="Call, text or chat in one tap"
            onPress={() => navigation.navigate('People')}
          />
          <LinkRow
            icon="shapes"
            title="Favourite apps"
            onPress={() => navigation.navigate('Favourites')}
          />
          <LinkRow
            icon="bell"
            title="Notifications"
            onPress={() => navigation.navigate('NotificationRules')}
          />
          <LinkRow
            icon="image"
            title="Wallpaper"
            onPress={() => navigation.navigate('Wallpaper')}
          />
          <LinkRow
            icon="newspaper"
            title="News"
            onPress={() => navigation.navigate('NewsCategories')}
          />
          <LinkRow
            icon="cloud-sun"
            title="Weather"
            onPress={() => navigation.navigate('Weather')}
          />
        </Card>
        <Card title="More">
          {programmeIn(services.system.country()) && (
            <LinkRow
              icon="gift"
              title="Rewards"
              onPress={() => navigation.navigate('Rewards')}
            />
          )}
          <LinkRow
            icon="shield-halved"
            title="Permissions"
            detail={`${allowed} of ${PERMISSIONS.length} allowed`}
            onPress={() => navigation.navigate('Permissions')}
          />
        </Card>
        <Footnote>{`Veranda ${services.system.appVersion()}`}</Footnote>
      </Scroller>
    </Page>
  );
}
