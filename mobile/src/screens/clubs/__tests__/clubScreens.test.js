import { act, screen } from '@testing-library/react-native';

import { buildClub, buildCommunityApi, buildMember } from '../../../../test/clubFixtures';
import { buildPage, respondWithError } from '../../../../test/mockApi';
import renderScreen, { advanceTime, fillField, tap } from '../../../../test/renderScreen';
import { emitEvent } from '../../../realtime/events';
import ClubEditorScreen from '../ClubEditorScreen';
import ClubRequestFormScreen from '../ClubRequestFormScreen';
import ClubRequestStatusScreen from '../ClubRequestStatusScreen';
import ClubSearchScreen from '../ClubSearchScreen';
import ClubSpaceScreen from '../ClubSpaceScreen';

const REJECTED_REQUEST = buildClub({ status: 'rejected', rejectionReason: 'Say who you are.' });

function renderWithClub(ScreenComponent, { club, handlers, params } = {}) {
  const api = { ...buildCommunityApi(buildClub(club)), ...handlers };
  return renderScreen(ScreenComponent, { api, params: { clubId: 'club-1', ...params } });
}

describe('club search', () => {
  test('the text and the city are sent', async () => {
    const { api } = await renderWithClub(ClubSearchScreen);
    await tap('São Paulo', 'radio');
    await fillField('Search by name or city', ' serra ');
    await advanceTime(300);
    const { query } = api.listRequests('GET /clubs').at(-1);
    expect(query).toMatchObject({ q: 'serra', cityCode: 3550308 });
  });

  test('no result suggests a request', async () => {
    await renderWithClub(ClubSearchScreen, { handlers: { 'GET /clubs': buildPage([]) } });
    expect(await screen.findByText(/request a space for it/)).toBeOnTheScreen();
  });
});

describe('club request', () => {
  const REQUEST_CLUB = 'POST /me/club-request';
  const renderForm = (handlers) => renderWithClub(ClubRequestFormScreen, { handlers });

  async function submitForm() {
    await fillField('Club name', 'Falcões');
    await fillField('Description', 'Night rides.');
    await tap('Send request');
  }

  test("the city defaults to the rider's", async () => {
    const { api } = await renderForm({ [REQUEST_CLUB]: buildClub() });
    await submitForm();
    expect(api.listBodies(REQUEST_CLUB)).toMatchObject([{ name: 'Falcões', cityCode: 3550308 }]);
  });

  test('a taken name is a field error that keeps the input', async () => {
    await renderForm({ [REQUEST_CLUB]: respondWithError(409, 'club_name_taken') });
    await submitForm();
    await screen.findByText('A club with this name already exists in this city');
    expect(screen.getByLabelText('Description')).toHaveDisplayValue('Night rides.');
  });

  test('acceptance 10: a pending request blocks the form with an explanation', async () => {
    await renderForm({ 'GET /me/club-request': buildClub({ status: 'requested' }) });
    expect(await screen.findByText(/Serra Acima is still under review/)).toBeOnTheScreen();
    expect(screen.queryByText('Send request')).toBeNull();
  });

  test('a rejected request is resent with its id and values', async () => {
    const { api } = await renderForm({
      'GET /me/club-request': REJECTED_REQUEST,
      [REQUEST_CLUB]: buildClub(),
    });
    await tap('Send request');
    expect(api.listBodies(REQUEST_CLUB)).toMatchObject([{ id: 'club-1', name: 'Serra Acima' }]);
  });

  test('the status shows the reason of a rejection', async () => {
    const handlers = { 'GET /me/club-request': REJECTED_REQUEST };
    await renderWithClub(ClubRequestStatusScreen, { handlers });
    expect(await screen.findByText('Say who you are.')).toBeOnTheScreen();
  });
});

describe('club space', () => {
  const renderSpace = (options) => renderWithClub(ClubSpaceScreen, options);

  test('a visitor loads no posts', async () => {
    const { api } = await renderSpace({ club: { membership: null } });
    await screen.findByText('The feed is for members');
    expect(api.listRequests('GET /clubs/{clubId}/posts')).toEqual([]);
  });

  test('a request to join shows as awaiting approval', async () => {
    const handlers = { 'PUT /clubs/{clubId}/membership': {} };
    const { api } = await renderSpace({ club: { membership: null }, handlers });
    await screen.findByText('Ask to join');
    api.handlers['GET /clubs/{clubId}'] = buildClub({ membership: 'pending' });
    await tap('Ask to join');
    expect(await screen.findByText('Awaiting approval')).toBeOnTheScreen();
  });

  test('an approval notification opens the feed', async () => {
    const { api } = await renderSpace({ club: { membership: 'pending' } });
    await screen.findByText('Awaiting approval');
    api.handlers['GET /clubs/{clubId}'] = buildClub();
    act(() => emitEvent('notification.created', { kind: 'club_join_approved' }));
    expect(await screen.findByText('Who rides on Sunday?')).toBeOnTheScreen();
  });

  test('a member has no pending tab, even when the params ask for it', async () => {
    await renderSpace({ params: { tab: 'pending' } });
    await screen.findByText('Who rides on Sunday?');
    expect(screen.queryByRole('tab', { name: /Pending/ })).toBeNull();
  });

  test('an approved applicant leaves the pending tab', async () => {
    const handlers = { 'POST /clubs/{clubId}/members/{userId}/approve': '' };
    const { api } = await renderSpace({ club: { isAdmin: true, pendingCount: 1 }, handlers });
    await tap('Pending (1)', 'tab');
    await screen.findByText('Beto Reis');
    api.handlers['GET /clubs/{clubId}/members'] = buildPage([]);
    await tap('Approve Beto Reis');
    expect(await screen.findByText('No requests to join')).toBeOnTheScreen();
  });

  test('the admin transfers the role after a confirmation', async () => {
    const { api } = await renderSpace({
      club: { isAdmin: true },
      handlers: { 'PUT /clubs/{clubId}/admin': '' },
      params: { tab: 'members' },
    });
    await tap('Options for Beto Reis');
    await tap('Make admin');
    await tap('Make admin');
    expect(api.listBodies('PUT /clubs/{clubId}/admin')).toEqual([{ userId: 'user-2' }]);
  });

  test.each([
    ['Make admin', 'PUT /clubs/{clubId}/admin', { body: { userId: 'user-2' } }],
    [
      'Remove from club',
      'DELETE /clubs/{clubId}/members/{userId}',
      { url: '/clubs/club-1/members/user-2' },
    ],
  ])('a refetch during the confirmation of %p keeps its member', async (label, route, expected) => {
    const { api } = await renderSpace({
      club: { isAdmin: true },
      handlers: { [route]: '' },
      params: { tab: 'members' },
    });
    await tap('Options for Beto Reis');
    await tap(label);
    const otherMember = buildMember({ id: 'user-3', name: 'Caio Luz' });
    api.handlers['GET /clubs/{clubId}/members'] = buildPage([otherMember]);
    act(() => emitEvent('connected'));
    await screen.findByText('Caio Luz', { includeHiddenElements: true });
    await tap(label);
    expect(api.listRequests(route)).toMatchObject([expected]);
  });

  test.each([
    [2, /^Make another member the admin/],
    [1, /The club will close/],
  ])('an admin who leaves a club of %d reads %p', async (memberCount, expected) => {
    await renderSpace({ club: { isAdmin: true, memberCount } });
    await tap('More options');
    await tap('Leave club');
    expect(await screen.findByText(expected)).toBeOnTheScreen();
  });
});

test('the editor keeps the stored logo', async () => {
  const logo = { id: 'logo-1', kind: 'image', name: 'logo.jpg', thumbnailPath: '/media/logo-1' };
  const handlers = { 'PATCH /clubs/{clubId}': buildClub() };
  const { api } = await renderWithClub(ClubEditorScreen, { club: { logo }, handlers });
  await fillField('Club name', 'Falcões');
  await tap('Save');
  expect(api.listBodies('PATCH /clubs/{clubId}')).toMatchObject([
    { name: 'Falcões', logoId: 'logo-1' },
  ]);
});
