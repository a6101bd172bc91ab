import { fireEvent, screen } from '@testing-library/react-native';

import { buildScan, IDENTITY_CODE } from '../../../../test/identityFixtures';
import { failToConnect, respondWithError } from '../../../../test/mockApi';
import renderScreen, { advanceTime, fillField, tap } from '../../../../test/renderScreen';
import BookingCodeScreen from '../BookingCodeScreen';
import ScannerScreen from '../ScannerScreen';

const SCAN_ROUTE = 'POST /scans/identity-code';
const BOOKING_CODE_ROUTE = 'POST /scans/booking-code';
const RESULT_DESTINATION = { name: 'ScanResult', params: { scan: buildScan() } };

function renderScanner(handler = buildScan()) {
  return renderScreen(ScannerScreen, { api: { [SCAN_ROUTE]: handler } });
}

async function scanFrame(text) {
  fireEvent(await screen.findByTestId('camera'), 'scan', text);
  await advanceTime(20);
}

test('five frames in 100 ms make one request and open one result', async () => {
  const { api, destinations } = await renderScanner();
  for (let frame = 0; frame < 5; frame += 1) await scanFrame(IDENTITY_CODE);
  expect(api.listBodies(SCAN_ROUTE)).toEqual([{ payload: IDENTITY_CODE }]);
  expect(destinations).toEqual([RESULT_DESTINATION]);
});

test.each([
  ['qr_expired', 'Code expired, ask rider to refresh'],
  ['qr_invalid', 'Invalid code, the rider could not be confirmed'],
  ['qr_seed_expired', 'Code out of date, ask rider to connect to the internet'],
])('%s has its own message', async (code, expectedMessage) => {
  await renderScanner(respondWithError(422, code));
  await scanFrame(IDENTITY_CODE);
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('an unrelated code is refused without a request', async () => {
  const { api } = await renderScanner();
  await scanFrame('WIFI:S:Oficina;P:secret;;');
  expect(screen.getByText('This is not a Guidão QR code')).toBeOnTheScreen();
  expect(api.listRequests(SCAN_ROUTE)).toEqual([]);
});

test('a refused code that stays in view is not sent again', async () => {
  const { api } = await renderScanner(respondWithError(422, 'qr_expired'));
  await scanFrame(IDENTITY_CODE);
  await scanFrame(IDENTITY_CODE);
  expect(api.listRequests(SCAN_ROUTE)).toHaveLength(1);
});

test('a new code is accepted after a refused one', async () => {
  const { destinations } = await renderScanner();
  await scanFrame('https://example.com');
  await scanFrame(IDENTITY_CODE);
  expect(destinations).toEqual([RESULT_DESTINATION]);
});

test('"Scan again" retries the same code after a network failure', async () => {
  const { api, destinations } = await renderScanner(failToConnect);
  await scanFrame(IDENTITY_CODE);
  api.handlers[SCAN_ROUTE] = buildScan();
  await tap('Scan again');
  await scanFrame(IDENTITY_CODE);
  expect(destinations).toEqual([RESULT_DESTINATION]);
});

test('the torch button turns the torch on', async () => {
  await renderScanner();
  await tap('Turn torch on');
  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

test('a denied camera leaves the typed code', async () => {
  const adapters = { permissions: { getStatus: async () => 'denied' } };
  const { destinations } = await renderScreen(ScannerScreen, { adapters });
  await screen.findByText('You can work without a camera');
  await tap('Type a code');
  expect(destinations).toEqual([{ name: 'BookingCode' }]);
});

test('a camera that fails to start is reported', async () => {
  await renderScanner();
  fireEvent(await screen.findByTestId('camera'), 'error');
  expect(screen.getByText('The camera did not start')).toBeOnTheScreen();
});

describe('typed code', () => {
  async function submitCode(text, handler = buildScan()) {
    const result = await renderScreen(BookingCodeScreen, {
      api: { [BOOKING_CODE_ROUTE]: handler },
    });
    await fillField('Booking code', text);
    await tap('Find rider');
    return result;
  }

  test('is normalized and opens the result', async () => {
    const { api, destinations } = await submitCode(' 7k4-2qd');
    expect(api.listBodies(BOOKING_CODE_ROUTE)).toEqual([{ code: '7K42QD' }]);
    expect(destinations).toEqual([RESULT_DESTINATION]);
  });

  test('must have six characters', async () => {
    await submitCode('7K4');
    expect(screen.getByText('The code has 6 letters and digits.')).toBeOnTheScreen();
  });

  test('shows that no booking has it', async () => {
    await submitCode('7K42QD', respondWithError(404, 'booking_code_unknown'));
    expect(screen.getByText(/no open booking with that code/)).toBeOnTheScreen();
  });
});
