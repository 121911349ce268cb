export const LANGUAGES = ['ja', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];
export type LocalizedText = Record<Language, string>;

/** Selects between an operator-supplied text and its optional English version, such as name and nameEn. */
export function selectLocalizedText<Text extends string | null>(
  text: Text,
  englishText: string | null | undefined,
  language: Language
): Text | string {
  return language === 'en' && englishText ? englishText : text;
}
