import { withPageRenewed } from './renewPages';

const pageOf = (ids, isLast) => ({ items: [...ids].map((id) => ({ id })), nextCursor: isLast ? null : ids.at(-1) });
const LIST = { pages: [pageOf('bcd'), pageOf('efg'), pageOf('hi', true)], pageParams: ['', 'd', 'g'] };
const rowsAfter = (index, fresh) =>
  withPageRenewed(LIST, index, fresh)
    .pages.flatMap(({ items }) => items.map(({ id }) => id))
    .join('');

test('renewing one page neither drops nor repeats the rows around it', () => {
  expect(rowsAfter(0, pageOf('abc'))).toBe('abcdefghi');
  expect(rowsAfter(0, pageOf('bde'))).toBe('bdefghi');
  expect(rowsAfter(1, pageOf('bef'))).toBe('cdbefghi');
  expect(rowsAfter(1, pageOf('e', true))).toBe('bcde');
});

test('rows that can no longer be joined on are dropped, to load again', () => {
  expect(rowsAfter(0, pageOf('xyz'))).toBe('xyz');
});
