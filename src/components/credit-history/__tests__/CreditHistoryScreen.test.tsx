import { fireEvent, screen } from '@testing-library/react-native';

import type { LedgerEntry, LedgerPage } from '@/data/types';
import { createTestApp } from '@test/createTestApp';
import { advanceTime, pressButton, renderScreen } from '@test/renderScreen';

import { CreditHistoryScreen } from '../CreditHistoryScreen';
import { buildLedgerPage } from './buildLedgerPage';

const LEDGER_ROUTE = 'GET /account/ledger';

async function renderHistory(page: LedgerPage) {
  const app = createTestApp();
  app.api.setResponse(LEDGER_ROUTE, page);
  await renderScreen(<CreditHistoryScreen />, app);
  return app;
}

async function scrollToEnd() {
  fireEvent(screen.getByText('Pro credits'), 'endReached');
  await advanceTime();
}

it('shows a skeleton while loading', async () => {
  const app = createTestApp();
  app.api.setPending(LEDGER_ROUTE);

  await renderScreen(<CreditHistoryScreen />, app);

  expect(screen.getByLabelText('Loading your credit history')).toBeOnTheScreen();
});

it('shows an error while offline', async () => {
  const app = createTestApp();
  app.networkMonitor.setConnected(false);

  await renderScreen(<CreditHistoryScreen />, app);

  expect(screen.getByText('Couldn’t load your history')).toBeOnTheScreen();
});

it('shows an empty state without entries', async () => {
  await renderHistory(buildLedgerPage([]));

  expect(screen.getByText('No credits yet')).toBeOnTheScreen();
});

it.each<[Partial<LedgerEntry>, string]>([
  [{ type: 'purchase' }, 'Credit pack'],
  [{ type: 'reserve' }, 'Reserved for Anatomy'],
  [{ type: 'reserve', courseTitle: null }, 'Reserved for a deleted course'],
  [{ type: 'settle' }, 'Audio made for Anatomy'],
  [{ type: 'release' }, 'Unused credits returned'],
  [{ type: 'expireRollover' }, 'Expired over the rollover limit'],
])('describes %j as "%s"', async (entry, expected) => {
  await renderHistory(buildLedgerPage([entry]));

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

it('shows one deduction for a job that reserved and settled', async () => {
  await renderHistory(
    buildLedgerPage([
      { type: 'release', amount: 3 },
      { type: 'settle', amount: -27 },
      { type: 'reserve', amount: -30 },
    ]),
  );

  expect(screen.getByText(/^−/)).toHaveTextContent('−30');
});

it('requests the next page with its cursor at the end of the list', async () => {
  const app = await renderHistory(buildLedgerPage([{ type: 'grant' }], '41'));
  app.api.setPending(LEDGER_ROUTE);

  await scrollToEnd();

  expect(app.api.getRequests(LEDGER_ROUTE).map(({ query }) => query)).toEqual([{}, { cursor: '41' }]);
});

it('appends a page that failed once it is retried', async () => {
  const app = await renderHistory(buildLedgerPage([{ type: 'grant' }], '41'));
  app.api.setError(LEDGER_ROUTE, 429, 'rateLimited');
  await scrollToEnd();
  app.api.setResponse(LEDGER_ROUTE, buildLedgerPage([{ type: 'purchase' }]));

  await pressButton('Try again');

  expect(screen.getAllByText(/Pro credits|Credit pack/)).toHaveLength(2);
});
