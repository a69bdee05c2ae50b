import { formatAmount, formatItinerary, type RequestPreview } from '@farelane/domain';

/** "₹2,800 for Koramangala to Mysore Palace, Sat 16 Jan, 1:30 PM" */
export const formatOffer = (request: RequestPreview, price = request.proposedPrice): string =>
  `${formatAmount(price)} for ${formatItinerary(request)}`;
