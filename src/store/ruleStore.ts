import { array, object, string } from 'yup';
import {
  CATEGORIES,
  PRIORITIES,
  type NotificationRule,
} from 'src/domain/notifications/rules';
import type { Services } from 'src/services';
import { createSavedStore } from './savedStore';

const ruleSchema = object({
  sourcePackage: string().required(),
  appName: string().defined(),
  category: string().oneOf(CATEGORIES).required(),
  priority: string().oneOf(PRIORITIES).required(),
});

export function createRuleStore({ storage }: Services) {
  const store = createSavedStore<{ list: NotificationRule[] }>(storage, {
    key: 'rules',
    schema: object({ list: array(ruleSchema).required() }),
    initial: { list: [] },
  });
  const allBut = (packageName: string) =>
    store.getState().list.filter(rule => rule.sourcePackage !== packageName);

  return {
    ...store,
    set: (rule: NotificationRule) =>
      store.setState({ list: [...allBut(rule.sourcePackage), rule] }),
    reset: (packageName: string) =>
      store.setState({ list: allBut(packageName) }),
  };
}
