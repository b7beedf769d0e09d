import type { GlyphName } from 'src/components/Glyph';
import { secretHint, type UnlockMethod } from 'src/domain/lock/secret';

interface MethodCopy {
  icon: GlyphName;
  title: string;
  detail: string;
}

export const methodCopy: Record<UnlockMethod, MethodCopy> = {
  pin: { icon: 'hashtag', title: 'PIN', detail: secretHint('pin') },
  password: { icon: 'key', title: 'Password', detail: secretHint('password') },
  pattern: {
    icon: 'share-nodes',
    title: 'Pattern',
    detail: secretHint('pattern'),
  },
  none: {
    icon: 'fingerprint',
    title: 'None',
    detail:
      'With your phone’s own lock you get one prompt, fingerprint included.',
  },
};
