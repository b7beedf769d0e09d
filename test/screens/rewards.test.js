import { fireEvent } from '@testing-library/react-native';
import {
  asked,
  button,
  change,
  enterPin,
  happen,
  heading,
  labels,
  pass,
  press,
  searchTheWebFor,
  startInSettings,
  startLocked,
  text,
} from '../support/phone';

describe('points', () => {
  async function viewPoints(phone) {
    await happen(phone.pressHome);
    await change(phone, { country: 'US', openApp: 'Veranda' });
    await press('Rewards');
  }

  test.each([
    ['in the US', {}, '1 point'],
    ['in India', { country: 'IN' }, '0 points'],
    ['offline', { airplaneMode: true }, '0 points'],
  ])('a search opened %s', async (_, changes, total) => {
    const phone = await startLocked(changes);
    await searchTheWebFor('tea');
    await enterPin();
    await viewPoints(phone);
    expect(heading(total)).toBeOnTheScreen();
  });

  test('a search that never opened earns nothing', async () => {
    const phone = await startLocked();
    await searchTheWebFor('tea');
    await press('Back', 'Back', 'Unlock');
    await enterPin();
    await viewPoints(phone);
    expect(heading('0 points')).toBeOnTheScreen();
  });
});

describe('coupons', () => {
  async function openCoupons(country = 'IN') {
    const phone = await startInSettings({ country });
    await press('Rewards');
    return phone;
  }

  test('are not fetched outside India', async () => {
    expect(asked(await openCoupons('US'), /rewards/)).toEqual([]);
  });

  test('an expired one cannot be redeemed', async () => {
    await openCoupons();
    expect(text('Expired')).toBeOnTheScreen();
    expect(labels('button', /Redeem/)).toEqual(['Redeem ₹100 off']);
  });

  test('a double tap redeems once', async () => {
    const phone = await openCoupons();
    const redeem = button('Redeem ₹100 off');
    await happen(() => [redeem, redeem].forEach(each => fireEvent.press(each)));
    expect(asked(phone, /redeem/)).toHaveLength(1);
    expect(text('Redeemed')).toBeOnTheScreen();
  });

  test.each(['refusing', 'failing'])(
    'a %s source leaves the coupon available',
    async mode => {
      await change(await openCoupons(), { sourceModes: { rewards: mode } });
      await press('Redeem ₹100 off');
      expect(text(/still yours/)).toBeOnTheScreen();
      expect(button('Redeem ₹100 off')).toBeEnabled();
    },
  );

  test('stay when the source fails later', async () => {
    await change(await openCoupons(), { sourceModes: { rewards: 'failing' } });
    await pass(20 * 60000);
    expect(text('₹100 off')).toBeOnTheScreen();
  });
});
