export interface LedgerEntry {
  idempotencyKey: string;
  tripId: string;
  amount: number;
  currency: string;
  status: 'charged' | 'declined';
  refunds: { idempotencyKey: string; amount: number }[];
}

/** Holds the payment fake's charges, by payment reference. */
export interface LedgerStore {
  getEntry(ref: string): Promise<LedgerEntry | null>;
  /** Atomically replaces an entry with the result of `update`, and returns that result. */
  updateEntry(
    ref: string,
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
    getEntry: async (ref) => entries.get(ref) ?? null,
    async updateEntry(ref, update) {
      const entry = update(entries.get(ref) ?? null);
      entries.set(ref, entry);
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
