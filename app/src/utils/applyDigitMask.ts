import { formatWithMask } from 'react-native-mask-input';

/** In pattern, 9 stands for a digit. NFKC runs first, because a digit mask drops full-width digits. */
export function applyDigitMask(input: string, pattern: string): string {
  const mask = [...pattern].map((character) =>
    character === '9' ? /\d/ : character
  );
  return formatWithMask({
    text: input.normalize('NFKC').replace(/\D/g, ''),
    mask,
  }).masked;
}
