import type { GlyphName } from 'src/components/Glyph';
import type { ChatApp } from 'src/domain/contacts/chatApps';

export const chatIcons: Record<ChatApp, GlyphName> = {
  'com.whatsapp': 'whatsapp',
  'com.whatsapp.w4b': 'whatsapp',
  'org.thoughtcrime.securesms': 'signal-messenger',
  'org.telegram.messenger': 'telegram',
};
