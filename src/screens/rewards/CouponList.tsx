import { useStore } from 'zustand';
import { Card } from 'src/components/Card';
import { Explainer } from 'src/components/Explainer';
import { Footnote } from 'src/components/Footnote';
import { Label } from 'src/components/Label';
import { PillButton } from 'src/components/PillButton';
import { Row } from 'src/components/Row';
import { LongList } from 'src/components/Scroller';
import { Spinner } from 'src/components/Spinner';
import { couponStatus, type Coupon } from 'src/domain/sources/rewards';
import { shortDate } from 'src/domain/time/wallClock';
import { useApp } from 'src/hooks/useApp';
import { useCached } from 'src/hooks/useCached';
import { useClock } from 'src/hooks/useClock';
import { useWhileVisible } from 'src/hooks/useVisible';

function CouponCard({ coupon }: { coupon: Coupon }) {
  const { code, value, expiresAt } = coupon;
  const { coupons } = useApp();
  const redeeming = useStore(coupons.redeeming, codes => codes[code]);
  const status = useClock(({ now }) => couponStatus(coupon, now));
  const lastDay = useClock(clock => shortDate(clock, Date.parse(expiresAt)));

  const trailing =
    status === 'available' ? (
      <PillButton
        title="Redeem"
        label={`Redeem ${value}`}
        disabled={redeeming}
        onPress={() => coupons.redeem(code)}
      />
    ) : (
      <Label
        kind="smallStrong"
        ink={status === 'redeemed' ? 'accentText' : 'mutedText'}
      >
        {status === 'redeemed' ? 'Redeemed' : 'Expired'}
      </Label>
    );
  return (
    <Card>
      <Row
        icon="ticket"
        title={value}
        detail={`${code}\nUntil ${lastDay}`}
        trailing={trailing}
      />
    </Card>
  );
}

function NoCoupons() {
  const { coupons } = useApp();
  const { value, loading } = useCached(coupons);
  if (loading) {
    return <Spinner label="Loading coupons" />;
  }
  return value ? (
    <Explainer icon="ticket" title="You have no coupons" />
  ) : (
    <Explainer
      icon="cloud"
      title="Coupons can’t be loaded now"
      text="Check your connection."
    >
      <PillButton title="Try again" onPress={coupons.reload} />
    </Explainer>
  );
}

export function CouponList() {
  const { coupons } = useApp();
  const { value } = useStore(coupons);
  useWhileVisible(coupons.keepFresh);
  return (
    <LongList
      data={value}
      keyExtractor={coupon => coupon.code}
      renderItem={({ item }) => <CouponCard coupon={item} />}
      ListEmptyComponent={<NoCoupons />}
      ListFooterComponent={
        <Footnote>
          The referral programme has ended, so no new coupons can be earned.
        </Footnote>
      }
    />
  );
}
