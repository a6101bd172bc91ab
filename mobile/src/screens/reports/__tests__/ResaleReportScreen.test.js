import { screen } from '@testing-library/react-native';

import { buildResaleReport } from '../../../../test/costFixtures';
import { buildEntry, buildGarageApi } from '../../../../test/garageFixtures';
import { failToConnect } from '../../../../test/mockApi';
import renderScreen, { tap } from '../../../../test/renderScreen';
import ResaleReportScreen from '../ResaleReportScreen';

function renderReportScreen({ bike, entry, adapters } = {}) {
  const api = {
    ...buildGarageApi(bike),
    'GET /bikes/{bikeId}/resale-report': buildResaleReport([buildEntry(entry)]),
  };
  return renderScreen(ResaleReportScreen, { api, adapters, params: { bikeId: 'bike-1' } });
}

/** Resolves to the HTML that is printed. */
async function sharePdf(adapters) {
  await screen.findByText('Show that the bike was cared for');
  await tap('Share PDF');
  return adapters.documentWriter.writePdf.mock.lastCall[0].html;
}

test('the PDF is shared under a name that is safe for a file system', async () => {
  const { adapters } = await renderReportScreen({ bike: { model: '../Ténéré 250/Flex' } });
  await sharePdf(adapters);
  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/guidao-report-tenere-250-flex.pdf',
    mimeType: 'application/pdf',
  });
});

test.each(['CG 160', '100/100', '19.602', '<polyline'])('the report has %s', async (expected) => {
  const { adapters } = await renderReportScreen();
  expect(await sharePdf(adapters)).toContain(expected);
});

test.each([
  ['Show costs', '89,90'],
  ['Show plate', 'ABC1D23'],
])('%s adds %s, which is absent by default', async (label, text) => {
  const { adapters } = await renderReportScreen();
  expect(await sharePdf(adapters)).not.toContain(text);
  await tap(label, 'switch');
  expect(await sharePdf(adapters)).toContain(text);
});

test('notes can be left out', async () => {
  const { adapters } = await renderReportScreen({ entry: { notes: 'Paid in cash' } });
  await tap('Show notes', 'switch');
  expect(await sharePdf(adapters)).not.toContain('Paid in cash');
});

test('user input is escaped', async () => {
  const text = '<i>x</i>';
  const { adapters } = await renderReportScreen({
    bike: { brand: text, model: text },
    entry: { notes: text, workshopName: text },
  });
  const html = await sharePdf(adapters);
  expect(html).not.toContain(text);
  expect(html).toContain('&lt;i&gt;x&lt;/i&gt;');
});

test('a printing failure is reported', async () => {
  const writePdf = jest.fn().mockRejectedValue(new Error('No space left on device'));
  const { adapters } = await renderReportScreen({ adapters: { documentWriter: { writePdf } } });
  await sharePdf(adapters);
  expect(await screen.findByText(/^Something went wrong/)).toBeOnTheScreen();
});

test('a CSV is downloaded in the language of the app', async () => {
  const { adapters } = await renderReportScreen();
  await tap(/^Export fill-ups/);
  expect(adapters.sharing.downloadFile).toHaveBeenCalledWith({
    url: 'https://api.test/bikes/bike-1/fills.csv?language=en',
    headers: { Authorization: 'Bearer token-1' },
    name: 'guidao-fuel-cg-160.csv',
  });
});

test('a failed CSV download is reported', async () => {
  await renderReportScreen({ adapters: { sharing: { downloadFile: failToConnect } } });
  await tap(/^Export maintenance/);
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});
