import { screen } from '@testing-library/react-native';

import { buildPage, respondWithError } from '../../../../test/mockApi';
import { buildPartner, buildProfile } from '../../../../test/partnerFixtures';
import renderScreen, { fillField, renderApp, tap, USER_ID } from '../../../../test/renderScreen';
import { getLastConsoleRoute, useLastMode } from '../../../stores/lastMode';
import OperatorConsoleScreen from '../OperatorConsoleScreen';
import OperatorPartnerScreen from '../OperatorPartnerScreen';
import OperatorPartnersScreen from '../OperatorPartnersScreen';
import PartnerDecisionFormScreen from '../PartnerDecisionFormScreen';

const DECIDE = 'PUT /operator/partners/{partnerId}/status';
const CONSOLE_API = {
  'GET /me': buildProfile('operator'),
  'GET /operator/summary': {
    pendingPartnerCount: 2,
    approvedPartnerCount: 20,
    pendingClubCount: 1,
    openReportCount: 0,
  },
};

function renderPartner(fields, decisionHandler = buildPartner()) {
  return renderScreen(OperatorPartnerScreen, {
    params: { partnerId: 'partner-1' },
    api: { 'GET /operator/partners/{partnerId}': buildPartner(fields), [DECIDE]: decisionHandler },
  });
}

beforeEach(() => useLastMode.setState(useLastMode.getInitialState()));

test('the console shows the pending counts', async () => {
  await renderScreen(OperatorConsoleScreen, { api: CONSOLE_API });
  expect(await screen.findByText('3 items')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Partners, 2 pending' })).toBeOnTheScreen();
});

test('the list follows the chosen status', async () => {
  const api = {
    'GET /operator/partners': ({ query }) =>
      buildPage(query.status === 'suspended' ? [buildPartner()] : []),
  };
  await renderScreen(OperatorPartnersScreen, { api });
  expect(await screen.findByText('No applications in review')).toBeOnTheScreen();
  await tap('Suspended', 'radio');
  expect(await screen.findByText('Ponto Morto')).toBeOnTheScreen();
});

test('an approval is sent after confirmation', async () => {
  const { api } = await renderPartner({ status: 'pending' });
  await tap('Approve');
  await tap('Confirm');
  expect(api.listBodies(DECIDE)).toEqual([{ status: 'approved' }]);
});

test('a decision that another operator preceded is explained', async () => {
  await renderPartner({ status: 'pending' }, respondWithError(409, 'partner_status_conflict'));
  await tap('Approve');
  await tap('Confirm');
  expect(screen.getByText(/status has changed/)).toBeOnTheScreen();
});

test('a repeated CNPJ is flagged', async () => {
  await renderPartner({ status: 'pending', sameCnpjCount: 1 });
  expect(await screen.findByText(/already uses this CNPJ/)).toBeOnTheScreen();
});

test('a suspension is sent only with a reason', async () => {
  const params = { partnerId: 'partner-1', name: 'Ponto Morto', status: 'suspended' };
  const handlers = { [DECIDE]: buildPartner() };
  const { api } = await renderScreen(PartnerDecisionFormScreen, { params, api: handlers });
  await tap('Suspend partner');
  await fillField('Reason', 'Complaints');
  await tap('Suspend partner');
  expect(api.listBodies(DECIDE)).toEqual([{ status: 'suspended', reason: 'Complaints' }]);
});

describe('the last mode', () => {
  test('opening a console records it', async () => {
    await renderApp({ api: CONSOLE_API });
    await tap(/Operator console/);
    expect(getLastConsoleRoute(USER_ID)).toBe('OperatorConsole');
  });

  test('the app reopens in the console', async () => {
    useLastMode.setState({ userId: USER_ID, consoleRoute: 'OperatorConsole' });
    await renderApp({ api: CONSOLE_API });
    expect(await screen.findByText('3 items')).toBeOnTheScreen();
  });

  test('another user starts as a rider', () => {
    useLastMode.setState({ userId: 'user-2', consoleRoute: 'OperatorConsole' });
    expect(getLastConsoleRoute(USER_ID)).toBeNull();
  });
});
