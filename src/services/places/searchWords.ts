const APOSTROPHES = /['`´‘’ʻʼ]/g;
/** Combining accents of Latin, Greek and Cyrillic, and the vowel marks of Hebrew and Arabic. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_FOLDS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const FOLDED_LETTERS = new RegExp(`[${Object.keys(LETTER_FOLDS).join('')}]`, 'g');

/** Lowercase words without accents, split at any punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .replace(APOSTROPHES, ' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(FOLDED_LETTERS, (letter) => LETTER_FOLDS[letter]);
  return foldedText.match(WORD) ?? [];
}

/** Like `splitWords`, but an apostrophe does not split: "Joe's" is the one word "joes". */
export function splitQuery(text: string): string[] {
  return splitWords(text.replace(APOSTROPHES, ''));
}
