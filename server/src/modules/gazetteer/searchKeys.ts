import { toRomaji } from 'wanakana';

const KANJI_DIGITS = '一二三四五六七八九';
const KANJI_NUMBER_PATTERN =
  /(?:[二三四五六七八九]?十[一二三四五六七八九]?|[一二三四五六七八九])(?=丁|条|番|線|号|地割)/g;
/** Written in several ways or left out: 丸の内 and 丸ノ内, 四ツ谷 and 四谷. */
const CONNECTING_PARTICLE_PATTERN =
  /(?<=\p{sc=Han})[ヶケヵがガのノ之ツッつっ](?=\p{sc=Han}|$)/gu;
/** Keeps a key within the size limit of a PostgreSQL index entry, however NFKC expands the text. */
const MAX_KEY_LENGTH = 200;

/** Folds Kunrei and Hepburn spellings, and every way to write a long vowel, into one. */
const ROMAJI_REPLACEMENTS: [RegExp, string][] = [
  [/sy|s(?=i)/g, 'sh'],
  [/[tc]y(?=[auo])|t(?=i)/g, 'ch'],
  [/[zj]y|[zd](?=i)/g, 'j'],
  [/tu/g, 'tsu'],
  [/dz?u/g, 'zu'],
  [/(?<![sc])hu/g, 'fu'],
  [/tch/g, 'cch'],
  [/m(?=[bmp])|n{2,}/g, 'n'],
  [/oh(?![aiueoy])(?=.)|o[ou]+/g, 'o'],
  [/([aiue])\1+/g, '$1'],
];

function parseKanjiNumber(text: string): string {
  const parseDigit = (digit = ''): number =>
    digit ? KANJI_DIGITS.indexOf(digit) + 1 : 0;
  const [first, second] = text.split('十');
  return String(
    second === undefined
      ? parseDigit(first)
      : (parseDigit(first) || 1) * 10 + parseDigit(second)
  );
}

/**
 * Returns the form in which names and queries are compared. Kana become romaji, so しぶや, ｼﾌﾞﾔ and
 * Shibuya share a key. Every number ends in a hyphen, so 丸の内一丁目 is a prefix of 丸の内1-9-1 and
 * not of 丸の内10丁目.
 */
export function toSearchKey(text: string): string {
  const romanizedText = text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(KANJI_NUMBER_PATTERN, parseKanjiNumber)
    .replace(/大?字/g, '')
    .replace(CONNECTING_PARTICLE_PATTERN, '')
    .replace(/御/g, 'お')
    .replace(/[ぁ-ゖァ-ヶ]+/g, (kana) => toRomaji(kana))
    .replace(/(\d+)[\s-]*(?:丁目?|番地?|号|chou?me)?/g, '$1-')
    .replace(/(?<!\d)-|[^\p{L}\d-]|ー/gu, '');
  return ROMAJI_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    romanizedText
  ).slice(0, MAX_KEY_LENGTH);
}

export function toSearchKeys(spellings: (string | null)[]): string[] {
  const texts = new Set(spellings.filter((spelling) => spelling !== null));
  return [...new Set([...texts].map(toSearchKey))].filter(Boolean);
}

/** Returns Hepburn without long vowels, as on road signs. の before 内, 上 or 浦 does not form a long vowel. */
export function romanizeReading(kana: string): string {
  return toRomaji(kana.replace(/ー/g, '').replace(/・/g, ' '))
    .replace(/(nou(?:chi|e|ra))|(o)[ou]|(u)u/g, '$1$2$3')
    .replace(/'/g, '-')
    .replace(/([a-z])(\d+)(?=[a-z])/g, '$1 $2-')
    .replace(/(?<=^|\s)[a-z]/g, (letter) => letter.toUpperCase());
}
