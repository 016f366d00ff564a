/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
  ς: 'σ',
};
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const ACCENTS_AND_SPECIAL_LETTERS = /[\u0300-\u036f]|[ßæœøđłıς]/g;

/** Removes case and accents, so that "Zoë" matches "zoe". */
export function normalizeText(text: string): string {
  // `normalize` is slow, and a search indexes thousands of texts at once.
  if (!NON_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(ACCENTS_AND_SPECIAL_LETTERS, (character) => BASE_LETTERS[character] ?? '');
}
