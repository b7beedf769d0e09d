import { array } from 'yup';
import { createStore } from 'zustand/vanilla';
import { couponSchema } from 'src/domain/sources/couponSchema';
import { youngerThan } from 'src/domain/sources/freshness';
import type { Coupon } from 'src/domain/sources/rewards';
import { MINUTE } from 'src/domain/time/wallClock';
import type { Services } from 'src/services';
import { createCachedSource, type CachedSource } from './cachedSource';
import type { NetworkStore } from './networkStore';
import type { NoticeStore } from './noticeStore';

interface Peers {
  network: NetworkStore;
  notices: NoticeStore;
}

export function createCouponStore(
  services: Services,
  { network, notices }: Peers,
) {
  const { rewards } = services.sources;
  const redeeming = createStore<Record<string, boolean>>(() => ({}));
  // A list that was on its way during a redeem must not offer that coupon again.
  const redeemedCodes = new Set<string>();

  const withRedeemed = (list: Coupon[]) =>
    list.map<Coupon>(coupon =>
      redeemedCodes.has(coupon.code)
        ? { ...coupon, status: 'redeemed' }
        : coupon,
    );

  const coupons: CachedSource<Coupon[]> = createCachedSource(
    services,
    network,
    {
      key: 'coupons',
      schema: array(couponSchema).required(),
      isFresh: youngerThan(15 * MINUTE),
      load: async () => withRedeemed(await rewards.coupons()),
    },
  );

  async function redeem(code: string) {
    if (redeeming.getState()[code] || redeemedCodes.has(code)) {
      return;
    }
    redeeming.setState({ [code]: true });
    try {
      if (await rewards.redeem(code)) {
        redeemedCodes.add(code);
        coupons.setState(({ value }) => ({ value: withRedeemed(value ?? []) }));
      } else {
        notices.show('The issuer refused this coupon. It is still yours.');
      }
    } catch {
      notices.show('Couldn’t reach the issuer. The coupon is still yours.');
    }
    redeeming.setState({ [code]: false });
  }

  return { ...coupons, redeeming, redeem };
}
