import type { RequestDetails, TripRequest } from '@farelane/domain';

import { createDocumentSource } from './source';

export const getRequestSource = (requestId: string) =>
  createDocumentSource<TripRequest>(`requests/${requestId}`);

export const getRequestDetailsSource = (requestId: string) =>
  createDocumentSource<RequestDetails>(`requests/${requestId}/private/details`);
