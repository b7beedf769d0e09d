export const gap = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const corner = { tile: 12, row: 16, card: 20, sheet: 28, pill: 999 };

export const size = {
  ring: 2,
  smallIcon: 14,
  icon: 18,
  largeIcon: 24,
  heroIcon: 36,
  badge: 36,
  appIcon: 40,
  portrait: 44,
  touch: 48,
  row: 56,
  key: 72,
  hero: 96,
  patternGrid: 276,
  contentWidth: 560,
};

export const motion = { settle: 200, shake: 320, notice: 5000 };

export const feedback = { pressedScale: 0.96, pressed: 0.75, disabled: 0.4 };

function poppins(weight: string, fontSize: number, lineHeight: number) {
  return { fontFamily: `Poppins-${weight}`, fontSize, lineHeight };
}

export const typeScale = {
  clock: poppins('Light', 80, 88),
  display: poppins('SemiBold', 32, 40),
  digit: poppins('Regular', 32, 40),
  heading: poppins('SemiBold', 20, 28),
  subheading: poppins('Medium', 18, 24),
  strong: poppins('Medium', 16, 24),
  body: poppins('Regular', 16, 24),
  smallStrong: poppins('Medium', 14, 20),
  small: poppins('Regular', 14, 20),
  caption: poppins('Regular', 12, 16),
};
