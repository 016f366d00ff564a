import { expect, test } from 'vitest';
import { createSearchGroup, searchGroups } from '../../src/capture';

const GROUPS = [
  createSearchGroup('events', [1], () => 'Dentist'),
  createSearchGroup('clients', [2], () => 'Dean and Trent'),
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
