import { useStore } from 'zustand';
import { AppIcon } from 'src/components/AppIcon';
import type { PostedNotification } from 'src/domain/notifications/groups';
import { useApp } from 'src/hooks/useApp';

export function SenderIcon({
  of: { packageName, appName },
}: {
  of: PostedNotification;
}) {
  const app = useStore(useApp().appList, ({ items }) =>
    items.find(each => each.packageName === packageName),
  );
  return (
    <AppIcon app={app ?? { packageName, label: appName, iconUri: null }} />
  );
}
