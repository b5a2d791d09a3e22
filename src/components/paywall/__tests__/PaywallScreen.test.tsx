import { fireEvent, screen } from '@testing-library/react-native';

import { UnavailableBilling } from '@/adapters/UnavailableBilling';
import { buildProAccount } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { pressButton, renderScreen } from '@test/renderScreen';

import { PaywallScreen } from '../PaywallScreen';

function selectPlan(name: RegExp) {
  fireEvent.press(screen.getByRole('radio', { name }));
}

it('shows a skeleton while the prices load', async () => {
  const app = createTestApp();
  jest.spyOn(app.billing, 'getProducts').mockReturnValue(new Promise(() => undefined));

  await renderScreen(<PaywallScreen />, app);

  expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
});

it('reports the store as unreachable with the production adapter', async () => {
  const app = createTestApp();
  app.billing.getProducts = new UnavailableBilling().getProducts;

  await renderScreen(<PaywallScreen />, app);

  expect(screen.getByRole('alert')).toHaveTextContent(/We can’t reach the store/);
});

it('shows a plan with its saving, grant and price', async () => {
  await renderScreen(<PaywallScreen />);

  expect(screen.getByRole('radio', { name: /Annual/ })).toHaveTextContent(
    /Save 42%240 credits released monthly\$89\.99/,
  );
});

it('names the price of the selected plan on the button', async () => {
  await renderScreen(<PaywallScreen />);

  selectPlan(/Weekly/);

  expect(screen.getByRole('button', { name: 'Subscribe for $4.99 a week' })).toBeEnabled();
});

it('disables the purchase while offline', async () => {
  const app = createTestApp();
  app.networkMonitor.setConnected(false);

  await renderScreen(<PaywallScreen />, app);

  expect(screen.getByRole('button', { name: /Subscribe/ })).toBeDisabled();
});

it('closes after a purchase', async () => {
  const app = createTestApp();
  app.api.setResponse('POST /entitlements/verify', buildProAccount());
  const { getPathname } = await renderScreen(<PaywallScreen />, app);

  await pressButton(/Subscribe/);

  expect(getPathname()).toBe('/');
});

it('explains a failed purchase', async () => {
  const app = createTestApp();
  app.fakeStore.outcome = 'Fail';
  await renderScreen(<PaywallScreen />, app);

  await pressButton(/Subscribe/);

  expect(screen.getByRole('alert')).toHaveTextContent(/The purchase didn’t go through/);
});

it('stays open after a cancelled purchase', async () => {
  const app = createTestApp();
  app.fakeStore.outcome = 'Cancel';
  const { getPathname } = await renderScreen(<PaywallScreen />, app);

  await pressButton(/Subscribe/);

  expect(getPathname()).toBe('/screen');
});

it('says that a purchase is saved when the server cannot confirm it', async () => {
  const app = createTestApp();
  app.api.setError('POST /entitlements/verify', 503, 'storeUnavailable');
  await renderScreen(<PaywallScreen />, app);

  await pressButton(/Subscribe/);

  expect(screen.getByText('Your purchase is saved')).toBeOnTheScreen();
});

it('does not sell the active plan again', async () => {
  const app = createTestApp();
  app.api.setResponse('GET /account', buildProAccount());

  await renderScreen(<PaywallScreen />, app);

  expect(screen.getByRole('button', { name: 'Your current plan' })).toBeDisabled();
});

it.each([
  [301, /Weekly keeps up to 300 of your 301 subscription credits/],
  [300, /Your first Weekly credits arrive on 8 Feb/],
])('explains a change of plan with %d subscription credits', async (subscriptionCredits, expected) => {
  const app = createTestApp();
  app.api.setResponse('GET /account', buildProAccount({ balance: { subscriptionCredits } }));
  await renderScreen(<PaywallScreen />, app);

  selectPlan(/Weekly/);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('says when there is nothing to restore', async () => {
  const app = createTestApp();
  await renderScreen(<PaywallScreen />, app);

  await pressButton('Restore purchases');

  expect(app.dialogs.messages).toMatchObject([{ title: 'Nothing to restore' }]);
});

it('explains a subscription that another account owns', async () => {
  const app = createTestApp();
  app.fakeStore.subscription = 'transaction-1';
  app.api.setError('POST /entitlements/verify', 409, 'subscriptionOwnedByAnotherAccount');
  await renderScreen(<PaywallScreen />, app);

  await pressButton('Restore purchases');

  expect(app.dialogs.messages[0]?.message).toContain('belongs to another Rehear account');
});
