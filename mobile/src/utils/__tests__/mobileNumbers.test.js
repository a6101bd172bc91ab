import { formatMobileNumber, mobileNumberField } from '../mobileNumbers';

test.each([
  ['', ''],
  ['11', '(11'],
  ['119', '(11) 9'],
  ['+55 11 98765-4321', '(11) 98765-4321'],
  ['5511987654321', '(11) 98765-4321'],
  ['011987654321', '(11) 98765-4321'],
  ['55987654321', '(55) 98765-4321'],
  ['(55) 98765-43210', '(55) 98765-4321'],
])('%p is shown as %p', (text, expected) => {
  expect(formatMobileNumber(text)).toBe(expected);
});

test('a valid number is sent in E.164 format', () => {
  expect(mobileNumberField.parse('(55) 98765-4321')).toBe('+5555987654321');
});

test.each(['(11) 3333-4444', '(20) 98765-4321', '98765-4321'])('%p is invalid', (text) => {
  expect(mobileNumberField.safeParse(text).success).toBe(false);
});
