import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen } from '@testing-library/react-native';

import createFakeAdapters from './createFakeAdapters';
import mockApi from './mockApi';
import App from '../src/App';

export const USER_ID = 'user-1';
export const PREVIOUS_SCREEN = 'previous screen';

const Stack = createNativeStackNavigator();

/** Renders the app in English. Returns `{ api, adapters }`; see mockApi and createFakeAdapters. */
export async function renderApp({
  api: handlers = {},
  adapters: overrides = {},
  isSignedIn = true,
  children,
} = {}) {
  const api = mockApi(handlers);
  const adapters = createFakeAdapters();
  for (const [name, override] of Object.entries(overrides)) {
    adapters[name] = { ...adapters[name], ...override };
  }
  if (isSignedIn) {
    const session = { version: 1, token: 'token-1', userId: USER_ID };
    await adapters.secureStore.setItem('session', JSON.stringify(session));
  }
  render(
    <App adapters={adapters} apiUrl="https://api.test">
      {children}
    </App>,
  );
  await advanceTime(0);
  return { api, adapters };
}

/**
 * Renders one screen with route `params`; takes the options of renderApp. The returned
 * `destinations` lists each `{ name, params }` that it navigates to, and PREVIOUS_SCREEN.
 */
export default async function renderScreen(ScreenComponent, { params, ...options } = {}) {
  const destinations = [];
  const children = (
    <NavigationContainer
      initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
      onUnhandledAction={({ payload }) =>
        destinations.push({ name: payload.name, params: payload.params })
      }
      onStateChange={({ routes }) => routes.length === 1 && destinations.push(PREVIOUS_SCREEN)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Previous">{() => null}</Stack.Screen>
        <Stack.Screen name="Tested" component={ScreenComponent} />
      </Stack.Navigator>
    </NavigationContainer>
  );
  return { ...(await renderApp({ ...options, children })), destinations };
}

/** Advances the fake clock, and runs the promises and renders that follow. */
export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(20);
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
