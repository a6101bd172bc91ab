import describeItem from '../describeItem';

test('a queued due date is described by its document and date', () => {
  const item = { kind: 'dueDate', body: { kind: 'ipva', date: '2026-07-10' } };
  expect(describeItem(item, { model: 'CG 160' })).toMatchObject({
    title: 'IPVA',
    subtitle: 'CG 160 · 10/07/2026',
  });
});
