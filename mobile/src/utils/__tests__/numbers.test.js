import { assert, integer, nat, property, string } from 'fast-check';

import { formatKm, formatMoney, formatSignedPercent, parseInteger, parseMoney } from '../numbers';

const SEEDED = { seed: 1, numRuns: 500 };

test.each([
  ['89,90', '89.90'],
  ['1.234,56', '1234.56'],
  ['89.90', '89.90'],
  ['89.9', '89.90'],
  ['R$ 50', '50.00'],
  ['r$1.234', '1234.00'],
  ['1 234,5', '1234.50'],
  [',5', '0.50'],
])('the amount %p is %p', (text, expected) => {
  expect(parseMoney(text)).toBe(expected);
});

test.each(['1,2,3', '1,234.56', '1.23.456', '0.500', '1,999', '-5', '1e3', 'R$'])(
  'the amount %p is refused',
  (text) => expect(parseMoney(text)).toBeNull(),
);

test.each(['12.500', '12500', ' 12 500 KM', '012500', '12.500,0'])('the km %p is 12500', (text) => {
  expect(parseInteger(text)).toBe(12_500);
});

test.each(['12,5', '12.5', '12,000', 'doze'])('the km %p is refused', (text) => {
  expect(parseInteger(text)).toBeNull();
});

test('a formatted amount parses back to itself', () => {
  assert(
    property(nat(999_999_999), (cents) => {
      const amount = (cents / 100).toFixed(2);
      expect(parseMoney(formatMoney(amount))).toBe(amount);
    }),
    SEEDED,
  );
});

test('a formatted km parses back to itself', () => {
  assert(
    property(integer({ min: 0, max: 999_999 }), (km) => {
      expect(parseInteger(formatKm(km))).toBe(km);
    }),
    SEEDED,
  );
});

test('any text parses to a two-place decimal or to null', () => {
  assert(
    property(string(), (text) => {
      expect(parseMoney(text) ?? '0.00').toMatch(/^\d+\.\d\d$/);
    }),
    SEEDED,
  );
});

test.each([
  [-0.065, '−6,5%'],
  [0.02, '+2,0%'],
  [-0.0001, '0%'],
])('the rate %p is shown as %p', (rate, expected) => {
  expect(formatSignedPercent(rate)).toBe(expected);
});
