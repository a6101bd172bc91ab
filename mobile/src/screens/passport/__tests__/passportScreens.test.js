import { act, screen } from '@testing-library/react-native';

import { buildPage, failToConnect } from '../../../../test/mockApi';
import { buildPassport, buildPassportApi, INSTANT } from '../../../../test/passportFixtures';
import renderScreen, { advanceTime, renderApp, tap } from '../../../../test/renderScreen';
import { emitEvent } from '../../../realtime/events';
import AchievementsScreen from '../AchievementsScreen';
import PassportScreen from '../PassportScreen';
import PointsCelebration from '../PointsCelebration';
import PointsHistoryScreen from '../PointsHistoryScreen';

const AWARD = { reason: 'booking_completed', points: 50 };

const receiveEvent = (name, payload) => act(async () => emitEvent(name, payload));

test('the card shows the balance, and progress by lifetime points', async () => {
  await renderScreen(PassportScreen, { api: buildPassportApi() });
  expect(await screen.findByLabelText('940 points')).toBeOnTheScreen();
  expect(screen.getByText('460 more for level 4')).toBeOnTheScreen();
});

test('the passport loads the redemption codes for offline use', async () => {
  const { api } = await renderScreen(PassportScreen, {
    api: { ...buildPassportApi(), 'GET /redemptions': buildPage([]) },
  });
  await screen.findByLabelText('940 points');
  expect(api.listRequests('GET /redemptions')).toHaveLength(1);
});

test('the top level has no next level', async () => {
  const passport = { level: 5, nextLevelThreshold: null };
  await renderScreen(PassportScreen, { api: buildPassportApi({ passport }) });
  expect(await screen.findByText('You have reached the top level')).toBeOnTheScreen();
});

test('Settings stays reachable when the passport fails to load', async () => {
  const { destinations } = await renderScreen(PassportScreen, {
    api: { 'GET /passport': failToConnect },
  });
  await advanceTime(5000);
  await screen.findByText('Could not load');
  await tap('Settings');
  expect(destinations).toEqual([{ name: 'Settings' }]);
});

test('a rider in two clubs chooses the badge', async () => {
  const clubs = [
    { id: 'club-1', name: 'Serra' },
    { id: 'club-2', name: 'Litoral' },
  ];
  await renderScreen(PassportScreen, {
    api: {
      ...buildPassportApi({ passport: { clubs, badgeClub: clubs[0] } }),
      'PATCH /passport': ({ body }) =>
        buildPassport({ clubs, badgeClub: clubs.find(({ id }) => id === body.badgeClubId) }),
    },
  });
  await tap('Badge: Serra. Change');
  await tap('Litoral');
  expect(await screen.findByLabelText('Badge: Litoral. Change')).toBeOnTheScreen();
});

test('achievements show an unlock date or their progress', async () => {
  await renderScreen(AchievementsScreen, { api: buildPassportApi() });
  expect(await screen.findByText('Unlocked on 15/06/2026')).toBeOnTheScreen();
  expect(screen.getByText('4 of 10')).toBeOnTheScreen();
});

test('the history explains an award of zero points', async () => {
  const event = { id: 'event-1', reason: 'checkin', points: 0, createdAt: INSTANT };
  await renderScreen(PointsHistoryScreen, { api: { 'GET /passport/points': buildPage([event]) } });
  expect(await screen.findByText(/limit for the period reached/)).toBeOnTheScreen();
});

test("the earning rules state the server's caps", async () => {
  await renderScreen(PointsHistoryScreen, { api: buildPassportApi() });
  await tap(/How to earn points/);
  expect(screen.getByText('Up to 3 a day')).toBeOnTheScreen();
});

test('an award is celebrated and then disappears', async () => {
  await renderApp({ children: <PointsCelebration /> });
  await receiveEvent('points.earned', AWARD);
  expect(screen.getByText('+50 points')).toBeOnTheScreen();
  await advanceTime(2200);
  expect(screen.queryByText('+50 points')).toBeNull();
});

describe('level-up', () => {
  /** Loads a passport of level 1, and then raises the level on the server. */
  async function raiseLevel() {
    const api = { 'GET /passport': buildPassport({ level: 1 }) };
    await renderApp({ api, children: <PointsCelebration /> });
    await advanceTime(100);
    api['GET /passport'] = buildPassport({ level: 2 });
  }

  test('the level that loads first is not celebrated', async () => {
    await renderApp({ api: buildPassportApi(), children: <PointsCelebration /> });
    await advanceTime(100);
    expect(screen.queryByText(/^Level 3/)).toBeNull();
  });

  test('it follows its points', async () => {
    await raiseLevel();
    await receiveEvent('points.earned', AWARD);
    await advanceTime(2200);
    expect(await screen.findByText('Level 2 · Piloto')).toBeOnTheScreen();
  });

  test('it is celebrated on reconnection when it happened without a socket', async () => {
    await raiseLevel();
    await receiveEvent('connected');
    expect(await screen.findByText('Level 2 · Piloto')).toBeOnTheScreen();
  });
});

test('an achievement is celebrated by name', async () => {
  await renderApp({ children: <PointsCelebration /> });
  await receiveEvent('achievement.unlocked', { key: 'first_trip' });
  expect(screen.getByText('1st trip')).toBeOnTheScreen();
});
