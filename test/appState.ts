import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that were added since the mock was last cleared. 'background' is also a locked phone. */
export async function setAppState(status: AppStateStatus) {
  await act(async () => {
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(status));
    await jest.advanceTimersByTimeAsync(0);
  });
}

export function removeAppStateListeners() {
  jest.mocked(AppState.addEventListener).mockClear();
}
