import { createHmac, hash, randomBytes, randomInt } from 'node:crypto';
import { v7 as generateUuidV7 } from 'uuid';

const CROCKFORD_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** Returns a time-ordered UUID, which keeps index inserts local and breaks ties between equal timestamps. */
export function generateId(): string {
  return generateUuidV7();
}

/** Maps each byte to one Crockford base32 character, keeping 5 of its bits. */
export function toReadableCode(bytes: Uint8Array): string {
  return bytes.reduce((code, byte) => code + CROCKFORD_ALPHABET[byte % 32], '');
}

export function generateReadableCode(length: number): string {
  return toReadableCode(randomBytes(length));
}

export function generateDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}

/** Returns 256 random bits. */
export function generateSecret(): string {
  return randomBytes(32).toString('base64url');
}

/** For high-entropy values. Use computeKeyedHash for values that can be enumerated. */
export function computeHash(value: string): string {
  return hash('sha256', value, 'base64url');
}

export function computeKeyedHash(secretKey: string, value: string): Buffer {
  return createHmac('sha256', secretKey).update(value).digest();
}
