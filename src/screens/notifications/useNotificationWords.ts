import { useStore } from 'zustand';
import type { PostedNotification } from 'src/domain/notifications/groups';
import { clip } from 'src/domain/text/clip';
import { useApp } from 'src/hooks/useApp';
import { useSetting } from 'src/hooks/useSetting';

const LONGEST_TITLE = 100;
const LONGEST_TEXT = 240;

/** All that may be drawn or spoken of a notification. Hidden text comes back empty. */
export function useNotificationWords({
  title,
  text,
  appName,
}: PostedNotification) {
  const secured = useStore(
    useApp().phone,
    ({ hasSecret, hasSystemLock }) => hasSecret || hasSystemLock,
  );
  const [showMessageText] = useSetting('showMessageText');
  return {
    title: clip(title, LONGEST_TITLE) || appName,
    text: showMessageText || !secured ? clip(text, LONGEST_TEXT) : '',
  };
}
