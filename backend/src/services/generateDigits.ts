import { randomInt } from 'node:crypto';

/** A cryptographically random code, which may start with zeros. */
export const generateDigits = (length: number): string =>
  String(randomInt(10 ** length)).padStart(length, '0');
