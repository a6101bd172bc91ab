import { act } from '@testing-library/react-native';

import { failToConnect } from '../../../../test/mockApi';
import { advanceTime, renderApp, USER_ID } from '../../../../test/renderScreen';
import { endSession, useSession } from '../../../stores/session';
import SessionRenewal from '../SessionRenewal';

const HOUR_MS = 60 * 60 * 1000;

async function launchWithTokenAge(hourCount, handler = { token: 'token-2' }) {
  const issuedAt = Date.now() - hourCount * HOUR_MS;
  const stored = JSON.stringify({ version: 1, token: 'token-1', userId: USER_ID, issuedAt });
  await renderApp({
    api: { 'POST /auth/renew': handler },
    adapters: { secureStore: { getItem: async () => stored } },
    children: <SessionRenewal />,
  });
  await advanceTime(20);
}

test.each([
  [23, 'token-1'],
  [24, 'token-2'],
])('a launch with a token of %i hours leaves %s', async (hourCount, expected) => {
  await launchWithTokenAge(hourCount);
  expect(useSession.getState().token).toBe(expected);
});

test('a failed renewal keeps the session', async () => {
  await launchWithTokenAge(48, failToConnect);
  expect(useSession.getState().token).toBe('token-1');
});

test('a renewal that arrives after sign-out is dropped', async () => {
  const respondLate = () => new Promise((resolve) => setTimeout(resolve, 1000, { token: 'late' }));
  await launchWithTokenAge(48, respondLate);
  act(() => endSession());
  await advanceTime(1000);
  expect(useSession.getState().token).toBeNull();
});
