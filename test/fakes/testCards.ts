export type TestCardOutcome = 'approve' | 'decline' | 'timeout' | 'chargeThenTimeout';

interface TestCard {
  number: string;
  token: string;
  outcome: TestCardOutcome;
  description: string;
}

/** The cards that the payment fake knows. Any future expiry date and any security code will do. */
export const TEST_CARDS = {
  approve: {
    number: '4242 4242 4242 4242',
    token: 'tok_approve',
    outcome: 'approve',
    description: 'Approved',
  },
  decline: {
    number: '4000 0000 0000 0002',
    token: 'tok_decline',
    outcome: 'decline',
    description: 'Declined',
  },
  timeout: {
    number: '4000 0000 0000 0119',
    token: 'tok_timeout',
    outcome: 'timeout',
    description: 'Times out, and nothing is charged',
  },
  chargeThenTimeout: {
    number: '4000 0000 0000 0259',
    token: 'tok_charge_then_timeout',
    outcome: 'chargeThenTimeout',
    description: 'Charged, but the reply times out',
  },
} as const satisfies Record<TestCardOutcome, TestCard>;

/** Stands in for a payment provider's tokenization. A number that is no test card is declined. */
export function tokenizeTestCard(cardNumber: string): string {
  const removeSeparators = (text: string) => text.replace(/\D/g, '');
  const card = Object.values(TEST_CARDS).find(
    ({ number }) => removeSeparators(number) === removeSeparators(cardNumber),
  );
  return (card ?? TEST_CARDS.decline).token;
}

export function getTestCardOutcome(cardToken: string): TestCardOutcome {
  return Object.values(TEST_CARDS).find(({ token }) => token === cardToken)?.outcome ?? 'decline';
}
