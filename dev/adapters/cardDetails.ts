export interface CardDetails {
  number: string;
  expiry: string;
  cvv: string;
  name: string;
}

const CARD_NUMBER_LENGTH = 16;
const CVV_LENGTH = 3;

const getDigits = (text: string): string => text.replace(/\D/g, '');

export function formatCardNumber(text: string): string {
  return getDigits(text)
    .slice(0, CARD_NUMBER_LENGTH)
    .replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** Accepts `0829`, `8/29` and `08/2029`. The slash appears with the year, so Backspace can pass it. */
export function formatExpiry(text: string): string {
  const digits = getDigits(text.replace(/^([2-9]|1(?=\/))/, '0$1').replace(/\/20(\d\d)$/, '/$1'));
  return digits.slice(0, 4).replace(/^(\d{2})(?=\d)/, '$1/');
}

export function formatCvv(text: string): string {
  return getDigits(text).slice(0, CVV_LENGTH);
}

function passesLuhnCheck(digits: string): boolean {
  const sum = [...digits].reverse().reduce((total, digit, index) => {
    const value = Number(digit) * (index % 2 === 0 ? 1 : 2);
    return total + (value > 9 ? value - 9 : value);
  }, 0);
  return sum % 10 === 0;
}

export function validateCard(card: CardDetails, now: number): Partial<CardDetails> {
  const errors: Partial<CardDetails> = {};

  const digits = getDigits(card.number);
  if (digits.length < CARD_NUMBER_LENGTH) {
    errors.number = `Enter the ${CARD_NUMBER_LENGTH} digits on your card.`;
  } else if (!passesLuhnCheck(digits)) {
    errors.number = 'Check the card number for a typo.';
  }

  const [, month, year] = /^(0[1-9]|1[0-2])\/(\d{2})$/.exec(card.expiry) ?? [];
  if (!month || !year) {
    errors.expiry = 'Enter it as MM/YY.';
  } else if (Date.UTC(2000 + Number(year), Number(month)) <= now) {
    // Date.UTC counts months from 0, so this is the first day after the expiry month.
    errors.expiry = 'This card has expired.';
  }

  if (card.cvv.length < CVV_LENGTH) {
    errors.cvv = `Enter ${CVV_LENGTH} digits.`;
  }
  if (card.name.trim() === '') {
    errors.name = 'Enter the name on your card.';
  }
  return errors;
}
