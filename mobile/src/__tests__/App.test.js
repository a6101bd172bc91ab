import { screen } from '@testing-library/react-native';

import { buildPage, respondWithError } from '../../test/mockApi';
import { renderApp } from '../../test/renderScreen';

test('a stored session opens the garage', async () => {
  await renderApp({ api: { 'GET /bikes': buildPage([]) } });
  expect(await screen.findByText('Add your first motorcycle')).toBeOnTheScreen();
});

test('a secure store that rejects at launch leads to the welcome screen', async () => {
  const secureStore = { getItem: () => Promise.reject(new Error('Could not decrypt')) };
  await renderApp({ adapters: { secureStore } });
  expect(await screen.findByRole('button', { name: 'I have an account' })).toBeOnTheScreen();
});

test('a 401 returns to sign-in', async () => {
  await renderApp({ api: { 'GET /bikes': respondWithError(401, 'unauthenticated') } });
  expect(await screen.findByText(/Your session has ended/)).toBeOnTheScreen();
});

test('a device in a language other than English gets Portuguese', async () => {
  await renderApp({ isSignedIn: false, adapters: { locale: { getLanguageCode: () => 'es' } } });
  expect(await screen.findByRole('button', { name: 'Criar conta' })).toBeOnTheScreen();
});
