import type { Firestore } from 'firebase/firestore';

import { type Caller, callers } from './rulesEnvironment';

export type Operation = (firestore: Firestore, uid: string) => Promise<unknown>;

/** Every caller that a row does not list must be denied. */
export type AccessRow = [title: string, allowedCallers: readonly Caller[], run: Operation];

export const signedInCallers = callers.filter((caller) => caller !== 'signedOut');
export const riders: Caller[] = ['rider', 'otherRider'];
export const approvedOperators: Caller[] = ['losingOperator', 'winningOperator'];
export const operators: Caller[] = ['pendingOperator', 'suspendedOperator', ...approvedOperators];
