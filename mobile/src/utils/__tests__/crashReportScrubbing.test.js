import { scrubBreadcrumb, scrubEvent } from '../crashReportScrubbing';

test.each([
  ['no user ana.silva@example.com', 'no user [email]'],
  ['phone=+5511987654321', 'phone=[phone]'],
  ['call (11) 98765-4321', 'call [phone]'],
  ['plate ABC1D23', 'plate [plate]'],
  ['Bearer eyJhbGci.eyJzdWIi.c2ln-_', 'Bearer [token]'],
  ['at -23.55052,-46.63331', 'at [coordinate],[coordinate]'],
  ['GET /bikes/3f2b8c1e-1111-4222-8333-123456789012', 'GET /bikes/[id]'],
  ['status=503 after 15000 ms', 'status=503 after 15000 ms'],
])('the exception message %p becomes %p', (value, expected) => {
  expect(scrubEvent({ exception: { values: [{ value }] } }).exception.values).toEqual([
    { value: expected },
  ]);
});

test('the user, the request and the device name are removed', () => {
  const device = { name: 'iPhone da Ana', model: 'iPhone15,2' };
  const event = { user: { id: '1' }, request: { headers: {} }, contexts: { device } };
  expect(scrubEvent(event)).toEqual({ contexts: { device: { model: 'iPhone15,2' } } });
});

test('an HTTP breadcrumb loses its query', () => {
  const data = { method: 'GET', url: 'https://api.test/cities?query=Santos', status_code: 200 };
  expect(scrubBreadcrumb({ type: 'http', data }).data.url).toBe('https://api.test/cities?[query]');
});

test('a console breadcrumb is dropped', () => {
  expect(scrubBreadcrumb({ category: 'console', message: 'Ana Silva' })).toBeNull();
});
