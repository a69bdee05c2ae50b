export interface LedgerEntry {
  idempotencyKey: string;
  tripId: string;
  amount: number;
  currency: string;
  status: 'charged' | 'declined';
  refunds: { idempotencyKey: string; amount: number }[];
}

/** Holds the payment fake's charges, by idempotency key. */
export interface LedgerStore {
  getEntry(idempotencyKey: string): Promise<LedgerEntry | null>;
  /** Atomically replaces an entry with the result of `update`, and returns that result. */
  updateEntry(
    idempotencyKey: string,
    update: (entry: LedgerEntry | null) => LedgerEntry,
  ): Promise<LedgerEntry>;
}

interface MemoryLedgerStore extends LedgerStore {
  /** The charges that took money, oldest first. */
  listCharges(tripId: string): LedgerEntry[];
}

export function createMemoryLedgerStore(): MemoryLedgerStore {
  const entries = new Map<string, LedgerEntry>();
  return {
    getEntry: async (idempotencyKey) => entries.get(idempotencyKey) ?? null,
    async updateEntry(idempotencyKey, update) {
      const entry = update(entries.get(idempotencyKey) ?? null);
      entries.set(idempotencyKey, entry);
      return entry;
    },
    listCharges: (tripId) =>
      [...entries.values()].filter(
        (entry) => entry.tripId === tripId && entry.status === 'charged',
      ),
  };
}

export function getRefundedAmount({ refunds }: LedgerEntry): number {
  return refunds.reduce((total, refund) => total + refund.amount, 0);
}
