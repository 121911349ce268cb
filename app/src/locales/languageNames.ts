import type { LocalizedText } from '@komadome/core';

/** Never translated, so that a user who cannot read the current language finds their own. */
export const LANGUAGE_NAMES: LocalizedText = { ja: '日本語', en: 'English' };
