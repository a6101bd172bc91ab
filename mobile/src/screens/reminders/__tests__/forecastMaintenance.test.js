import { buildBike, buildHealthItem } from '../../../../test/garageFixtures';
import forecastMaintenance from '../forecastMaintenance';

// At 12,000 km on 2026-06-10; the oil is due at 14,000 km or on 2026-11-01.
const BIKE = buildBike();
const buildBikeWith = (itemFields) => buildBike({ healthItem: buildHealthItem(itemFields) });

test('the estimate counts from the date of the current km', () => {
  expect(forecastMaintenance(BIKE, 100)).toMatchObject([{ date: '2026-06-30', isEstimated: true }]);
});

test('the time limit applies when it comes first', () => {
  expect(forecastMaintenance(BIKE, 5)).toMatchObject([{ date: '2026-11-01', isEstimated: false }]);
});

test.each([undefined, 0.001])('a km-only item has no date at kmPerDay=%s', (kmPerDay) => {
  expect(forecastMaintenance(buildBikeWith({ dueDate: null }), kmPerDay)[0].date).toBeNull();
});

test('an item past its km is due even without a pace', () => {
  expect(forecastMaintenance(buildBikeWith({ dueKm: 11_000 }))[0].date).toBe('2026-06-10');
});

test('a disabled item is omitted', () => {
  expect(forecastMaintenance(buildBikeWith({ status: 'disabled' }), 100)).toEqual([]);
});

test('a queued service restarts the interval', () => {
  const entry = { type: 'chain', additionalTypes: ['oil'], km: 12_500, date: '2026-06-15' };
  expect(forecastMaintenance(BIKE, 100, [entry])).toMatchObject([
    { dueKm: 15_500, date: '2026-07-15' },
  ]);
});

test('a queued service older than the last one changes nothing', () => {
  const entry = { type: 'oil', km: 9000, date: '2026-01-15' };
  expect(forecastMaintenance(BIKE, 100, [entry])).toEqual(forecastMaintenance(BIKE, 100));
});

test('a queued reading brings the estimate forward', () => {
  const reading = { km: 13_900, date: '2026-06-15' };
  expect(forecastMaintenance(BIKE, 100, [reading])[0].date).toBe('2026-06-16');
});
