import { useStore } from 'zustand';
import type { InstalledApp } from 'src/domain/apps/app';
import { defaultRule, type Rule } from 'src/domain/notifications/rules';
import { useApp } from 'src/hooks/useApp';

export function useRule({ packageName, label }: InstalledApp) {
  const { rules, shade } = useApp();
  const own = useStore(rules, ({ list }) =>
    list.find(each => each.sourcePackage === packageName),
  );
  const defaultApps = useStore(shade, state => state.defaultApps);
  const rule: Rule = own ?? defaultRule(packageName, defaultApps);
  return {
    ...rule,
    isDefault: !own,
    change: (changes: Partial<Rule>) =>
      rules.set({
        ...rule,
        ...changes,
        sourcePackage: packageName,
        appName: label,
      }),
    reset: () => rules.reset(packageName),
  };
}
