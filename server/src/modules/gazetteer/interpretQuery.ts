import {
  findLeadingPrefecture,
  findPrefecture,
  getShortName,
  type Prefecture,
} from './prefectures';

export interface QueryInterpretation {
  name: string;
  /** Restricts the matches of name. */
  prefecture?: Prefecture;
  /** A place near which name is searched. */
  locality?: string;
}

const COUNTRY_AND_POSTAL_CODE_PATTERN =
  /^(日本[、,]\s*)?(〒?\s*\d{3}-?\d{4}\s*)?|(\s\d{3}-\d{4})?(,\s*japan)?$/gi;
const GENERIC_WORD_PATTERN =
  /^(jr|東京メトロ|都営|地下鉄)\s*|(\s*の?(周辺|付近|近く|駐車場|パーキング|parking))+$/gi;

/** English runs from the smallest place to the largest: "1-9-1 Marunouchi, Chiyoda-ku, Tokyo". */
function splitEnglishQuery(text: string): QueryInterpretation {
  const [name = '', ...regions] = text.split(
    text.includes(',') ? /\s*,\s*/ : /\s+(?=[^\d\s]+$)(?<!^[\d\s-]+)/
  );
  return {
    name: name.replace(/^(\d[\d-]*(?: ?ch[oō]me[\d-]*)?) (.+)/i, '$2 $1'),
    prefecture: findPrefecture(regions.at(-1) ?? ''),
    locality: regions.filter((region) => !findPrefecture(region)).at(-1),
  };
}

/** Japanese runs from the largest place to the smallest: "大阪 本町", or "横浜市みなとみらい" without its ward. */
function splitJapaneseQuery(text: string): QueryInterpretation {
  const prefecture = findLeadingPrefecture(text);
  const localText = text.slice(prefecture?.name.length).trim();
  const [, locality, name = localText] =
    /^(\S+)\s+(\D.*)/.exec(localText) ?? /^(.+?市)(.+)/.exec(localText) ?? [];
  const shortPrefecture = findPrefecture(locality ?? '');
  return shortPrefecture
    ? { name, prefecture: shortPrefecture }
    : { name, prefecture, locality };
}

/** Returns the ways to read query, most literal first. */
export function interpretQuery(query: string): QueryInterpretation[] {
  const text = query
    .normalize('NFKC')
    .replace(COUNTRY_AND_POSTAL_CODE_PATTERN, '');
  const placeText = text.replace(GENERIC_WORD_PATTERN, '');
  const interpretations: QueryInterpretation[] = [
    { name: text },
    { name: placeText },
  ];
  const prefecture = findLeadingPrefecture(placeText);
  if (prefecture) {
    const name = placeText.slice(prefecture.name.length).trim();
    interpretations.push({
      name: name || getShortName(prefecture),
      prefecture,
    });
  }
  interpretations.push(
    /^[\p{sc=Latin}\d\s\p{P}]+$/u.test(placeText)
      ? splitEnglishQuery(placeText)
      : splitJapaneseQuery(placeText)
  );
  return [
    ...new Map(
      interpretations.map((item) => [JSON.stringify(item), item])
    ).values(),
  ];
}
