import { object, string } from 'yup';
import { COUPON_STATUSES } from './rewards';

/** A coupon has one shape on the wire and on disk. */
export const couponSchema = object({
  code: string().required(),
  value: string().required(),
  expiresAt: string().datetime({ allowOffset: true }).required(),
  status: string().oneOf(COUPON_STATUSES).required(),
});
