import { buildPage } from './mockApi';

export const INSTANT = '2026-06-15T15:00:00Z';

export function buildPassport(fields) {
  return {
    points: 940,
    lifetimePoints: 1040,
    level: 3,
    levelThreshold: 600,
    nextLevelThreshold: 1500,
    isSubscriber: false,
    achievements: [
      { key: 'first_bike', count: 1, targetCount: 1, unlockedAt: INSTANT },
      { key: 'ten_checkins', count: 4, targetCount: 10, unlockedAt: null },
    ],
    earningRules: [{ reason: 'checkin', points: 5, limit: 3 }],
    clubs: [],
    badgeClub: null,
    ...fields,
  };
}

export function buildReward(fields) {
  return {
    id: 'reward-1',
    title: 'Lavagem',
    description: '',
    category: 'wash',
    cost: 400,
    stock: 12,
    minimumLevel: 1,
    partner: null,
    isRetired: false,
    ...fields,
  };
}

export function buildRedemption(fields) {
  return {
    id: 'redemption-1',
    code: 'ABCD2345',
    title: 'Lavagem',
    description: '',
    category: 'wash',
    cost: 400,
    partner: null,
    riderName: 'Ana',
    createdAt: INSTANT,
    usedAt: null,
    ...fields,
  };
}

export function buildPassportApi({ passport, reward } = {}) {
  return {
    'GET /passport': buildPassport(passport),
    'GET /rewards': buildPage([buildReward(reward)]),
    'POST /redemptions': buildRedemption(),
  };
}
