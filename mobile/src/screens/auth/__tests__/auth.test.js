import { screen } from '@testing-library/react-native';

import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import SignInScreen from '../SignInScreen';
import SignUpScreen from '../SignUpScreen';

const SIGN_IN_RESULT = { token: 'token-2', user: { id: 'user-2' } };

async function fillCredentials(password = 'correct horse') {
  await fillField('E-mail', ' rider@example.com ');
  await fillField('Password', password);
}

async function signIn(handler) {
  const result = await renderScreen(SignInScreen, {
    isSignedIn: false,
    api: { 'POST /auth/login': handler },
  });
  await fillCredentials();
  await tap('Sign in');
  return result;
}

async function signUp(handler) {
  const cities = buildPage([{ code: 3550308, name: 'São Paulo', state: 'SP' }]);
  const api = { 'GET /cities': cities, 'POST /auth/register': handler };
  const result = await renderScreen(SignUpScreen, { isSignedIn: false, api });
  await fillCredentials();
  await tap('Continue');
  await fillField('Name', 'Rider');
  await tap(/^City/);
  await tap(/São Paulo, SP/);
  await tap('Create account');
  return result;
}

test('sign-in keeps the token in the secure store', async () => {
  const { adapters } = await signIn(SIGN_IN_RESULT);
  expect(await adapters.secureStore.getItem('session')).toContain('token-2');
});

test('wrong credentials are reported', async () => {
  await signIn(respondWithError(401, 'invalid_credentials'));
  expect(await screen.findByText('Wrong e-mail or password')).toBeOnTheScreen();
});

test('a connection failure keeps the typed password', async () => {
  await signIn(failToConnect);
  await screen.findByText(/No connection/);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
});

test('sign-up sends the values of both steps', async () => {
  const { api } = await signUp(SIGN_IN_RESULT);
  expect(api.listBodies('POST /auth/register')).toMatchObject([
    { email: 'rider@example.com', password: 'correct horse', name: 'Rider', cityCode: 3550308 },
  ]);
});

test('a taken e-mail returns to the first step', async () => {
  await signUp(respondWithError(409, 'email_taken'));
  expect(await screen.findByText('An account with this e-mail already exists')).toBeOnTheScreen();
});

test('a short password is refused in the first step', async () => {
  await renderScreen(SignUpScreen, { isSignedIn: false });
  await fillCredentials('short');
  await tap('Continue');
  expect(await screen.findByText('Use at least 8 characters')).toBeOnTheScreen();
});
