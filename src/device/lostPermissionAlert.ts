import notifee, { AndroidImportance } from '@notifee/react-native';

const id = 'lost-permission';

export async function setLostPermissionAlert(shown: boolean) {
  if (!shown) {
    await notifee.cancelDisplayedNotification(id);
    return;
  }
  const channelId = await notifee.createChannel({
    id: 'alerts',
    name: 'Lock screen alerts',
    importance: AndroidImportance.DEFAULT,
  });
  await notifee.displayNotification({
    id,
    title: 'Your lock screen can’t appear',
    body: 'Tap to let Veranda display over other apps.',
    android: {
      channelId,
      smallIcon: 'ic_notification',
      onlyAlertOnce: true,
      pressAction: { id: 'default' },
    },
  });
}

// A tap only opens the app, but Notifee warns unless a handler is set.
notifee.onBackgroundEvent(async () => {});
