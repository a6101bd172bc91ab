import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import { advanceTime, renderApp, tap } from '../../../test/renderScreen';
import PermissionNotice from '../PermissionNotice';

async function renderNotice(status) {
  const permissions = { getStatus: jest.fn(async () => status) };
  const { adapters } = await renderApp({
    adapters: { permissions },
    children: <PermissionNotice name="location" />,
  });
  return adapters.permissions;
}

test('the system prompt follows the explanation', async () => {
  const permissions = await renderNotice('undetermined');
  await tap('Allow');
  expect(permissions.request).not.toHaveBeenCalled();
  await tap('Continue');
  expect(permissions.request).toHaveBeenCalledWith('location');
});

test('"Not now" does not use up the system prompt', async () => {
  const permissions = await renderNotice('undetermined');
  for (const name of ['Allow', 'Not now']) await tap(name);
  expect(permissions.request).not.toHaveBeenCalled();
});

test('a refusal offers the reduced form', async () => {
  const permissions = await renderNotice('undetermined');
  permissions.request.mockResolvedValue('denied');
  for (const name of ['Allow', 'Continue']) await tap(name);
  expect(await screen.findByText(/You can still choose a city/)).toBeOnTheScreen();
});

test('a denied permission links to Settings', async () => {
  const permissions = await renderNotice('denied');
  await tap('Open Settings');
  expect(permissions.openSettings).toHaveBeenCalled();
});

test('a permission granted in Settings is noticed on return', async () => {
  const permissions = await renderNotice('denied');
  await screen.findByText('No location permission');
  focusManager.setFocused(false);
  permissions.getStatus.mockResolvedValue('granted');
  focusManager.setFocused(true);
  await advanceTime(20);
  expect(screen.queryByText('No location permission')).toBeNull();
});
