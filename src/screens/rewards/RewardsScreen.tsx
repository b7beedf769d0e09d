import { useStore } from 'zustand';
import { Explainer } from 'src/components/Explainer';
import { Page } from 'src/components/Page';
import { programmeIn } from 'src/domain/sources/rewards';
import { useApp } from 'src/hooks/useApp';
import { CouponList } from './CouponList';

export function RewardsScreen() {
  const { points, services } = useApp();
  const { searchPoints } = useStore(points);
  const programme = programmeIn(services.system.country());
  return (
    <Page title="Rewards">
      {programme === 'coupons' && <CouponList />}
      {programme === 'points' && (
        <Explainer
          icon="gift"
          title={searchPoints === 1 ? '1 point' : `${searchPoints} points`}
          text="Each web search that you open from the lock screen earns a point."
        />
      )}
    </Page>
  );
}
