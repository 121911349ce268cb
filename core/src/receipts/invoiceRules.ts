export const CONSUMPTION_TAX_PERCENT = 10;

export function calculateIncludedTaxYen(netYen: number): number {
  return Math.floor(
    (netYen * CONSUMPTION_TAX_PERCENT) / (100 + CONSUMPTION_TAX_PERCENT)
  );
}

/** T, a check digit and 12 digits, which are weighted 1, 2, 1, ... from the right. */
export function isValidRegistrationNo(registrationNo: string): boolean {
  if (!/^T\d{13}$/.test(registrationNo)) {
    return false;
  }
  const checksum = [...registrationNo.slice(2)]
    .reverse()
    .reduce(
      (total, digit, index) => total + Number(digit) * (1 + (index % 2)),
      0
    );
  return Number(registrationNo[1]) === 9 - (checksum % 9);
}
