import { expect, test } from 'vitest';
import { searchItems } from '../../src/text';

const NAMES = ['Zoë Müller', 'Corner Café', 'Søren Łuk'];

test.each([
  ['ignores case and accents', 'ZOE muller', ['Zoë Müller']],
  ['folds letters that have no decomposition', 'soren luk', ['Søren Łuk']],
  ['matches words in any order', 'cafe corner', ['Corner Café']],
  ['falls back to a fuzzy match', 'crnr', ['Corner Café']],
  ['returns everything for a blank query', ' ', NAMES],
])('search %s', (_name, query, expected) => {
  expect(searchItems(NAMES, query, (name) => name)).toEqual(expected);
});
