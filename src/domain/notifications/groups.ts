import {
  CATEGORIES,
  defaultRule,
  type Category,
  type DefaultApps,
  type NotificationRule,
} from './rules';

export interface PostedNotification {
  key: string;
  packageName: string;
  appName: string;
  androidCategory: string;
  title: string;
  text: string;
  postedAt: number;
  clearable: boolean;
}

export interface NotificationGroup {
  category: Category;
  /** High priority first, then newest first. */
  entries: PostedNotification[];
}

interface Ranked {
  posted: PostedNotification;
  isHigh: boolean;
}

function byRank(a: Ranked, b: Ranked): number {
  return (
    Number(b.isHigh) - Number(a.isHigh) || b.posted.postedAt - a.posted.postedAt
  );
}

/** One group per category, ordered by each group's first entry. Hidden entries are left out. */
export function groupNotifications(
  notifications: PostedNotification[],
  rules: NotificationRule[],
  defaults: DefaultApps,
): NotificationGroup[] {
  const ruleOf = new Map(rules.map(rule => [rule.sourcePackage, rule]));
  const ranked: Record<Category, Ranked[]> = {
    calls: [],
    messages: [],
    apps: [],
    other: [],
  };

  for (const posted of notifications) {
    const { category, priority } =
      ruleOf.get(posted.packageName) ??
      defaultRule(posted.packageName, defaults, posted.androidCategory);
    if (priority !== 'hidden') {
      ranked[category].push({ posted, isHigh: priority === 'high' });
    }
  }

  return CATEGORIES.map(category => ({
    category,
    sorted: ranked[category].sort(byRank),
  }))
    .filter(({ sorted }) => sorted.length > 0)
    .sort((a, b) => byRank(a.sorted[0], b.sorted[0]))
    .map(({ category, sorted }) => ({
      category,
      entries: sorted.map(({ posted }) => posted),
    }));
}
