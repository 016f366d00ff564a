import fc from 'fast-check';
import { expect, test } from 'vitest';
import { SearchIndex, searchItems } from '../../src/text';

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

const textsArbitrary = fc.array(fc.string({ unit: fc.constantFrom('a', 'b', 'c', ' ') }));
const keysArbitrary = fc.array(fc.constantFrom('a', 'b', 'c', ' ', 'Backspace', 'DeleteFirst'));

function applyKey(query, key) {
  if (key === 'Backspace') return query.slice(0, -1);
  return key === 'DeleteFirst' ? query.slice(1) : query + key;
}

test('exact matches do not depend on the queries typed before', () => {
  fc.assert(
    fc.property(textsArbitrary, keysArbitrary, (texts, keys) => {
      const index = new SearchIndex(() => texts, String);
      let query = '';
      for (const key of keys) {
        query = applyKey(query, key);
        const words = query.split(' ');
        const expected = texts.filter((text) => words.every((word) => text.includes(word)));
        expect(index.findExactMatches(query)).toEqual(expected);
      }
    }),
  );
});

test('fuzzy matches are the texts that contain the letters of the query in order', () => {
  const lettersArbitrary = fc.array(fc.constantFrom('a', 'b', 'c'), { minLength: 1, maxLength: 4 });
  fc.assert(
    fc.property(textsArbitrary, lettersArbitrary, (texts, letters) => {
      const expected = texts.filter((text) => new RegExp(letters.join('.*')).test(text));
      const matches = new SearchIndex(() => texts, String).findFuzzyMatches(letters.join(''));
      expect(matches.toSorted()).toEqual(expected.toSorted());
    }),
  );
});

test('a query finds items that no batch has indexed yet', () => {
  const index = new SearchIndex(() => [...Array(2500).keys()], String);
  expect(index.indexNextBatch()).toBe(true);
  expect(index.findMatches('2499')).toEqual([2499]);
});
