import { parsePhoneNumberFromString } from 'libphonenumber-js/mobile';
import * as z from 'zod';

import { region } from './region';
import { normalizeDigits, removeInvisibleCharacters } from './text';

const MAX_EMAIL_LENGTH = 254;

/** Returns a mobile number in E.164 form, or null. */
export function parsePhone(text: string): string | null {
  const phoneNumber = parsePhoneNumberFromString(
    normalizeDigits(text).replace(/[()]/g, '').trim(),
    { defaultCountry: region.phoneCountry, extract: false },
  );
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** "+91 91000 00001" */
export const formatPhone = (phone: string): string =>
  parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;

/** The ISO country code of an E.164 number, or null if it belongs to no country. */
export const getPhoneCountry = (phone: string): string | null =>
  parsePhoneNumberFromString(phone)?.country ?? null;

export interface SignInIdentifier {
  channel: 'email' | 'phone';
  value: string;
}

/** Normalises an e-mail address or phone number, so that each spelling maps to one account. */
export function parseIdentifier(text: string): SignInIdentifier | null {
  if (text.includes('@')) {
    const value = removeInvisibleCharacters(text).trim().toLowerCase();
    const isValid = value.length <= MAX_EMAIL_LENGTH && z.email().safeParse(value).success;
    return isValid ? { channel: 'email', value } : null;
  }
  const value = parsePhone(text);
  return value === null ? null : { channel: 'phone', value };
}

/** Returns exactly `length` digits from a typed or pasted code such as "048 213", or null. */
export function parseCode(text: string, length: number): string | null {
  const digits = normalizeDigits(text).replace(/[\s-]/g, '');
  return digits.length === length && /^\d+$/.test(digits) ? digits : null;
}

const STATE_PLATE = /^([A-Z]{2}) ?(\d{1,2}) ?((?:[A-Z] ?){0,3})(\d{1,4})$/;
const BHARAT_PLATE = /^(\d{2})BH(\d{4})([A-Z]{1,2})$/;

/** Returns a registration in its display form, "KA 01 AB 1234" or "22 BH 1234 AA", or null. */
export function parsePlate(text: string): string | null {
  const spacedText = normalizeDigits(text)
    .toUpperCase()
    .replace(/[\s.\u2010-\u2015-]+/g, ' ')
    .trim();

  const [, year, bharatNumber, suffix] = BHARAT_PLATE.exec(spacedText.replace(/ /g, '')) ?? [];
  if (year) return `${year} BH ${bharatNumber} ${suffix}`;

  const [, state, district, series, number] = STATE_PLATE.exec(spacedText) ?? [];
  if (!state || !district || !number) return null;
  // Without a series, only four final digits show that the number is complete.
  if (!series && number.length < 4) return null;
  return [state, district.padStart(2, '0'), series?.replace(/ /g, ''), number.padStart(4, '0')]
    .filter(Boolean)
    .join(' ');
}
