import { expect, test } from 'vitest';
import { searchGroups } from '../../src/capture';

const GROUPS = [
  { name: 'events', candidates: [{ item: 1, text: 'dentist' }] },
  { name: 'clients', candidates: [{ item: 2, text: 'dean and trent' }] },
];

test('an exact match in one group hides the fuzzy matches of the others', () => {
  expect(searchGroups(GROUPS, 'Dént')).toEqual([{ name: 'events', items: [1] }]);
});

test('a query with a missing letter gets fuzzy matches', () => {
  expect(searchGroups(GROUPS, 'dntist')).toEqual([{ name: 'events', items: [1] }]);
});

test('a blank query matches nothing', () => {
  expect(searchGroups(GROUPS, ' ')).toEqual([]);
});
