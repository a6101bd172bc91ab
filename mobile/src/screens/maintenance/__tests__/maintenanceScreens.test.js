import { screen } from '@testing-library/react-native';

import { buildEntry, buildGarageApi, PDF_FILE, READING } from '../../../../test/garageFixtures';
import { failToConnect, respondNever, respondWithError } from '../../../../test/mockApi';
import renderScreen, { fillField, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import EntryDetailScreen from '../EntryDetailScreen';
import EntryFormScreen from '../EntryFormScreen';
import ReadingFormScreen from '../ReadingFormScreen';

const CREATE_ENTRY = 'POST /bikes/{bikeId}/maintenance';
const CREATE_READING = 'POST /bikes/{bikeId}/readings';

function renderForBike(ScreenComponent, handlers, params) {
  const api = { ...buildGarageApi(), ...handlers };
  return renderScreen(ScreenComponent, { api, params: { bikeId: 'bike-1', ...params } });
}

describe('entry form', () => {
  const renderForm = (handler = buildEntry()) =>
    renderForBike(
      EntryFormScreen,
      { [CREATE_ENTRY]: handler, 'POST /media': PDF_FILE },
      { type: 'oil' },
    );

  test('date and km are prefilled', async () => {
    const { api } = await renderForm();
    await tap('Save');
    expect(api.listBodies(CREATE_ENTRY)).toMatchObject([
      { type: 'oil', date: '2026-06-15', km: 12_000 },
    ]);
  });

  test.each([
    ['Cost', '1,2,3', 'Use an amount such as 89,90 or 1.234,56'],
    ['Date', '16/06/2026', 'The date cannot be in the future'],
    ['Odometer', '1.000.000', 'The maximum is 999.999 km'],
  ])('%s %p is a field error', async (label, text, expected) => {
    await renderForm();
    await fillField(label, text);
    await tap('Save');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a km conflict names the entry and links to it', async () => {
    const params = { date: '2026-01-10', km: 13_000, entryId: 'entry-9' };
    const { destinations } = await renderForm(respondWithError(422, 'km_lower_than_entry', params));
    await tap('Save');
    await screen.findByText('Km lower than the entry on 10/01/2026');
    await tap(/^View the entry/);
    expect(destinations).toEqual([
      { name: 'EntryDetail', params: { bikeId: 'bike-1', entryId: 'entry-9' } },
    ]);
  });

  test.each([
    ['17.000', 1],
    ['17.001', 0],
  ])('%s km after five days sends %i requests before a confirmation', async (km, expected) => {
    const { api } = await renderForm();
    await fillField('Odometer', km);
    await tap('Save');
    expect(api.listRequests(CREATE_ENTRY)).toHaveLength(expected);
  });

  test('a HEIC photo is uploaded as the converted JPEG', async () => {
    const { adapters } = await renderForm();
    adapters.pickers.pickPhotos.mockResolvedValue([
      { kind: 'image', uri: 'file:///heic', name: 'foto.jpg' },
    ]);
    for (const name of ['Attach', /Choose from the gallery/, 'Save']) await tap(name);
    expect(adapters.uploads.createFilePart).toHaveBeenCalledWith(
      expect.objectContaining({ uri: 'file:///heic.converted' }),
    );
  });

  test('a PDF over 10 MB is left out with a message', async () => {
    const { adapters } = await renderForm();
    const file = { kind: 'pdf', uri: 'file:///a', name: 'a.pdf', sizeBytes: 10 * 1024 * 1024 + 1 };
    adapters.pickers.pickDocuments.mockResolvedValue([file]);
    for (const name of ['Attach', /Choose a file/]) await tap(name);
    expect(await screen.findByText('a.pdf is over 10 MB and was left out.')).toBeOnTheScreen();
  });
});

describe('entry detail', () => {
  const renderDetail = (handler) =>
    renderForBike(
      EntryDetailScreen,
      { 'GET /maintenance/{entryId}': handler, 'DELETE /maintenance/{entryId}': null },
      { entryId: 'entry-1' },
    );

  test('a skeleton shows while the entry loads', async () => {
    await renderDetail(respondNever);
    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
  });

  test.each([
    [buildEntry({ additionalTypes: ['chain'] }), 'Oil, Chain'],
    [failToConnect, 'Could not load'],
    [respondWithError(404, 'not_found'), 'This item no longer exists'],
  ])('response %# shows its state', async (handler, expected) => {
    await renderDetail(handler);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test('a confirmed deletion closes the screen', async () => {
    const { destinations } = await renderDetail(buildEntry());
    for (const name of ['Delete maintenance', 'Delete']) await tap(name);
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

describe('reading form', () => {
  test('a typed km is saved with the date of today', async () => {
    const { api } = await renderForBike(ReadingFormScreen, { [CREATE_READING]: READING });
    await fillField('Km on the odometer', '12.500');
    await tap('Save');
    expect(api.listBodies(CREATE_READING)).toMatchObject([{ date: '2026-06-15', km: 12_500 }]);
  });

  test('a lower km explains how to correct a typo', async () => {
    await renderForBike(ReadingFormScreen);
    await fillField('Km on the odometer', '1.200');
    await tap('Save');
    expect(await screen.findByText(/The bike will stay at 12.000 km/)).toBeOnTheScreen();
  });

  test('a refused deletion gives the reason', async () => {
    const handlers = { 'DELETE /readings/{readingId}': respondWithError(409, 'last_reading') };
    await renderForBike(ReadingFormScreen, handlers, { reading: READING });
    for (const name of ['Delete reading', 'Delete']) await tap(name);
    expect(await screen.findByText(/A bike needs at least one reading/)).toBeOnTheScreen();
  });
});
