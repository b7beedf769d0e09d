import type { GlyphName } from 'src/components/Glyph';
import type { Category } from 'src/domain/notifications/rules';

export const categoryCopy: Record<
  Category,
  { icon: GlyphName; title: string }
> = {
  calls: { icon: 'phone', title: 'Calls' },
  messages: { icon: 'comment', title: 'Messages' },
  apps: { icon: 'shapes', title: 'Apps' },
  other: { icon: 'bell', title: 'Other' },
};
