import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

/** Calls the "change" listeners that are registered with React Native's AppState mock. */
export default async function setAppState(state) {
  const { calls, results } = AppState.addEventListener.mock;
  const activeCalls = calls.filter(
    ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(state)));
}
