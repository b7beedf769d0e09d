import { useStore } from 'zustand';
import { LauncherIcon } from 'src/components/LauncherIcon';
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
    <LauncherIcon app={app ?? { packageName, label: appName, iconUri: null }} />
  );
}
