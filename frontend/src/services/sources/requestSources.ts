import type { TripRequest } from '@farelane/domain';

import { createDocumentSource } from './source';

export const getRequestSource = (requestId: string) =>
  createDocumentSource<TripRequest>(`requests/${requestId}`);
