export const COUPON_STATUSES = ['available', 'redeemed', 'expired'] as const;

export interface Coupon {
  code: string;
  value: string;
  expiresAt: string;
  status: (typeof COUPON_STATUSES)[number];
}

export function programmeIn(market: string): 'points' | 'coupons' | null {
  if (market === 'US') {
    return 'points';
  }
  return market === 'IN' ? 'coupons' : null;
}

export function couponStatus(
  { status, expiresAt }: Coupon,
  now: number,
): Coupon['status'] {
  return status === 'available' && Date.parse(expiresAt) <= now
    ? 'expired'
    : status;
}
