import { listQueryTexts } from './listQueryTexts';
import {
  findLeadingPrefecture,
  findPrefecture,
  type Prefecture,
} from './prefectures';

export interface QueryInterpretation {
  name: string;
  /** Restricts the matches of name. */
  prefecture?: Prefecture;
  /** A place near which name is searched. */
  locality?: string;
}

/** In Kyoto, directions such as 烏丸通七条下る stand between the ward and the town. */
const STREET_DIRECTIONS_PATTERN = /(?<=区).+([上下][るル]|[東西]入[るル]?)/;

/** English runs from the smallest place to the largest, "1-9-1 Marunouchi, Chiyoda-ku, Tokyo", unless a prefecture leads. */
function splitEnglishQuery(text: string): QueryInterpretation {
  const parts = text.split(
    text.includes(',')
      ? /\s*,\s*/
      : /\s+(?=[^\d\s]+$|\S+-(?:ku|shi)\s)(?<!^[\d\s-]+)|(?<=-(?:ku|shi))\s+/i
  );
  if (findPrefecture(parts[0] ?? '') && !findPrefecture(parts.at(-1) ?? '')) {
    parts.reverse();
  }
  const [name = '', ...regions] = parts;
  return {
    name: name.replace(/^(\d[\d-]*(?: ?ch[oō]me[\d-]*)?) (.+)/i, '$2 $1'),
    prefecture: findPrefecture(regions.at(-1) ?? ''),
    locality: regions.filter((region) => !findPrefecture(region)).at(-1),
  };
}

/** Japanese runs from the largest place to the smallest: "大阪 本町", "東京銀座", or "横浜市みなとみらい" without its ward. */
function splitJapaneseQuery(text: string): QueryInterpretation[] {
  const prefecture = findLeadingPrefecture(text);
  const localText = text
    .slice(prefecture?.name.length)
    .replace(STREET_DIRECTIONS_PATTERN, '')
    .trim();
  const [, locality, name = localText] =
    /^(\S+)\s+(\D.*)/.exec(localText) ??
    /^(.+?市)(.+)/.exec(localText) ??
    (findPrefecture(localText.slice(0, 2)) &&
      /^(..)(\p{sc=Han}{2}.*)/u.exec(localText)) ??
    [];
  const shortPrefecture = findPrefecture(locality ?? '');
  return [
    { name: localText, prefecture },
    shortPrefecture && !prefecture
      ? { name, prefecture: shortPrefecture }
      : { name, prefecture, locality },
  ];
}

function isEnglish(text: string): boolean {
  return /^[\p{sc=Latin}\d\s\p{P}]+$/u.test(text);
}

/** Returns the ways to read query, in the order in which to try them. */
export function interpretQuery(query: string): QueryInterpretation[] {
  const texts = listQueryTexts(query);
  const splits = texts.flatMap((text) =>
    isEnglish(text) ? splitEnglishQuery(text) : splitJapaneseQuery(text)
  );
  const interpretations = [
    // Read as one name, "Honmachi 4, Kochi" would match any Honmachi 4, because text after a block number is ignored.
    ...texts
      .filter((text) => isEnglish(text) && /\d.*,/.test(text))
      .map(splitEnglishQuery),
    ...texts.map((name) => ({ name })),
    ...splits,
    // An address whose town is unknown resolves to its ward or city.
    ...splits.flatMap(({ name, prefecture }) => {
      const [municipality] = /^.+?区|^.+?市/.exec(name) ?? [];
      return municipality ? { name: municipality, prefecture } : [];
    }),
  ];
  return [
    ...new Map(
      interpretations.map((item) => [JSON.stringify(item), item])
    ).values(),
  ];
}
