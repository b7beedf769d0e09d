import type { Priority } from 'src/domain/notifications/rules';

export const priorityCopy: Record<Priority, { title: string; detail: string }> =
  {
    high: { title: 'High', detail: 'Shown first' },
    normal: { title: 'Normal', detail: 'Shown newest first' },
    hidden: { title: 'Hidden', detail: 'Never shown' },
  };
