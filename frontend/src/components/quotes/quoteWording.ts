import {
  type Car,
  carTypeLabels,
  extraChargeLabels,
  formatAmount,
  formatCount,
  getCancellationPercent,
  hasExtraCharges,
  listExtraCharges,
  type MinorUnits,
  type OperatorSummary,
  type QuoteTerms,
} from '@farelane/domain';

import type { ColorRole } from '../../constants/theme';
import type { IconName } from '../ui/Icon';

interface TermDescription {
  icon: IconName;
  iconColor: ColorRole;
  title: string;
  detail: string;
}

/** Account deletion empties the name. */
export const getCompanyName = ({ companyName }: OperatorSummary): string =>
  companyName || 'Former operator';

export const formatCar = ({ carModel, carType }: Car): string =>
  `${carModel} · ${carTypeLabels[carType]}`;

/** "340 trips · 1% cancelled" */
export function formatReliability(operator: OperatorSummary): string {
  const cancellationPercent = getCancellationPercent(operator);
  return cancellationPercent === null
    ? 'No completed trips'
    : `${formatCount(operator.completedTripCount, 'trip')} · ${cancellationPercent}%\u00a0cancelled`;
}

/** "₹150 below" or "₹100 above"; null when the quote equals the offer. */
export function formatOfferDifference(price: MinorUnits, offer: MinorUnits): string | null {
  if (price === offer) return null;
  return `${formatAmount(Math.abs(price - offer))} ${price < offer ? 'below' : 'above'}`;
}

/** One line for each charge that is paid on the road: "Tolls extra, up to ₹320". */
export const formatExtraCharges = (terms: QuoteTerms): string[] =>
  listExtraCharges(terms).map(
    ({ kind, cap }) => `${extraChargeLabels[kind]} extra, up to ${formatAmount(cap)}`,
  );

function describeCharges(terms: QuoteTerms): TermDescription[] {
  if (!hasExtraCharges(terms)) {
    return [
      {
        icon: 'checkmark-circle-outline',
        iconColor: 'success',
        title: 'All inclusive',
        detail: 'Fuel, tolls, parking, permits and driver allowance',
      },
    ];
  }
  return formatExtraCharges(terms).map((title) => ({
    icon: 'add-circle-outline',
    iconColor: 'warning',
    title,
    detail: 'Paid on the road, on top of the fare',
  }));
}

export function describeRoundTrip({ roundTrip }: QuoteTerms): TermDescription | null {
  if (!roundTrip) return null;
  return {
    icon: 'repeat-outline',
    iconColor: 'secondaryText',
    title: `${roundTrip.includedKm} km included`,
    detail: roundTrip.carStaysWithRider ? 'Car stays throughout' : 'Car leaves between legs',
  };
}

export function describeTerms(terms: QuoteTerms): TermDescription[] {
  const roundTrip = describeRoundTrip(terms);
  return [...describeCharges(terms), ...(roundTrip ? [roundTrip] : [])];
}
