import type { OperatorProfile, User } from '@farelane/domain';
import { createContext, use } from 'react';

export const UserContext = createContext<User | null>(null);
export const OperatorProfileContext = createContext<OperatorProfile | null>(null);

/** The signed-in rider or operator, kept current. */
export function useUser(): User {
  const user = use(UserContext);
  if (!user) throw new Error('useUser was called outside the rider and operator navigators');
  return user;
}

export function useOperatorProfile(): OperatorProfile {
  const profile = use(OperatorProfileContext);
  if (!profile) throw new Error('useOperatorProfile was called outside the operator navigator');
  return profile;
}
