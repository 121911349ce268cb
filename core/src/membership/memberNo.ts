export const MEMBER_NO_LENGTH = 12;

export function appendLuhnCheckDigit(digits: string): string {
  const checksum = [...digits].reverse().reduce((total, digit, index) => {
    const weighted = Number(digit) * (index % 2 === 0 ? 2 : 1);
    return total + (weighted > 9 ? weighted - 9 : weighted);
  }, 0);
  return `${digits}${(10 - (checksum % 10)) % 10}`;
}
