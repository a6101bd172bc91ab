import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderScreen';

export const CODE_DELIVERY = { resendAfterSeconds: 60 };
export const SIGN_IN_RESULT = { token: 'token-2', user: { id: 'user-2' } };

export function buildProfile(fields) {
  return {
    id: 'user-1',
    email: 'rider@example.com',
    phone: null,
    hasPassword: true,
    name: 'Test Rider',
    cityCode: 3550308,
    city: 'São Paulo',
    state: 'SP',
    role: 'rider',
    notifiesBookings: true,
    notifiesClubs: true,
    notifiesReminders: true,
    ...fields,
  };
}

export const PHONE_ONLY_PROFILE = buildProfile({
  email: null,
  phone: '+5511987654321',
  hasPassword: false,
});

export async function fillCodeCell(index, text) {
  fireEvent.changeText((await screen.findAllByLabelText('Code'))[index], text);
  await advanceTime(20);
}

/** Puts the whole code in the first cell, as SMS autofill does. */
export function autofillCode(code = '123456') {
  return fillCodeCell(0, code);
}
