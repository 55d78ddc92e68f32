import { screen } from '@testing-library/react-native';

import { FakeBillingGateway } from '@/dev/FakeBillingGateway';
import { en } from '@/locales/en';
import type { Subscription } from '@/store/api/generated';
import { buildMe, buildPlusSubscription } from '@/test/fixtures';
import { pressButton } from '@/test/interactions';
import { fakeApi } from '@/test/network';
import { renderApp } from '@/test/renderApp';
import { arrangeSession } from '@/test/scenarios';

const RECEIPT_ROUTE = 'POST /me/subscription';

beforeEach(() => arrangeSession());

test('with the production gateway, purchases are unavailable', async () => {
  await renderApp('/plans');

  expect(screen.getByText('Purchases are unavailable')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Get Plus for/ })).toBeNull();
});

describe('with a store', () => {
  let billing: FakeBillingGateway;

  beforeEach(async () => {
    billing = new FakeBillingGateway();
    fakeApi.respond(RECEIPT_ROUTE, buildMe({ subscription: buildPlusSubscription() }));
    await renderApp('/plans', { billing });
  });

  test('a purchase sends its receipt and shows the renewal date', async () => {
    await pressButton(/^Get Plus for/);

    expect(fakeApi.listBodies(RECEIPT_ROUTE)).toEqual([{ receipt: 'fake-active' }]);
    expect(screen.getByText(/Renews on 14 March 2030/)).toBeOnTheScreen();
  });

  test('a cancelled purchase sends nothing', async () => {
    jest.spyOn(billing, 'purchase').mockResolvedValue(null);

    await pressButton(/^Get Plus for/);

    expect(fakeApi.listRequests(RECEIPT_ROUTE)).toEqual([]);
  });

  test('a refused receipt gives no Plus', async () => {
    fakeApi.refuse(RECEIPT_ROUTE, 'receipt_taken');

    await pressButton(/^Get Plus for/);

    expect(screen.getByText(en.errors.receipt_taken)).toBeOnTheScreen();
    expect(screen.queryByText(en.plans.current)).toBeNull();
  });

  test('Restore redeems an earlier purchase', async () => {
    jest.spyOn(billing, 'restore').mockResolvedValue('earlier-receipt');

    await pressButton('Restore');

    expect(screen.getByText(en.plans.current)).toBeOnTheScreen();
  });
});

test.each<[Partial<Subscription>, string]>([
  [{ status: 'past_due' }, 'Your payment failed. Plus ends on 21 March 2030.'],
  [{ status: 'cancelled', isEndingSoon: true }, 'Plus and its privacy settings end on 21 March 2030.'],
])('a subscription that is %j is warned about on the tabs', async (subscription, expected) => {
  await arrangeSession({
    subscription: buildPlusSubscription({ ...subscription, endsAt: '2030-03-21T12:00:00' }),
  });

  await renderApp();

  expect(screen.getByRole('button', { name: expected })).toBeOnTheScreen();
});
