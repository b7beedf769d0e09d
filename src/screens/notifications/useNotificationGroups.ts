import { useMemo } from 'react';
import { useStore } from 'zustand';
import { groupNotifications } from 'src/domain/notifications/groups';
import { useApp } from 'src/hooks/useApp';
import { isSwiped } from 'src/store/notificationStore';

export function useNotificationGroups() {
  const { shade, rules } = useApp();
  const { notifications, defaultApps } = useStore(shade);
  const swiped = useStore(shade.swiped);
  const { list } = useStore(rules);
  return useMemo(
    () =>
      groupNotifications(
        notifications.filter(each => !isSwiped(swiped, each)),
        list,
        defaultApps,
      ),
    [notifications, swiped, list, defaultApps],
  );
}
