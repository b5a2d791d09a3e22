import { screen } from '@testing-library/react-native';

import { UnavailableBilling } from '@/adapters/UnavailableBilling';
import { buildAccount, buildProAccount } from '@test/builders';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { CreditPackScreen } from '../CreditPackScreen';

async function renderForProAccount(app = createTestApp()) {
  app.api.setResponse('GET /account', buildProAccount());
  app.api.setResponse('POST /entitlements/verify', buildProAccount());
  const location = await renderScreen(<CreditPackScreen />, app);
  await advanceTime();
  return { app, ...location };
}

it('shows a skeleton while the account loads', async () => {
  const app = createTestApp();
  app.api.setPending('GET /account');

  await renderScreen(<CreditPackScreen />, app);

  expect(screen.getByLabelText('Loading your balance')).toBeOnTheScreen();
});

it('shows an error when the account cannot be loaded', async () => {
  const app = createTestApp();
  app.networkMonitor.setConnected(false);

  await renderScreen(<CreditPackScreen />, app);

  expect(screen.getByText('Couldn’t load your balance')).toBeOnTheScreen();
});

it('shows an error when the store is unreachable', async () => {
  const app = createTestApp();
  app.billing.getProducts = new UnavailableBilling().getProducts;

  await renderForProAccount(app);

  expect(screen.getByRole('alert')).toHaveTextContent(/We can’t reach the store/);
});

it('leads a free account to the Paywall', async () => {
  const { getPathname } = await renderScreen(<CreditPackScreen />);

  await pressButton('See Pro plans');

  expect(getPathname()).toBe('/paywall');
});

it('shows the balance after the purchase', async () => {
  await renderForProAccount();

  expect(screen.getByLabelText('Balance afterwards: 340 credits')).toBeOnTheScreen();
});

it('closes after a purchase', async () => {
  const { getPathname } = await renderForProAccount();

  await pressButton('Buy 100 credits for $5.99');

  expect(getPathname()).toBe('/');
});

it('withdraws the offer when Pro has ended since the screen opened', async () => {
  const { app } = await renderForProAccount();
  app.api.setResponse('GET /account', buildAccount());

  await pressButton('Buy 100 credits for $5.99');

  expect(screen.getByText('Credit packs come with Pro')).toBeOnTheScreen();
});
