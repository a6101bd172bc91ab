import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import { buildPartner, RECIFE } from '../../../../test/partnerFixtures';
import renderScreen, { fillField, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import ApplicationFormScreen from '../ApplicationFormScreen';
import ApplicationScreen from '../ApplicationScreen';
import BenefitFormScreen from '../BenefitFormScreen';
import ClosureFormScreen from '../ClosureFormScreen';
import ClosuresScreen from '../ClosuresScreen';
import HoursFormScreen from '../HoursFormScreen';
import PartnerProfileFormScreen from '../PartnerProfileFormScreen';
import PartnerSettingsScreen from '../PartnerSettingsScreen';
import ServiceFormScreen from '../ServiceFormScreen';
import StaffFormScreen from '../StaffFormScreen';
import StaffScreen from '../StaffScreen';

const UPDATE = 'PATCH /me/partner';
const APPLY = 'PUT /me/partner/application';
const SAVE_SERVICE = 'PUT /me/partner/services/{serviceId}';
const REMOVE_SERVICE = 'DELETE /me/partner/services/{serviceId}';

/** `fields` is null for a user without a partner. */
function renderWithPartner(Screen, fields = {}, { api, ...options } = {}) {
  const partner = fields && buildPartner(fields);
  const handlers = { 'GET /me/partner': () => partner, 'GET /cities': buildPage([RECIFE]) };
  for (const route of [UPDATE, APPLY, SAVE_SERVICE, REMOVE_SERVICE]) {
    handlers[route] = buildPartner();
  }
  return renderScreen(Screen, { api: { ...handlers, ...api }, ...options });
}

async function chooseRecife() {
  await tap(/^City/);
  await tap('Recife, PE');
}

async function fillApplication() {
  await fillField('Business name', 'Biela');
  await fillField('CNPJ', '12abc34501de35');
  await fillField('Phone', '+55 81 3000-0000');
  await fillField('Address', 'Rua Dois, 2');
  await chooseRecife();
}

describe('the application', () => {
  test('it is sent with the position tapped on the map', async () => {
    const { api } = await renderWithPartner(ApplicationFormScreen, null);
    await fillApplication();
    fireEvent.press(screen.getByTestId('map'), { lat: -8.1, lng: -34.9 });
    await tap('Send for review');
    expect(api.listBodies(APPLY)).toEqual([
      {
        name: 'Biela',
        category: 'workshop',
        cnpj: '12.ABC.345/01DE-35',
        phone: '(81) 3000-0000',
        location: { address: 'Rua Dois, 2', cityCode: RECIFE.code, lat: -8.1, lng: -34.9 },
      },
    ]);
  });

  test('the position can come from the device', async () => {
    const { api } = await renderWithPartner(ApplicationFormScreen, null);
    await fillApplication();
    await tap('I am there now');
    await tap('Send for review');
    expect(api.listBodies(APPLY)[0].location).toMatchObject(DEVICE_POSITION);
  });

  test('without a map the position can be the city centre', async () => {
    const adapters = { maps: { isAvailable: false, MapView: () => null } };
    const { api } = await renderWithPartner(ApplicationFormScreen, null, { adapters });
    await fillApplication();
    await tap('Use the city centre');
    await tap('Send for review');
    expect(api.listBodies(APPLY)[0].location).toMatchObject({ lat: RECIFE.lat, lng: RECIFE.lng });
  });

  test('a wrong check digit is a field error', async () => {
    await renderWithPartner(ApplicationFormScreen, null);
    await fillField('CNPJ', '11222333000182');
    await tap('Send for review');
    expect(screen.getByText(/Check the CNPJ/)).toBeOnTheScreen();
  });

  test('a rejection shows its reason and leads back to the form', async () => {
    const fields = { status: 'rejected', statusReason: 'Inactive CNPJ' };
    const { destinations } = await renderWithPartner(ApplicationScreen, fields);
    expect(await screen.findByText('Inactive CNPJ')).toBeOnTheScreen();
    await tap('Correct and resend');
    expect(destinations).toEqual([{ name: 'PartnerApplicationForm' }]);
  });

  test('an approval lists the missing steps', async () => {
    const { destinations } = await renderWithPartner(ApplicationScreen, { weeklyHours: [] });
    await tap(/Set your hours/);
    expect(destinations).toEqual([{ name: 'PartnerHoursForm' }]);
  });
});

describe('the profile', () => {
  test('staff other than the owner get no editors', async () => {
    await renderWithPartner(PartnerSettingsScreen, { isOwner: false });
    expect(await screen.findByRole('button', { name: 'Leave the staff' })).toBeOnTheScreen();
    expect(screen.queryByText('Hours')).toBeNull();
  });

  test('an unchanged location is saved as it was', async () => {
    const { api } = await renderWithPartner(PartnerProfileFormScreen);
    await tap('Save');
    const expected = { address: 'Rua Um, 1', cityCode: 3550308, lat: -23.56, lng: -46.66 };
    expect(api.listBodies(UPDATE)[0].location).toEqual(expected);
  });

  test('a new city needs a new position', async () => {
    await renderWithPartner(PartnerProfileFormScreen);
    await chooseRecife();
    await tap('Save');
    expect(screen.getByText('Mark where the business is')).toBeOnTheScreen();
  });

  test('a failed save keeps the text', async () => {
    await renderWithPartner(BenefitFormScreen, {}, { api: { [UPDATE]: failToConnect } });
    await fillField('What a subscriber gets', 'Free coffee');
    await tap('Save');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Free coffee')).toBeOnTheScreen();
  });
});

describe('the hours', () => {
  test('a break splits the day into two periods', async () => {
    const { api } = await renderWithPartner(HoursFormScreen);
    await tap('Break');
    await fillField('Monday: Break until', '1330');
    await tap('Save');
    expect(api.listBodies(UPDATE)[0].weeklyHours).toEqual([
      { weekday: 0, opensMin: 480, closesMin: 720 },
      { weekday: 0, opensMin: 810, closesMin: 1080 },
    ]);
  });

  test('Monday is copied up to Friday', async () => {
    const { api } = await renderWithPartner(HoursFormScreen);
    await fillField('Monday: Closes', '00:00');
    await tap('Copy to Friday');
    await tap('Save');
    expect(api.listBodies(UPDATE)[0].weeklyHours).toEqual(
      [0, 1, 2, 3, 4].map((weekday) => ({ weekday, opensMin: 480, closesMin: 1440 })),
    );
  });

  test('closing before opening is a field error', async () => {
    await renderWithPartner(HoursFormScreen);
    await fillField('Monday: Closes', '07:00');
    await tap('Save');
    expect(screen.getByText('Use a later time')).toBeOnTheScreen();
  });
});

describe('the closures', () => {
  const closure = { startDate: '2026-07-09', endDate: '2026-07-10', reason: '' };

  test('a closure without a last day lasts one day, and joins the others', async () => {
    const { api } = await renderWithPartner(ClosureFormScreen, { closures: [closure] });
    await fillField('First day', '25/12/2026');
    await tap('Save');
    const added = { startDate: '2026-12-25', endDate: '2026-12-25', reason: '' };
    expect(api.listBodies(UPDATE)).toEqual([{ closures: [closure, added] }]);
  });

  test('a last day before the first is a field error', async () => {
    await renderWithPartner(ClosureFormScreen);
    await fillField('First day', '25/12/2026');
    await fillField('Last day', '24/12/2026');
    await tap('Save');
    expect(screen.getByText(/before the first day/)).toBeOnTheScreen();
  });

  test('a closure is removed after confirmation', async () => {
    const { api } = await renderWithPartner(ClosuresScreen, { closures: [closure] });
    await tap(/^Remove closure of/);
    await tap('Remove closure');
    expect(api.listBodies(UPDATE)).toEqual([{ closures: [] }]);
  });
});

describe('the services', () => {
  test('a new service is saved with its parsed values', async () => {
    const { api } = await renderWithPartner(ServiceFormScreen);
    await fillField('Service name', 'Pads');
    await fillField('Price', '89,90');
    await tap('Brakes', 'checkbox');
    await tap('Save');
    expect(api.listBodies(SAVE_SERVICE)).toEqual([
      {
        name: 'Pads',
        priceBRL: '89.90',
        durationMin: 60,
        capacity: 1,
        maintenanceTypes: ['brakes'],
      },
    ]);
  });

  test('deleting an edited service closes the form without a second question', async () => {
    const params = { serviceId: 'service-1' };
    const { api, destinations } = await renderWithPartner(ServiceFormScreen, {}, { params });
    await fillField('Service name', 'Edited');
    await tap('Delete service');
    await tap('Delete');
    expect(api.listRequests(REMOVE_SERVICE)[0].url).toBe('/me/partner/services/service-1');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

describe('the staff', () => {
  test('an unknown account is explained', async () => {
    const api = { 'POST /me/partner/staff': respondWithError(422, 'staff_account_not_found') };
    await renderScreen(StaffFormScreen, { api });
    await fillField('E-mail or mobile number', 'nobody@example.com');
    await tap('Add');
    expect(screen.getByText(/no such account/)).toBeOnTheScreen();
  });

  test('a removed member leaves the list', async () => {
    const members = [{ id: 'user-2', name: 'Márcio', contact: 'm@example.com', isOwner: false }];
    const api = {
      'GET /me/partner/staff': () => buildPage([...members]),
      'DELETE /me/partner/staff/{userId}': () => members.pop(),
    };
    await renderScreen(StaffScreen, { api });
    await tap('Remove Márcio');
    await tap('Remove');
    expect(screen.queryByText('Márcio')).toBeNull();
  });
});
