/** Throws CellError for text that is not a value of its column. */
export type CellParser<Value> = (text: string) => Value;

export class CellError extends Error {
  constructor(expected: string, text: string) {
    super(`Expected ${expected}, received ${JSON.stringify(text)}.`);
  }
}

/** Returns text without case, width, spaces or underscores. */
export function foldText(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s_\p{Cf}]/gu, '');
}

export function isBlankCell(text: string): boolean {
  return /^([-ー—–―−]*|n\/?a|null)$/.test(foldText(text));
}

export function parseText(text: string): string {
  if (/^#(N\/A|[A-Z/0]+[!?])$|\ufffd|(?!\s)\p{Cc}/u.test(text)) {
    throw new CellError(
      'text without a formula error or unreadable characters',
      text
    );
  }
  return (
    text
      // NFC on the whole text would replace the compatibility ideographs that some place names use.
      .replace(/\P{M}\p{M}+/gu, (character) => character.normalize('NFC'))
      .replace(/[\u200b\ufeff]/g, '')
      .replace(/[^\S\u3000]+/g, ' ')
  );
}

/** A spreadsheet formats a code as a number, so leading zeros, separators and a trailing .0 are no part of it. */
export function parseCode(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\.00?$/, '')
    .replace(/[,. ](?=\d{3}\b)/g, '')
    .replace(/^0+(?=\d+$)/, '');
}

/** units maps each accepted prefix or suffix to its multiplier. */
function createIntegerParser(
  expected: string,
  units: Record<string, number>
): CellParser<number> {
  const multipliers = new Map(Object.entries({ '': 1, ...units }));
  return (text) => {
    const [, prefix = '', digits, suffix = ''] =
      /^(\D*)(\d{1,3}(?:,\d{3})+|\d+)(?:\.00?)?(\D*)$/.exec(foldText(text)) ??
      [];
    const multiplier = multipliers.get(prefix + suffix);
    if (!digits || !multiplier) {
      throw new CellError(expected, text);
    }
    return Number(digits.replaceAll(',', '')) * multiplier;
  };
}

// In Shift_JIS, the yen sign is the byte of a backslash.
// prettier-ignore
export const parseYen = createIntegerParser('whole yen, such as 1200', { '¥': 1, '\\': 1, 円: 1, yen: 1, jpy: 1 });
// prettier-ignore
export const parseMinutes = createIntegerParser('whole minutes, such as 30', { 分: 1, min: 1, minutes: 1, 時間: 60, h: 60 });
// prettier-ignore
export const parseHours = createIntegerParser('whole hours, such as 24', { 時間: 1, h: 1, hours: 1 });
export const parseCount = createIntegerParser('a whole number', { 台: 1 });

function createDegreeParser(
  name: string,
  min: number,
  max: number
): CellParser<number> {
  return (text) => {
    const digits = /^\+?(\d+(?:[.,]\d+)?)°?$/.exec(foldText(text))?.[1];
    const degrees = Number(digits?.replace(',', '.'));
    if (!(degrees >= min && degrees <= max)) {
      throw new CellError(
        `a ${name} in Japan, in decimal degrees from ${min} to ${max}`,
        text
      );
    }
    return degrees;
  };
}

export const parseLatitude = createDegreeParser('latitude', 20, 46);
export const parseLongitude = createDegreeParser('longitude', 122, 154);

/** Returns HH:mm. */
export function parseTimeOfDay(text: string): string {
  const [, hourText, minutes = '00', meridiem] =
    /^翌?(\d{1,2})(?:時$|[:時]([0-5]\d)分?(?::00)?([ap]m)?$)/.exec(
      foldText(text)
    ) ?? [];
  const hours = meridiem
    ? (Number(hourText) % 12) + (meridiem === 'pm' ? 12 : 0)
    : Number(hourText);
  const time = `${String(hours).padStart(2, '0')}:${minutes}`;
  if (!hourText || time > '24:00') {
    throw new CellError('a time from 00:00 to 24:00', text);
  }
  return time;
}

export function parseStallNos(text: string): string[] {
  return text
    .normalize('NFKC')
    .split(/[\s,;、・/]+/)
    .filter(Boolean);
}

/** Each choice is a value, followed by its other spellings. */
export function createChoiceParser<Value extends string | boolean>(
  ...choices: [Value, ...string[]][]
): CellParser<Value> {
  const values = new Map(
    choices.flatMap((choice) =>
      choice.map((spelling) => [String(spelling), choice[0]])
    )
  );
  return (text) => {
    const value = values.get(foldText(text));
    if (value === undefined) {
      const names = choices.map(([name, spelling]) => `${name} (${spelling})`);
      throw new CellError(`one of ${names.join(', ')}`, text);
    }
    return value;
  };
}

// prettier-ignore
export const parseBoolean = createChoiceParser<boolean>(
  [true, '可', 'yes', 'y', '1', '1.0', 'はい', 'あり', '有', '有り', '○', '〇', '◯'],
  [false, '不可', 'no', 'n', '0', '0.0', 'いいえ', 'なし', '無', '無し', '×', '✕']
);
