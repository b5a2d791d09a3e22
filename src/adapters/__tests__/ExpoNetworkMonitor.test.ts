import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { ExpoNetworkMonitor } from '../ExpoNetworkMonitor';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

const nativeListeners = new Set<(state: NetworkState) => void>();

beforeEach(() => {
  nativeListeners.clear();
  jest.mocked(addNetworkStateListener).mockImplementation((listener) => {
    nativeListeners.add(listener);
    return { remove: () => nativeListeners.delete(listener) };
  });
});

function emitNetworkState(state: NetworkState) {
  nativeListeners.forEach((listener) => listener(state));
}

it.each([
  [{ isConnected: true, isInternetReachable: true }, true],
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: false, isInternetReachable: false }, false],
  [{}, true],
])('maps the state %j to %s', async (state, expected) => {
  jest.mocked(getNetworkStateAsync).mockResolvedValue(state);

  expect(await new ExpoNetworkMonitor().isConnected()).toBe(expected);
});

it('reports each change of the connection', () => {
  const listener = jest.fn();
  new ExpoNetworkMonitor().addListener(listener);

  emitNetworkState({ isConnected: false });
  emitNetworkState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

it('reports nothing to a removed listener', () => {
  const listener = jest.fn();
  const removeListener = new ExpoNetworkMonitor().addListener(listener);
  removeListener();

  emitNetworkState({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
