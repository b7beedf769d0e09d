import { HOUR } from 'src/domain/time/wallClock';
import { sampleApps } from './apps';
import { sampleNotifications } from './notifications';
import { onboardedPhone, saved } from './onboardedPhone';
import { frequent, sampleContacts } from './people';

const HOURS_SINCE_REACHED = [0.4, 3, 26, 100];

/** A phone in everyday use: twelve people, eight apps, notifications and music. */
export function samplePhone() {
  const people = frequent(sampleContacts.slice(0, 12), sampleContacts);
  HOURS_SINCE_REACHED.forEach((hours, index) => {
    people[index].lastUsed = new Date(Date.now() - hours * HOUR).toISOString();
  });
  return onboardedPhone({
    notifications: sampleNotifications(),
    musicPlaying: true,
    disk: {
      people: saved({ list: people }),
      favourites: saved({ list: sampleApps.slice(0, 8) }),
    },
  });
}
