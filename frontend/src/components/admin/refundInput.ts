import {
  type FieldErrors,
  formatAmount,
  type MinorUnits,
  normalizeDigits,
  parseAmount,
} from '@farelane/domain';

/** Reads a refund as typed. Unlike a price, it may be blank or zero. Null if it is not an amount. */
export function parseRefund(text: string): MinorUnits | null {
  return /^[₹\s]*(0+([.,]0*)?)?\s*$/.test(normalizeDigits(text)) ? 0 : parseAmount(text);
}

export function validateRefund(text: string, refundableAmount: MinorUnits): FieldErrors {
  const amount = parseRefund(text);
  if (amount === null) return { refundText: 'Enter the refund in digits, like 500' };
  return amount > refundableAmount
    ? { refundText: `At most ${formatAmount(refundableAmount)} can be refunded` }
    : {};
}

/** Ends a button's label, so that the amount is on the control that commits it. */
export function formatRefundClause(text: string): string {
  const amount = parseRefund(text);
  return amount ? `and refund ${formatAmount(amount)}` : 'without a refund';
}
