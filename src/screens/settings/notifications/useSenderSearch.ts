import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { InstalledApp } from 'src/domain/apps/app';
import { createNameSearch } from 'src/domain/search/nameSearch';
import { sortByName } from 'src/domain/search/sortByName';
import { useApp } from 'src/hooks/useApp';

const labelOf = (app: InstalledApp) => app.label;
const withoutIcon = (packageName: string, label: string) => ({
  packageName,
  label,
  iconUri: null,
});

/** Searches the installed apps, and senders with no launcher icon that have posted or have a rule. */
export function useSenderSearch() {
  const { appList, shade, rules } = useApp();
  const { items } = useStore(appList);
  const { notifications } = useStore(shade);
  const { list } = useStore(rules);

  return useMemo(() => {
    const senders = [
      ...list.map(rule => withoutIcon(rule.sourcePackage, rule.appName)),
      ...notifications.map(posted =>
        withoutIcon(posted.packageName, posted.appName),
      ),
      ...items,
    ];
    const distinct = new Map(senders.map(app => [app.packageName, app]));
    return createNameSearch(
      sortByName([...distinct.values()], labelOf),
      labelOf,
    );
  }, [items, notifications, list]);
}
