import { createTestDependencies } from '@test/createTestDependencies';

import { Connectivity } from '../Connectivity';

async function startConnectivity({ isConnected = true } = {}) {
  const dependencies = createTestDependencies();
  dependencies.networkMonitor.setConnected(isConnected);
  dependencies.api.setResponse('GET /health', {});
  const connectivity = new Connectivity(dependencies);
  await connectivity.start();
  return { ...dependencies, connectivity };
}

it('starts offline without a network', async () => {
  const { connectivity } = await startConnectivity({ isConnected: false });

  expect(connectivity.isOffline()).toBe(true);
});

it('reports one reconnection for repeated system events', async () => {
  const { connectivity, networkMonitor } = await startConnectivity({ isConnected: false });
  const listener = jest.fn();
  connectivity.addReconnectListener(listener);

  networkMonitor.setConnected(true);
  networkMonitor.setConnected(true);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('comes back online when a probe is answered', async () => {
  const { connectivity } = await startConnectivity();
  connectivity.setOffline(true);

  await jest.advanceTimersByTimeAsync(5_000);

  expect(connectivity.isOffline()).toBe(false);
});

it('stays offline while the probes time out', async () => {
  const { connectivity, api } = await startConnectivity();
  api.setPending('GET /health');
  connectivity.setOffline(true);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(connectivity.isOffline()).toBe(true);
});

it('sends no probe while online', async () => {
  const { api } = await startConnectivity();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(api.getRequests('GET /health')).toEqual([]);
});
