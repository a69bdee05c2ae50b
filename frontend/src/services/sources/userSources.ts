import type { OperatorProfile, User } from '@farelane/domain';

import { createDocumentSource } from './source';

export const getUserSource = (userId: string) =>
  createDocumentSource<User>(`users/${userId}`, { isPersisted: true });

export const getOperatorProfileSource = (operatorId: string) =>
  createDocumentSource<OperatorProfile>(`operatorProfiles/${operatorId}`, { isPersisted: true });
