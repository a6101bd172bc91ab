import { screen } from '@testing-library/react-native';

import { buildClub, buildReport, OTHER_RIDER } from '../../../../test/clubFixtures';
import { buildPage, respondWithError } from '../../../../test/mockApi';
import renderScreen, { tap } from '../../../../test/renderScreen';
import BlockedUsersScreen from '../BlockedUsersScreen';
import ClubRejectionScreen from '../ClubRejectionScreen';
import ClubRequestsScreen from '../ClubRequestsScreen';
import ReportsScreen from '../ReportsScreen';

describe('report queue', () => {
  const DECIDE_REPORT = 'POST /operator/reports/{reportId}/decision';
  const renderQueue = (handler = '') =>
    renderScreen(ReportsScreen, {
      api: { 'GET /operator/reports': buildPage([buildReport()]), [DECIDE_REPORT]: handler },
    });

  test.each([
    ['Keep', 'dismiss'],
    ['Hide', 'hide'],
    ['Hide and suspend the account', 'suspend'],
  ])('%p sends %p after a confirmation', async (label, action) => {
    const { api } = await renderQueue();
    await tap(label);
    expect(api.listBodies(DECIDE_REPORT)).toEqual([]);
    await tap(label);
    expect(api.listBodies(DECIDE_REPORT)).toEqual([{ action }]);
  });

  test('a report that another operator decided leaves the queue', async () => {
    const { api } = await renderQueue(respondWithError(409, 'report_decided'));
    await tap('Hide');
    api.handlers['GET /operator/reports'] = buildPage([]);
    await tap('Hide');
    expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  });
});

test('an approved club leaves the request queue', async () => {
  const { api } = await renderScreen(ClubRequestsScreen, {
    api: {
      'GET /operator/club-requests': buildPage([buildClub({ requester: OTHER_RIDER })]),
      'POST /operator/club-requests/{clubId}/approve': '',
    },
  });
  await screen.findByText('Serra Acima');
  api.handlers['GET /operator/club-requests'] = buildPage([]);
  await tap('Approve Serra Acima');
  expect(await screen.findByText('No requests in the queue')).toBeOnTheScreen();
});

test('a rejection needs a reason', async () => {
  await renderScreen(ClubRejectionScreen, { params: { clubId: 'club-1', clubName: 'Serra' } });
  await tap('Reject request');
  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('an unblocked rider leaves the list', async () => {
  const { api } = await renderScreen(BlockedUsersScreen, {
    api: { 'GET /me/blocks': buildPage([OTHER_RIDER]), 'DELETE /me/blocks/{userId}': '' },
  });
  await screen.findByText('Beto Reis');
  api.handlers['GET /me/blocks'] = buildPage([]);
  await tap('Unblock Beto Reis');
  expect(await screen.findByText('Nobody is blocked')).toBeOnTheScreen();
});
