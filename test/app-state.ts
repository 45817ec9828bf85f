import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { flushUpdates } from './user-actions';

/** Moves the app through `appStates`. React Native's Jest preset only records the listeners. */
export async function changeAppState(...appStates: AppStateStatus[]) {
  for (const appState of appStates) {
    act(() => emitAppState(appState));
    await flushUpdates();
  }
}

function emitAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  calls.forEach(([, listener], index) => {
    const isSubscribed = results[index]?.value.remove.mock.calls.length === 0;
    if (isSubscribed) listener(appState);
  });
}
