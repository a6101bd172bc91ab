import { screen } from '@testing-library/react-native';

import {
  autofillCode,
  CODE_DELIVERY,
  fillCodeCell,
  SIGN_IN_RESULT,
} from '../../../../test/accountFixtures';
import { buildPage, respondWithError } from '../../../../test/mockApi';
import renderScreen, { advanceTime, fillField, tap } from '../../../../test/renderScreen';
import PasswordResetScreen from '../PasswordResetScreen';
import PhoneSignInScreen from '../PhoneSignInScreen';
import WelcomeScreen from '../WelcomeScreen';

const PHONE = '+5511987654321';

async function requestCode(handlers, phone = '11987654321') {
  const result = await renderScreen(PhoneSignInScreen, {
    isSignedIn: false,
    api: {
      'GET /cities': buildPage([{ code: 3550308, name: 'São Paulo', state: 'SP' }]),
      'POST /auth/phone-code': CODE_DELIVERY,
      'POST /auth/verify': SIGN_IN_RESULT,
      ...handlers,
    },
  });
  await fillField('Mobile number with area code', phone);
  await tap('Send code');
  return result;
}

async function reachProfileStep() {
  const result = await requestCode({
    'POST /auth/verify': respondWithError(422, 'profile_required'),
  });
  await autofillCode();
  return result;
}

async function submitProfile() {
  await fillField('Name', 'Rider');
  await tap(/^City/);
  await tap(/São Paulo, SP/);
  await tap('Create account');
}

test('an autofilled code is submitted once', async () => {
  const { api } = await requestCode();
  await autofillCode();
  expect(api.listBodies('POST /auth/verify')).toEqual([{ phone: PHONE, code: '123456' }]);
});

test('a code typed digit by digit signs in', async () => {
  const { adapters } = await requestCode();
  for (const [index, digit] of [...'012345'].entries()) await fillCodeCell(index, digit);
  expect(await adapters.secureStore.getItem('session')).toContain('token-2');
});

test('a wrong code is reported', async () => {
  await requestCode({ 'POST /auth/verify': respondWithError(403, 'verification_code_wrong') });
  await autofillCode();
  expect(await screen.findByText(/Wrong code/)).toBeOnTheScreen();
});

test('a landline is refused', async () => {
  await requestCode({}, '1133334444');
  expect(await screen.findByText(/Enter a valid mobile number/)).toBeOnTheScreen();
});

test('a throttled send says how long to wait', async () => {
  const handler = respondWithError(429, 'too_many_attempts', { retryAfterMinutes: 7 });
  await requestCode({ 'POST /auth/phone-code': handler });
  expect(await screen.findByText(/Try again in 7 min/)).toBeOnTheScreen();
});

test('the resend countdown follows the clock', async () => {
  await requestCode();
  jest.setSystemTime(Date.now() + 29_000);
  await advanceTime(1000);
  expect(screen.getByText('Resend in 30 s')).toBeOnTheScreen();
});

test('a code can be resent after 60 seconds', async () => {
  const { api } = await requestCode();
  await advanceTime(60_000);
  await tap('Resend code');
  expect(api.listRequests('POST /auth/phone-code')).toHaveLength(2);
});

test('returning to the same number reuses the recent code', async () => {
  const { api } = await requestCode();
  await tap('Back');
  await tap('Send code');
  await screen.findByText('Check your messages');
  expect(api.listRequests('POST /auth/phone-code')).toHaveLength(1);
});

test('a new number sends its code again with the profile', async () => {
  const { api } = await reachProfileStep();
  await submitProfile();
  expect(api.listBodies('POST /auth/verify')[1]).toEqual({
    phone: PHONE,
    code: '123456',
    profile: { name: 'Rider', cityCode: 3550308 },
  });
});

test('a code that expires during the profile step is asked for again', async () => {
  const { api } = await reachProfileStep();
  api.handlers['POST /auth/verify'] = respondWithError(403, 'verification_code_expired');
  await submitProfile();
  expect(await screen.findByText('Check your messages')).toBeOnTheScreen();
});

test('sign-up links to the terms in the language of the app', async () => {
  const { adapters } = await reachProfileStep();
  await tap('Terms of use', 'link');
  expect(adapters.links.openInBrowser).toHaveBeenCalledWith(
    'https://api.test/legal/terms?language=en',
  );
});

test('phone sign-in is not offered without an SMS gateway', async () => {
  const api = { 'GET /config': { hasSms: false } };
  await renderScreen(WelcomeScreen, { isSignedIn: false, api });
  await advanceTime(20);
  expect(screen.queryByRole('button', { name: 'Continue with phone' })).toBeNull();
});

test('a password reset sends the code and the new password', async () => {
  const { api } = await renderScreen(PasswordResetScreen, {
    isSignedIn: false,
    params: { email: 'rider@example.com' },
    api: {
      'POST /auth/password-reset-code': CODE_DELIVERY,
      'POST /auth/password-reset': SIGN_IN_RESULT,
    },
  });
  await tap('Send code');
  await autofillCode();
  await fillField('New password', 'battery staple');
  await tap('Save and sign in');
  expect(api.listBodies('POST /auth/password-reset')).toEqual([
    { email: 'rider@example.com', code: '123456', password: 'battery staple' },
  ]);
});
