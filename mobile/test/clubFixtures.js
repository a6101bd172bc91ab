import { buildPage } from './mockApi';
import { USER_ID } from './renderScreen';

const CITY = { code: 3550308, name: 'São Paulo', state: 'SP' };
const CREATED_AT = '2026-06-01T12:00:00Z';

export const VIEWER = { id: USER_ID, name: 'Ana Lima' };
export const OTHER_RIDER = { id: 'user-2', name: 'Beto Reis' };

export function buildClub(fields) {
  return {
    id: 'club-1',
    name: 'Serra Acima',
    description: 'Sunday rides.',
    city: CITY,
    logo: null,
    status: 'approved',
    rejectionReason: null,
    createdAt: CREATED_AT,
    memberCount: 2,
    pendingCount: 0,
    membership: 'member',
    isAdmin: false,
    ...fields,
  };
}

export function buildMember(fields) {
  return { ...OTHER_RIDER, city: CITY, joinedAt: CREATED_AT, isAdmin: false, ...fields };
}

export function buildPost(fields) {
  return {
    id: 'post-1',
    clubId: 'club-1',
    clubName: 'Serra Acima',
    author: OTHER_RIDER,
    text: 'Who rides on Sunday?',
    photo: null,
    createdAt: CREATED_AT,
    likeCount: 1,
    commentCount: 0,
    isLiked: false,
    canDelete: false,
    ...fields,
  };
}

export function buildComment(fields) {
  return {
    id: 'comment-1',
    author: OTHER_RIDER,
    text: 'Me!',
    createdAt: CREATED_AT,
    canDelete: false,
    ...fields,
  };
}

export function buildReport(fields) {
  return {
    id: 'report-1',
    targetType: 'post',
    targetId: 'post-1',
    author: OTHER_RIDER,
    contentText: 'Easy money!',
    photo: null,
    createdAt: CREATED_AT,
    reportCount: 2,
    reasons: ['spam'],
    ...fields,
  };
}

/** The handlers for a rider in `club`, which has one post by OTHER_RIDER. */
export function buildCommunityApi(club = buildClub()) {
  return {
    'GET /me': { ...VIEWER, cityCode: CITY.code, city: CITY.name, state: CITY.state },
    'GET /me/clubs': buildPage([club]),
    'GET /me/club-request': null,
    'GET /me/feed': buildPage([buildPost()]),
    'GET /clubs': buildPage([club]),
    'GET /clubs/{clubId}': club,
    'GET /clubs/{clubId}/posts': buildPage([buildPost()]),
    'GET /clubs/{clubId}/members': buildPage([buildMember()]),
    'GET /posts/{postId}': buildPost(),
    'GET /posts/{postId}/comments': buildPage([]),
  };
}
