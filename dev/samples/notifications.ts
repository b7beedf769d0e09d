import type { PostedNotification } from 'src/domain/notifications/groups';

export function notification(
  appName: string,
  title: string,
  extras: Partial<PostedNotification> = {},
): PostedNotification {
  return {
    key: `${appName}/${title}`,
    packageName: `sample.${appName.toLowerCase()}`,
    appName,
    androidCategory: '',
    title,
    text: '',
    postedAt: Date.now(),
    clearable: true,
    ...extras,
  };
}

export const sampleNotifications = () => [
  notification('Phone', 'Missed call', {
    text: 'Mum',
    androidCategory: 'missed_call',
  }),
  notification('Texts', 'Ana Silva', {
    text: 'Table is booked for eight. See you there!',
  }),
  notification('Texts', 'Raj (Work)', {
    text: 'Slides are in the shared folder.',
  }),
  notification('Planner', 'Dentist at 4:30', { text: 'Leave in 40 minutes' }),
  notification('Mail', 'Your tickets are ready', { text: 'Two seats, row F' }),
];

export const burst = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    notification('Chatter', `Message ${index + 1}`),
  );
