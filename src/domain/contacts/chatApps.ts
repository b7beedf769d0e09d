export const CHAT_APPS = [
  'com.whatsapp',
  'com.whatsapp.w4b',
  'org.thoughtcrime.securesms',
  'org.telegram.messenger',
] as const;
export type ChatApp = (typeof CHAT_APPS)[number];

const details: Record<ChatApp, { name: string; linkStart: string }> = {
  'com.whatsapp': { name: 'WhatsApp', linkStart: 'https://wa.me/' },
  'com.whatsapp.w4b': {
    name: 'WhatsApp Business',
    linkStart: 'https://wa.me/',
  },
  'org.thoughtcrime.securesms': {
    name: 'Signal',
    linkStart: 'sgnl://signal.me/#p/+',
  },
  'org.telegram.messenger': {
    name: 'Telegram',
    linkStart: 'tg://resolve?phone=',
  },
};

export function chatAppName(app: ChatApp): string {
  return details[app].name;
}

export function chatLink(app: ChatApp, phoneE164: string): string {
  return details[app].linkStart + phoneE164.replace(/\D/g, '');
}

/** The app to use without asking, if there is one. */
export function settledChatApp(
  remembered: ChatApp | null,
  installed: ChatApp[],
): ChatApp | null {
  if (remembered && installed.includes(remembered)) {
    return remembered;
  }
  return installed.length === 1 ? installed[0] : null;
}
