import { joinCodes, splitQuery, splitWords } from '../../../src/services/places/searchWords';

/** Spellings that users type for a word and that are not a prefix of it. */
const SYNONYMS = new Map([
  ['road', 'rd'],
  ['lane', 'ln'],
  ['boulevard', 'blvd'],
  ['highway', 'hwy'],
  ['parkway', 'pkwy'],
  ['court', 'ct'],
  ['mount', 'mt'],
  ['saint', 'st'],
  ['sant', 'st'],
  ['st', 'saint'],
  ['avenida', 'avda'],
  ['avinguda', 'avda'],
  ['centre', 'center'],
  ['center', 'centre'],
]);

const UNSPACED_SCRIPT =
  /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}]/u;

/** In a script without spaces, a word can start at any character. */
function getSuffixes(word: string): string[] {
  if (!UNSPACED_SCRIPT.test(word)) return [];
  const characters = [...word];
  return characters.map((_character, index) => characters.slice(index).join(''));
}

/** Every word that finds `text`: "Co-op Road" gives co, op, coop, road and rd. */
export function getIndexWords(text: string): string[] {
  const words = new Set<string>();
  for (const chunk of `${text} ${joinCodes(text)}`.split(/\s+/)) {
    if (chunk === '&') words.add('and');
    const parts = splitWords(chunk);
    if (parts.length > 1)
      for (const word of [parts.join(''), ...splitQuery(chunk)]) words.add(word);
    for (const part of parts) {
      for (const word of [part, SYNONYMS.get(part) ?? part, ...getSuffixes(part)]) words.add(word);
    }
  }
  return [...words];
}
