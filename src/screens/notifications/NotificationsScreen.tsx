import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { TitledList } from 'src/components/Scroller';
import { categoryCopy } from './categoryCopy';
import { NotificationCard } from './NotificationCard';
import { useNotificationGroups } from './useNotificationGroups';

export function NotificationsScreen() {
  const sections = useNotificationGroups().map(({ category, entries }) => ({
    title: categoryCopy[category].title,
    data: entries,
  }));
  return (
    <Page title="Notifications">
      <TitledList
        sections={sections}
        renderItem={({ item }) => <NotificationCard posted={item} />}
        ListEmptyComponent={
          <Explainer
            icon="check"
            title="All caught up"
            text="New notifications show here."
          />
        }
      />
    </Page>
  );
}
