import {
  type CarType,
  clampNumber,
  getBillableKm,
  getFareGuide,
  getQuotePriceRange,
  getRequestStatus,
  isInServiceArea,
  type QuoteTerms,
  roundToPriceStep,
  toCoordinates,
  type TripRequest,
} from '@farelane/domain';

import type { ServiceContext } from '../../backend/src/services/context';
import { readDocuments } from '../../backend/src/repositories/typedReferences';
import { type SeedOperator, SIMULATED_RIDER } from '../seed/accounts';
import { getSecondsSince, type SimulatedUser } from './simulatedUser';

interface SimulatedOperator {
  user: SimulatedUser;
  account: SeedOperator;
  /** Its position among the simulated operators, which varies its delay and price. */
  index: number;
}

const PRICE_RATIOS = [1.04, 0.94, 1.12];
const SECONDS_BETWEEN_QUOTES = 2.5;
/** An offer under this share of the fare guide is declined as too low. */
const MIN_OFFER_RATIO = 0.6;

const modelByCarType: Record<Exclude<CarType, 'sedan'>, string> = {
  hatchback: 'Maruti Swift',
  suv: 'Toyota Innova Crysta',
  van: 'Force Traveller',
};

function buildQuote({ account, index }: SimulatedOperator, request: TripRequest) {
  const { carType, proposedPrice } = request;
  const { min, max } = getQuotePriceRange(proposedPrice);
  const priceRatio = PRICE_RATIOS[index] ?? 1;
  const price = clampNumber(roundToPriceStep(proposedPrice * priceRatio), min, max);
  const terms: QuoteTerms = {
    extraCaps: priceRatio < 1 ? { tolls: roundToPriceStep(price / 10) } : {},
    roundTrip:
      request.tripType === 'round'
        ? { carStaysWithRider: true, includedKm: getBillableKm(request) }
        : null,
  };
  const carModel = carType === 'sedan' ? account.car.carModel : modelByCarType[carType];
  return {
    ...account.car,
    requestId: request.id,
    driverName: account.driverName,
    carType,
    carModel,
    price,
    terms,
  };
}

async function answerRequest(
  { firestore, collections }: ServiceContext,
  operator: SimulatedOperator,
  request: TripRequest,
) {
  const { user, account } = operator;
  const [profile, quote, decline] = await readDocuments(
    firestore,
    collections.operatorProfiles.doc(user.id),
    collections.getQuotes(request.id).doc(user.id),
    collections.getDeclines(request.id).doc(user.id),
  );
  if (profile?.status !== 'approved' || quote || decline) return;

  // The operator moves to the rider, so that a request from any city gets quotes.
  if (!isInServiceArea(request.pickup, profile)) {
    const area = {
      serviceCentre: toCoordinates(request.pickup),
      serviceCentreLabel: request.pickup.label,
    };
    await user.run('updateOperatorProfile', { ...account.profile.operator, ...area });
  }
  if (request.proposedPrice < getFareGuide(request).suggested * MIN_OFFER_RATIO) {
    await user.run('declineRequest', { requestId: request.id, reason: 'priceTooLow' });
  } else {
    await user.run('sendQuote', buildQuote(operator, request));
  }
}

/** Leaves the simulated rider's requests to the people who try the operator's side. */
export async function sendSimulatedQuotes(
  context: ServiceContext,
  operator: SimulatedOperator,
): Promise<void> {
  const { docs } = await context.collections.requests.where('status', '==', 'open').get();
  for (const request of docs.map((snapshot) => snapshot.data())) {
    const isDue =
      getSecondsSince(request.createdAt) > (operator.index + 1) * SECONDS_BETWEEN_QUOTES;
    if (
      isDue &&
      request.riderId !== SIMULATED_RIDER.id &&
      getRequestStatus(request, Date.now()) === 'open'
    ) {
      await answerRequest(context, operator, request);
    }
  }
}
