import { act, screen } from '@testing-library/react-native';

import {
  buildClub,
  buildComment,
  buildCommunityApi,
  buildPost,
  VIEWER,
} from '../../../../test/clubFixtures';
import { buildPage, failToConnect, respondNever } from '../../../../test/mockApi';
import renderScreen, { fillField, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import { emitEvent } from '../../../realtime/events';
import CommunityScreen from '../CommunityScreen';
import formatAge from '../formatAge';
import PostDetailScreen from '../PostDetailScreen';
import PostFormScreen from '../PostFormScreen';

const POST_TEXT = 'Who rides on Sunday?';
const POST_MENU = /^Options for the post/;

function renderWithClub(ScreenComponent, handlers, params) {
  return renderScreen(ScreenComponent, { api: { ...buildCommunityApi(), ...handlers }, params });
}

describe('community tab', () => {
  const renderTab = (handlers) => renderWithClub(CommunityScreen, handlers);

  test.each([
    ['Plan a trip', 'TripPlanner'],
    ['Check in', 'CheckinForm'],
    ['Find a club', 'ClubSearch'],
  ])('the tile %p opens %s', async (label, name) => {
    const { destinations } = await renderTab();
    await tap(label);
    expect(destinations).toMatchObject([{ name }]);
  });

  test('a rider without clubs is invited to browse them', async () => {
    await renderTab({ 'GET /me/clubs': buildPage([]), 'GET /me/feed': buildPage([]) });
    expect(await screen.findByRole('button', { name: 'Browse clubs' })).toBeOnTheScreen();
  });

  test('a failed feed loads on retry', async () => {
    const { api } = await renderTab({ 'GET /me/feed': failToConnect });
    await screen.findByText('Try again', {}, { timeout: 5000 });
    api.handlers['GET /me/feed'] = buildPage([buildPost()]);
    await tap('Try again');
    expect(await screen.findByText(POST_TEXT)).toBeOnTheScreen();
  });

  test('the status of a club request is shown', async () => {
    await renderTab({ 'GET /me/club-request': buildClub({ status: 'requested' }) });
    expect(await screen.findByText('Request under review')).toBeOnTheScreen();
  });

  test('a like shows before the server answers', async () => {
    await renderTab({ 'PUT /posts/{postId}/like': respondNever });
    await tap('1 like', 'checkbox');
    expect(await screen.findByRole('checkbox', { name: '2 likes' })).toBeChecked();
  });

  test('a failed like is reverted and reported', async () => {
    await renderTab({ 'PUT /posts/{postId}/like': failToConnect });
    await tap('1 like', 'checkbox');
    await screen.findByText(/^No connection/);
    expect(screen.getByRole('checkbox', { name: '1 like' })).not.toBeChecked();
  });

  test('a report carries its reason', async () => {
    const { api } = await renderTab({ 'POST /reports': '' });
    await tap(POST_MENU);
    await tap('Report');
    await tap('Spam or scam');
    expect(api.listBodies('POST /reports')).toEqual([
      { targetType: 'post', targetId: 'post-1', reason: 'spam' },
    ]);
  });

  test('a block removes the posts of the author', async () => {
    const { api } = await renderTab({ 'PUT /me/blocks/{userId}': '' });
    await tap(POST_MENU);
    await tap('Block Beto Reis');
    api.handlers['GET /me/feed'] = buildPage([]);
    await tap('Block');
    expect(await screen.findByText('The feed is empty')).toBeOnTheScreen();
  });

  test('a refetch during the confirmation does not change the post to delete', async () => {
    const { api } = await renderTab({
      'GET /me/feed': buildPage([buildPost({ canDelete: true })]),
      'DELETE /posts/{postId}': '',
    });
    await tap(POST_MENU);
    await tap('Delete');
    api.handlers['GET /me/feed'] = buildPage([buildPost({ id: 'post-2', text: 'Newer' })]);
    act(() => emitEvent('connected'));
    await screen.findByText('Newer', { includeHiddenElements: true });
    await tap('Delete');
    expect(api.listRequests('DELETE /posts/{postId}')).toMatchObject([{ url: '/posts/post-1' }]);
  });
});

describe('post detail', () => {
  const CREATE_COMMENT = 'POST /posts/{postId}/comments';
  const LIST_COMMENTS = 'GET /posts/{postId}/comments';
  const DELETE_COMMENT = 'DELETE /comments/{commentId}';
  const renderDetail = (handlers) =>
    renderWithClub(PostDetailScreen, handlers, { postId: 'post-1' });

  test('a sent comment clears the input', async () => {
    await renderDetail({ [CREATE_COMMENT]: {} });
    await fillField('Your comment', 'Me!');
    await tap('Send');
    expect(screen.getByLabelText('Your comment')).toHaveDisplayValue('');
  });

  test('a failed comment is retried with the same id and text', async () => {
    const { api } = await renderDetail({ [CREATE_COMMENT]: failToConnect });
    await fillField('Your comment', 'Me!');
    await tap('Send');
    await tap('Send');
    const [firstBody, secondBody] = api.listBodies(CREATE_COMMENT);
    expect(secondBody).toEqual({ id: firstBody.id, text: 'Me!' });
  });

  test('leaving with an unsent comment asks first', async () => {
    await renderDetail();
    await fillField('Your comment', 'Me!');
    await tap('Back');
    expect(await screen.findByText('Discard the comment?')).toBeOnTheScreen();
  });

  test('a refetch during the confirmation does not change the comment to delete', async () => {
    const { api } = await renderDetail({
      [LIST_COMMENTS]: buildPage([buildComment({ canDelete: true })]),
      [DELETE_COMMENT]: '',
    });
    await tap(/^Options for the comment/);
    await tap('Delete');
    api.handlers[LIST_COMMENTS] = buildPage([buildComment({ id: 'comment-2', text: 'Newer' })]);
    act(() => emitEvent('connected'));
    await screen.findByText('Newer', { includeHiddenElements: true });
    await tap('Delete');
    expect(api.listRequests(DELETE_COMMENT)).toMatchObject([{ url: '/comments/comment-1' }]);
  });

  test('deleting the post closes the screen', async () => {
    const { destinations } = await renderDetail({
      'GET /posts/{postId}': buildPost({ author: VIEWER, canDelete: true }),
      'DELETE /posts/{postId}': '',
    });
    await tap(POST_MENU);
    await tap('Delete');
    await tap('Delete');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

describe('post form', () => {
  const CREATE_POST = 'POST /clubs/{clubId}/posts';
  const renderForm = (handlers, params) =>
    renderWithClub(PostFormScreen, { [CREATE_POST]: buildPost(), ...handlers }, params);

  test('an empty post is a field error', async () => {
    await renderForm();
    await tap('Publish');
    expect(await screen.findByText('Write something or add a photo')).toBeOnTheScreen();
  });

  test('the text and photo of the params are published', async () => {
    const photo = { id: 'photo-1', kind: 'image', name: 'foto.jpg', uri: 'file:///foto.jpg' };
    const { api } = await renderForm({ 'POST /media': {} }, { text: 'Serra', photo });
    await tap('Publish');
    expect(api.listBodies(CREATE_POST)).toMatchObject([{ text: 'Serra', photoId: 'photo-1' }]);
  });

  test('a rider in several clubs chooses one', async () => {
    const clubs = [buildClub(), buildClub({ id: 'club-2', name: 'Falcões' })];
    const { api } = await renderForm({ 'GET /me/clubs': buildPage(clubs) }, { text: 'Serra' });
    await tap('Club: Choose the club');
    await tap('Falcões');
    await tap('Publish');
    expect(api.listRequests(CREATE_POST)).toMatchObject([{ url: '/clubs/club-2/posts' }]);
  });

  test('an applicant is told to join a club first', async () => {
    await renderForm({ 'GET /me/clubs': buildPage([buildClub({ membership: 'pending' })]) });
    expect(await screen.findByText('Join a club to post')).toBeOnTheScreen();
  });
});

test.each([
  [0, 'just now'],
  [59, '59\u00a0min ago'],
  [60, '1\u00a0h ago'],
  [24 * 60, '1 day ago'],
  [7 * 24 * 60, '08/06/2026'],
])('an age of %d minutes reads %p', async (minuteCount, expected) => {
  await renderScreen(() => null);
  expect(formatAge(new Date(Date.now() - minuteCount * 60_000).toISOString())).toBe(expected);
});
