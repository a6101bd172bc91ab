import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildEntry,
  buildGarageApi,
  buildHealthItem,
  buildQuote,
  OVERDUE_OIL,
  PDF_FILE,
  READING,
} from '../../../../test/garageFixtures';
import { buildPage, failToConnect } from '../../../../test/mockApi';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import BikeDetailScreen from '../BikeDetailScreen';
import IntervalFormScreen from '../IntervalFormScreen';

const QUOTES = [
  buildQuote('2026-04', '20000.00'),
  buildQuote('2026-05', '19800.00'),
  buildQuote('2026-06', '19602.00'),
];
const PROJECTION = { monthlyRate: -0.01, yearlyRate: -0.1136, valueBRL: '17374.92' };

function renderDetail(handlers, tab) {
  const api = {
    ...buildGarageApi(),
    'GET /fipe/quotes': { items: QUOTES, projection: PROJECTION },
    'GET /bikes/{bikeId}/maintenance': ({ query }) => buildPage(query.type ? [] : [buildEntry()]),
    'GET /bikes/{bikeId}/maintenance/totals': { entryCount: 3, costBRL: '1234.50' },
    'GET /bikes/{bikeId}/readings': buildPage([READING]),
    'GET /bikes/{bikeId}/documents': buildPage([]),
    'GET /bikes/{bikeId}/invoices': buildPage([]),
    'DELETE /bikes/{bikeId}': null,
    ...handlers,
  };
  return renderScreen(BikeDetailScreen, { api, params: { bikeId: 'bike-1', tab } });
}

describe('overview', () => {
  test.each([
    [
      'the penalty of an overdue item',
      buildGarageApi({ healthItem: OVERDUE_OIL }),
      '420 km over · −15',
    ],
    [
      'a provisional score',
      buildGarageApi({ healthItem: buildHealthItem({ hasRecord: false }) }),
      'Good health (provisional)',
    ],
    ['the projection', {}, 'R$ 17.375'],
    [
      'the last value while the history fails',
      { 'GET /fipe/quotes': failToConnect },
      'FIPE table · Jun/2026',
    ],
    [
      'a FIPE link for a manual bike',
      buildGarageApi({ fipeCode: null, fipeQuote: null }),
      'What is your bike worth?',
    ],
    ['that a deleted bike is gone', { 'GET /bikes': buildPage([]) }, 'This item no longer exists'],
  ])('shows %s', async (_name, handlers, expected) => {
    await renderDetail(handlers);
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });

  test.each([0, 1, 2])('%i quotes are not enough history', async (quoteCount) => {
    await renderDetail({
      'GET /fipe/quotes': { items: QUOTES.slice(0, quoteCount), projection: null },
    });
    expect(await screen.findByText('Not enough history')).toBeOnTheScreen();
  });

  test('equal quotes draw a chart with a valid axis', async () => {
    const items = QUOTES.map((quote) => ({ ...quote, valueBRL: '20000.00' }));
    const projection = { monthlyRate: 0, yearlyRate: 0, valueBRL: '20000.00' };
    await renderDetail({ 'GET /fipe/quotes': { items, projection } });
    const chart = await screen.findByLabelText(/^Chart of 3 values/);
    fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    expect(chart).toHaveTextContent(/19,9k20k20,1k/);
  });

  test('a canceled deletion sends nothing', async () => {
    const { api } = await renderDetail();
    for (const name of ['More options', /Delete motorcycle/, 'Cancel']) await tap(name);
    expect(api.listRequests('DELETE /bikes/{bikeId}')).toEqual([]);
  });
});

describe('maintenance', () => {
  test('entries and readings are listed together, newest first', async () => {
    await renderDetail({}, 'maintenance');
    const [first, second] = await screen.findAllByText(/^\d\d\/\d\d\/2026/);
    expect(first).toHaveTextContent('10/06/2026 · 12.000 km');
    expect(second).toHaveTextContent('01/03/2026 · 11.000 km');
  });

  test('the total cost is shown', async () => {
    await renderDetail({}, 'maintenance');
    expect(await screen.findByText('R$ 1.234,50')).toBeOnTheScreen();
  });

  test('a type without entries has an empty state', async () => {
    await renderDetail({}, 'maintenance');
    await tap('Chain', 'radio');
    expect(await screen.findByText('Nothing logged yet')).toBeOnTheScreen();
  });

  test('a failed load is reported', async () => {
    await renderDetail({ 'GET /bikes/{bikeId}/maintenance': failToConnect }, 'maintenance');
    expect(await screen.findByText('Could not load')).toBeOnTheScreen();
  });
});

describe('documents', () => {
  test('a bike without invoices has an empty state', async () => {
    await renderDetail({}, 'documents');
    expect(await screen.findByText('No invoices yet')).toBeOnTheScreen();
  });

  test('an invoice opens in the viewer', async () => {
    const invoices = buildPage([{ file: PDF_FILE, type: 'oil', date: '2026-03-01' }]);
    const { destinations } = await renderDetail(
      { 'GET /bikes/{bikeId}/invoices': invoices },
      'documents',
    );
    await tap(/nota\.pdf/);
    expect(destinations).toEqual([
      { name: 'MediaViewer', params: { files: [PDF_FILE], index: 0 } },
    ]);
  });

  test('an added document is listed', async () => {
    const handlers = {
      'POST /media': PDF_FILE,
      'POST /bikes/{bikeId}/documents': buildPage([PDF_FILE]),
    };
    const { adapters } = await renderDetail(handlers, 'documents');
    adapters.pickers.pickDocuments.mockResolvedValue([
      { kind: 'pdf', uri: 'file:///a', name: 'nota.pdf' },
    ]);
    await tap('Add document');
    await tap(/Choose a file/);
    expect(await screen.findByRole('button', { name: 'Open nota.pdf' })).toBeOnTheScreen();
  });
});

describe('interval form', () => {
  function renderIntervalForm() {
    const api = { ...buildGarageApi(), 'PATCH /bikes/{bikeId}': { id: 'bike-2' } };
    return renderScreen(IntervalFormScreen, { api, params: { bikeId: 'bike-1', type: 'oil' } });
  }

  test('a changed interval is saved as an override', async () => {
    const { api } = await renderIntervalForm();
    await fillField('By distance', '1.500');
    await tap('Save');
    expect(api.listBodies('PATCH /bikes/{bikeId}')).toEqual([
      { intervalOverrides: { oil: { km: 1500, months: 6, isEnabled: true } } },
    ]);
  });

  test('an interval needs a distance or a time', async () => {
    await renderIntervalForm();
    await fillField('By distance', '');
    await fillField('By time', '');
    await tap('Save');
    expect(await screen.findByText('Enter a distance or a time')).toBeOnTheScreen();
  });
});
