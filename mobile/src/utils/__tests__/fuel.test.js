import { formatLitreAmount, parseLitres } from '../fuel';

test.each([
  ['7', '7.000'],
  ['7,5', '7.500'],
  ['7.125', '7.125'],
  ['10,25 L', '10.250'],
  ['7,1255', null],
  ['1.000,5', null],
  ['-2', null],
])('parseLitres(%p) is %p', (text, expected) => {
  expect(parseLitres(text)).toBe(expected);
});

test.each([
  ['10.000', '10'],
  ['7.500', '7,5'],
  ['0.125', '0,125'],
])('formatLitreAmount(%p) is %p', (litres, expected) => {
  expect(formatLitreAmount(litres)).toBe(expected);
});
