const APOSTROPHES = /['`´‘’ʻʼ]/g;
/** Combining accents of Latin, Greek and Cyrillic, and the vowel marks of Hebrew and Arabic. */
const OPTIONAL_MARKS = /[\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f]/g;
const WORD = /[\p{L}\p{M}\p{N}]+/gu;

/** Initials such as "B & Q", and road numbers such as "I 95" and "CG-2". */
const SEPARATED_CODE = /(^|\s)(?:(\p{L}) ?& ?(?=\p{L}(?:\s|$))|(\p{L}{1,2})[ -](?=\d))/gu;

/** Words that phrase a request ("the Ritz", "fuel near me") or label a Russian house number. */
const STOP_WORDS = ['the', 'in', 'at', 'near', 'me', 'nearby', 'nearest', 'д', 'дом'];

/** Further words of a query are ignored. */
const MAX_QUERY_WORD_COUNT = 12;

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

/** Makes each code in `text` one word: "I 95" becomes "I95". */
export function joinCodes(text: string): string {
  return text.replace(SEPARATED_CODE, '$1$2$3');
}

/** The distinct word lists that `query` can stand for, the most specific first. None is empty. */
export function listQueryVariants(query: string): string[][] {
  const words = splitQuery(query);
  const variants = [
    splitQuery(joinCodes(query)),
    words,
    words.filter((word) => !STOP_WORDS.includes(word)),
  ];
  return [...new Set(variants.map((variant) => variant.join(' ')))]
    .filter((text) => text !== '')
    .map((text) => text.split(' ', MAX_QUERY_WORD_COUNT));
}
