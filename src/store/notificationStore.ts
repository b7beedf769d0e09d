import { createStore } from 'zustand/vanilla';
import type { PostedNotification } from 'src/domain/notifications/groups';
import type { Services } from 'src/services';
import { createLiveStore } from './liveStore';
import type { PhoneStore } from './phoneStore';

/** Maps the key of each swiped notification to the time it had been posted. */
type Swiped = Record<string, number>;

/** An update is news again, so a swipe covers only the version that was seen. */
export function isSwiped(
  swiped: Swiped,
  { key, postedAt }: PostedNotification,
): boolean {
  return swiped[key] === postedAt;
}

/** Held in memory only: nothing about a notification is ever saved. */
export function createNotificationStore(
  { notifications }: Services,
  phone: PhoneStore,
) {
  const shade = createLiveStore(notifications, {
    notifications: [],
    defaultApps: { dialler: '', sms: '' },
  });
  const swiped = createStore<Swiped>(() => ({}));

  async function cancelSwiped() {
    const marks = swiped.getState();
    swiped.setState({}, true);
    try {
      const current = (await notifications.read()).notifications;
      await Promise.all(
        current
          .filter(each => isSwiped(marks, each))
          .map(({ key }) => notifications.cancel(key)),
      );
    } catch {
      // They stay in the system's shade, and show here again.
    }
  }

  phone.whileAwake(shade.keepFresh);
  // A stranger's swipe must destroy nothing, so the system hears of it only after unlock.
  phone.follow(
    ({ locked }) => locked,
    locked => {
      if (!locked && Object.keys(swiped.getState()).length > 0) {
        cancelSwiped();
      }
    },
  );

  return {
    ...shade,
    swiped,
    dismiss: ({ key, postedAt }: PostedNotification) =>
      swiped.setState({ [key]: postedAt }),
  };
}
