/** Approximate advance widths in BIZ UDPGothic Bold. The first match applies, and any other character is 1 em wide. */
const WIDTHS_EM: [pattern: RegExp, widthEm: number][] = [
  [/[ ,.ilj]/, 0.36],
  [/[mw]/i, 1],
  [/[a-z]/, 0.66],
  [/[!-ÿ]/, 0.77],
];

/** Lets markers be laid out without a measuring pass. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const widthEm = [...text]
    .map(
      (character) =>
        WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ?? 1
    )
    .reduce((totalEm, characterEm) => totalEm + characterEm, 0);
  return Math.ceil(widthEm * fontSize);
}
