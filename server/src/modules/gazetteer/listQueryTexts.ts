/** The country, the postal code, and the City or Ward that stands for any of 市 and 区. */
const IGNORED_TEXT_PATTERN =
  /^(日本[、,]\s*)?(〒?\s*\d{3}-?\d{4}\s*)?|(\s\d{3}-\d{4})?(,\s*japan)?$|\s(city|ward)(?=,|$)/gi;

/** Each rewrites words that surround a name. They can also be part of one, as in JR難波 and 小石川駐車場. */
const SIMPLIFICATIONS: [RegExp, string][] = [
  [
    /^((コイン)?パーキング|駐車場)\s*|^(parking( lots?)? )?((near|in|at) )?/i,
    '',
  ],
  [
    /(\s*の?(周辺|付近|近く|駐車場|(コイン)?パーキング|parking( lots?)?))+$/i,
    '',
  ],
  [/(?<=[市区町村])役[所場]$/, ''],
  [/\sairport$/i, ' kuko'],
  [
    /(?<=\S)(駅|えき|ステーション|\s(station|stn\.?))(前|.*口|\s.*exit)?$/i,
    '駅',
  ],
  [
    /^(\S+線\s|jr|(東京)?メトロ|都営|地下鉄|東急|京王|小田急|西武|東武|京急|京成|名鉄|近鉄|阪急|阪神|京阪|南海|西鉄)\s*/i,
    '',
  ],
];

/** Returns query, then each result of applying SIMPLIFICATIONS in turn. */
export function listQueryTexts(query: string): string[] {
  let text = query.normalize('NFKC').replace(IGNORED_TEXT_PATTERN, '');
  const texts = new Set([text]);
  for (const [pattern, replacement] of SIMPLIFICATIONS) {
    text = text.replace(pattern, replacement);
    texts.add(text);
  }
  return [...texts];
}
