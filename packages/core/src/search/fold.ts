const pairs = (from: string, to: string[]) => new Map([...from].map((letter, index) => [letter, to[index] ?? '']));

const SOUNDS = pairs(
  'абвгдеёжзийклмнопрстуфхцчшщъыьэюяўқғҳіїє',
  'a b v g d e e j z i y k l m n o p r s t u f h ts ch sh sh  i  e yu ya o k g h i i e'.split(' '),
);
const LATIN_SHAPES = 'abcehkmoptxy';
const CYRILLIC_SHAPES = 'авсенкмортху';
const AS_CYRILLIC = pairs(LATIN_SHAPES, [...CYRILLIC_SHAPES]);
const AS_LATIN = pairs(CYRILLIC_SHAPES, [...LATIN_SHAPES]);

/** Spellings of one sound in English, Uzbek Latin and transliterated Russian. */
const SPELLINGS: Record<string, string> = {
  kh: 'h',
  zh: 'j',
  yo: 'e',
  ye: 'e',
  x: 'h',
  c: 'k',
  q: 'k',
  w: 'v',
  y: 'i',
};

const CYRILLIC = /[\u0400-\u04ff]/g;
const LATIN = /[a-z]/g;

const swap = (word: string, letters: RegExp, table: Map<string, string>) =>
  word.replace(letters, (letter) => table.get(letter) ?? letter);

/** The word as it would be in the other script, when every letter has a twin there: "cok" for "сок". */
function lookAlikes(word: string): string[] {
  const cyrillic = swap(word, LATIN, AS_CYRILLIC);
  const latin = swap(word, CYRILLIC, AS_LATIN);
  return [!cyrillic.match(LATIN) && cyrillic, !latin.match(CYRILLIC) && latin].filter((form) => form !== false);
}

function bySound(word: string): string {
  return swap(word, CYRILLIC, SOUNDS)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/kh|zh|yo|ye|[xcqwy]/g, (spelling) => SPELLINGS[spelling] ?? spelling);
}

function wordsOf(text: string): string[] {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/['`´ʻʼ‘’]/g, '')
    .replace(/(\d),(?=\d)/g, '$1.')
    .split(/(?:[^\p{L}\d.]|\.(?!\d))+/u)
    .filter(Boolean);
}

const isMixed = (word: string) => /[a-z]/.test(word) && /[\u0400-\u04ff]/.test(word);
const distinct = (forms: string[]) => [...new Set(forms.map(bySound))].filter(Boolean);

/** What a text is searched by: each word's Latin skeleton, with a space before it to mark its start. */
export function searchKey(text: string): string {
  const fold = (word: string) => (isMixed(word) ? distinct([...lookAlikes(word), word]).join(' ') : bySound(word));
  return ` ${wordsOf(text).map(fold).join(' ')}`;
}

/** Shorter words have a look-alike in too many names to be worth trying. */
const SHORTEST_LOOK_ALIKE = 3;

/** Each word of a query, as the skeletons it may stand for. */
export function queryTerms(query: string): string[][] {
  return wordsOf(query)
    .map((word) => distinct(word.length >= SHORTEST_LOOK_ALIKE || isMixed(word) ? [word, ...lookAlikes(word)] : [word]))
    .filter((forms) => forms.length > 0);
}
