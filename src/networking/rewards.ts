import { array, boolean, object } from 'yup';
import { couponSchema } from 'src/domain/sources/couponSchema';
import type { RewardsSource } from 'src/services/sources';
import { requestJson } from './http';

const listSchema = object({ coupons: array(couponSchema).required() });
const redeemSchema = object({ redeemed: boolean().required() });

/** There are no accounts, so the source knows a holder of coupons by the phone's id. */
export function createRewardsSource(
  url: string,
  deviceId: () => Promise<string>,
): RewardsSource {
  const identified = async () => ({
    url,
    headers: { 'X-Device-Id': await deviceId() },
  });
  return {
    async coupons() {
      return (await requestJson(await identified(), listSchema)).coupons;
    },
    async redeem(code) {
      const post = { ...(await identified()), method: 'post', data: { code } };
      return (await requestJson(post, redeemSchema)).redeemed;
    },
  };
}
