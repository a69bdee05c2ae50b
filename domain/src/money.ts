import { limits } from './limits';
import { region } from './region';
import { normalizeDigits } from './text';

/** An integer number of paise. */
export type MinorUnits = number;

export const MINOR_UNITS_PER_MAJOR = 100;

const CURRENCY_MARKS = /^(₹|rs\.?|inr)|(₹|rs\.?|inr|rupees?)?(\/-)?$/g;
// A comma before exactly three final digits groups; one before one or two is a decimal comma.
const AMOUNT_PATTERN = /^(\d+|\d{1,3}(?:,\d{2,3})*,\d{3})(?:[.,](\d{1,2})|\.)?$/;

function parseUnboundedAmount(text: string): MinorUnits | null {
  const compactText = normalizeDigits(text).toLowerCase().replace(/\s/g, '');
  const [, whole, fraction = ''] =
    AMOUNT_PATTERN.exec(compactText.replace(CURRENCY_MARKS, '')) ?? [];
  if (whole === undefined) return null;
  return Number(whole.replace(/,/g, '')) * MINOR_UNITS_PER_MAJOR + Number(fraction.padEnd(2, '0'));
}

/** Reads a price as people type it. Returns null unless it is above zero and within the limit. */
export function parseAmount(text: string): MinorUnits | null {
  const amount = parseUnboundedAmount(text);
  return amount !== null && amount > 0 && amount <= limits.maxAmount ? amount : null;
}

/** The reason that `parseAmount` rejects `text`, in the user's words, or undefined if it is valid. */
export function getAmountError(text: string): string | undefined {
  if (parseAmount(text) !== null) return undefined;
  if (text.trim() === '') return 'Enter a price';
  const amount = parseUnboundedAmount(text);
  if (amount === 0 || text.trim().startsWith('-')) return 'The price must be more than zero';
  if (amount !== null) return `The price can be at most ${formatAmount(limits.maxAmount)}`;
  if (/\.\d{3,}\s*$/.test(text)) return 'Use at most two digits after the decimal point';
  return 'Enter the price in digits, like 2800';
}

const wholeFormat = new Intl.NumberFormat(region.locale, { maximumFractionDigits: 0 });
const fractionFormat = new Intl.NumberFormat(region.locale, { minimumFractionDigits: 2 });

/** "2,800" or "1,250.50": the text of a price field. */
export function formatAmountDigits(amount: MinorUnits): string {
  const numberFormat = amount % MINOR_UNITS_PER_MAJOR === 0 ? wholeFormat : fractionFormat;
  return numberFormat.format(amount / MINOR_UNITS_PER_MAJOR);
}

/** "₹2,800", "₹1,250.50" or "−₹300" */
export const formatAmount = (amount: MinorUnits): string =>
  `${amount < 0 ? '−' : ''}${region.currencySymbol}${formatAmountDigits(Math.abs(amount))}`;

/** The increment of a price's − and + buttons, which grows with the price. */
export function getPriceStep(amount: MinorUnits): MinorUnits {
  if (amount < 2_000_00) return 50_00;
  return amount < 10_000_00 ? 100_00 : 500_00;
}

export function roundToPriceStep(amount: MinorUnits): MinorUnits {
  const step = getPriceStep(amount);
  return Math.max(step, Math.round(amount / step) * step);
}
