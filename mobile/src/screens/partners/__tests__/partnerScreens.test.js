import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import {
  buildPartner,
  buildPartnerService,
  buildProfile,
  RECIFE,
} from '../../../../test/partnerFixtures';
import renderScreen, { advanceTime, fillField, tap } from '../../../../test/renderScreen';
import ConsoleEntry from '../ConsoleEntry';
import PartnerDetailScreen from '../PartnerDetailScreen';
import ServiceSearchScreen from '../ServiceSearchScreen';
import { useSearchCity } from '../usePartnerSearch';
import WorkshopsScreen from '../WorkshopsScreen';

const DENIED = { permissions: { getStatus: async () => 'denied' } };

function renderList(partners, { Screen = WorkshopsScreen, ...options } = {}) {
  const api = {
    'GET /partners': Array.isArray(partners) ? buildPage(partners) : partners,
    'GET /me': buildProfile(),
    'GET /cities': buildPage([RECIFE]),
  };
  return renderScreen(Screen, { api, ...options });
}

function renderDetail(fields, options) {
  return renderScreen(PartnerDetailScreen, {
    params: { partnerId: 'partner-1', bikeId: 'bike-1' },
    api: { 'GET /partners/{partnerId}': buildPartner(fields) },
    ...options,
  });
}

const getLastQuery = (api) => api.listRequests('GET /partners').at(-1).query;

beforeEach(() => useSearchCity.setState({ city: null }));

describe('the list', () => {
  test('a card shows rating, distance, services, next slot and benefit', async () => {
    await renderList([buildPartner({ hasBenefit: true })]);
    expect(await screen.findByText('★ 4,9 (212) · 1,2 km · Oil')).toBeOnTheScreen();
    expect(screen.getByText('Today, 14:30')).toBeOnTheScreen();
    expect(screen.getByText('Subscriber benefit')).toBeOnTheScreen();
  });

  test('a next slot that has passed is not shown', async () => {
    await renderList([buildPartner({ nextSlot: '2026-06-15T11:00:00Z' })]);
    await screen.findByText('Ponto Morto');
    expect(screen.queryByText('Today, 08:00')).toBeNull();
  });

  test('a city with partners offers the application too', async () => {
    const { destinations } = await renderList([buildPartner()]);
    await tap(/Run a workshop/);
    expect(destinations).toEqual([{ name: 'PartnerApplication' }]);
  });

  test('a partner without reviews is new', async () => {
    await renderList([buildPartner({ ratingAvg: null, ratingCount: 0 })]);
    expect(await screen.findByText(/^New · /)).toBeOnTheScreen();
  });

  test('with the permission it searches once, around the device', async () => {
    const { api } = await renderList([buildPartner()]);
    await screen.findByText('Ponto Morto');
    const requests = api.listRequests('GET /partners');
    expect(requests.map(({ query }) => query)).toMatchObject([DEVICE_POSITION]);
  });

  test('without a fix it falls back to the city of the user', async () => {
    const location = { getPosition: () => Promise.reject(new Error('No fix.')) };
    const { api } = await renderList([buildPartner()], { adapters: { location } });
    expect(await screen.findByText(/no GPS signal/)).toBeOnTheScreen();
    expect(getLastQuery(api).lat).toBeUndefined();
  });

  test('with location denied the rider picks a city', async () => {
    const { api } = await renderList([buildPartner()], { adapters: DENIED });
    await tap('City');
    await tap('Recife, PE');
    expect(getLastQuery(api)).toMatchObject({ lat: RECIFE.lat, lng: RECIFE.lng });
  });

  test('with location denied there is a path to Settings', async () => {
    const { adapters } = await renderList([buildPartner()], { adapters: DENIED });
    await tap('Where to search');
    await tap('Use my location');
    await tap(/settings/i);
    expect(adapters.permissions.openSettings).toHaveBeenCalled();
  });

  test('the category and the text filter the search', async () => {
    const { api } = await renderList([buildPartner()]);
    await tap('Wash', 'radio');
    await fillField('Search workshops or services', ' cera ');
    await advanceTime(300);
    await advanceTime(20);
    expect(getLastQuery(api)).toMatchObject({ category: 'wash', query: 'cera' });
  });

  test('a tapped pin becomes the selected one', async () => {
    await renderList([buildPartner(), buildPartner({ id: 'partner-2', name: 'Biela' })]);
    fireEvent(await screen.findByTestId('map'), 'markerPress', 'partner-2');
    await advanceTime(20);
    const { markers } = screen.getByTestId('map').props;
    expect(markers.filter((marker) => marker.isSelected)).toMatchObject([{ title: 'Biela' }]);
  });

  test('it works without a map', async () => {
    const maps = { isAvailable: false, MapView: () => null };
    const { destinations } = await renderList([buildPartner()], { adapters: { maps } });
    await tap(/Ponto Morto/);
    expect(destinations).toEqual([{ name: 'PartnerDetail', params: { partnerId: 'partner-1' } }]);
  });

  test('a city without partners offers another city and the application', async () => {
    const { destinations } = await renderList([]);
    expect(await screen.findByRole('button', { name: 'Search another city' })).toBeOnTheScreen();
    await tap(/Run a workshop/);
    expect(destinations).toEqual([{ name: 'PartnerApplication' }]);
  });

  test('a failed search can be retried', async () => {
    const { api } = await renderList(failToConnect);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    api.handlers['GET /partners'] = buildPage([buildPartner()]);
    fireEvent.press(retryButton);
    expect(await screen.findByText('Ponto Morto')).toBeOnTheScreen();
  });

  test('a service search opens the booking form with the cheapest service', async () => {
    const services = [
      buildPartnerService({ id: 'full', priceBRL: '1000.00' }),
      buildPartnerService(),
    ];
    const params = { bikeId: 'bike-1', maintenanceType: 'oil' };
    const { destinations } = await renderList([buildPartner({ services })], {
      Screen: ServiceSearchScreen,
      params,
    });
    await tap(/Ponto Morto/);
    expect(destinations).toEqual([
      {
        name: 'BookingForm',
        params: { ...params, partnerId: 'partner-1', serviceId: 'service-1' },
      },
    ]);
  });
});

describe('the detail', () => {
  test('a service opens the booking form', async () => {
    const { destinations } = await renderDetail();
    await tap(/Oil change/);
    const params = { partnerId: 'partner-1', serviceId: 'service-1', bikeId: 'bike-1' };
    expect(destinations).toEqual([{ name: 'BookingForm', params }]);
  });

  test('without an open slot it suggests a call in place of Book', async () => {
    await renderDetail({ nextSlot: null });
    expect(await screen.findByText(/Call to arrange/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
  });

  test('a withheld benefit leads to the subscription', async () => {
    const { destinations } = await renderDetail({ hasBenefit: true, benefitText: null });
    await tap('Subscribe');
    expect(destinations).toEqual([{ name: 'Subscription' }]);
  });

  test('a subscriber reads the benefit', async () => {
    await renderDetail({ hasBenefit: true, benefitText: '10% off' });
    expect(await screen.findByText('10% off')).toBeOnTheScreen();
  });

  test('directions open in the chosen app', async () => {
    const { adapters } = await renderDetail();
    await tap('Directions');
    await tap('Waze');
    const expectedUrl = 'https://waze.com/ul?ll=-23.56%2C-46.66&navigate=yes';
    expect(adapters.links.openUrl).toHaveBeenCalledWith(expectedUrl);
  });

  test('a device that cannot call says so', async () => {
    const links = { openUrl: () => Promise.reject(new Error('No handler.')) };
    await renderDetail({}, { adapters: { links } });
    await tap('Call');
    expect(screen.getByText(/No app on this device/)).toBeOnTheScreen();
  });

  test('a suspended partner is not bookable', async () => {
    const api = { 'GET /partners/{partnerId}': respondWithError(404, 'not_found') };
    await renderDetail({}, { api });
    expect(await screen.findByText(/no longer exists/)).toBeOnTheScreen();
  });
});

test.each([
  ['rider', null, 0],
  ['partner', buildPartner(), 1],
  ['operator', null, 1],
  ['operator', buildPartner(), 2],
])('the console entry of a %s (case %#) has its links', async (role, partner, linkCount) => {
  const api = { 'GET /me': buildProfile(role), 'GET /me/partner': () => partner };
  await renderScreen(ConsoleEntry, { api });
  await advanceTime(20);
  await advanceTime(20);
  expect(screen.queryAllByRole('button', { name: /console/ })).toHaveLength(linkCount);
});
