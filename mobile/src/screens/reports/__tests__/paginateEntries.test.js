import { buildEntry } from '../../../../test/garageFixtures';
import paginateEntries from '../paginateEntries';

const OPTIONS = { showsCosts: true, showsNotes: true };

function buildEntries(entryCount, notes) {
  return Array.from({ length: entryCount }, (_, km) =>
    buildEntry({ km, notes, workshopName: null }),
  );
}

const countRowsPerPage = (entries, options) =>
  paginateEntries(entries, options).map((page) => page.length);

test('every entry appears once, in order', () => {
  const entries = buildEntries(300, 'Filter replaced');
  expect(paginateEntries(entries, OPTIONS).flat()).toEqual(entries);
});

test('a page holds 26 rows of one line', () => {
  expect(countRowsPerPage(buildEntries(30, ''), OPTIONS)).toEqual([26, 4]);
});

test('line breaks in notes count toward the height', () => {
  expect(countRowsPerPage(buildEntries(3, 'a\n'.repeat(20)), OPTIONS)).toEqual([2, 1]);
});

test('hidden notes take no space', () => {
  const entries = buildEntries(3, 'a\n'.repeat(20));
  expect(countRowsPerPage(entries, { showsNotes: false })).toEqual([3]);
});

test('a row taller than a page creates no empty page', () => {
  expect(countRowsPerPage(buildEntries(2, 'a\n'.repeat(80)), OPTIONS)).toEqual([1, 1]);
});
