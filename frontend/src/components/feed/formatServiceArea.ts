import type { OperatorProfile } from '@farelane/domain';

export const formatServiceArea = (profile: OperatorProfile): string =>
  `Within ${profile.serviceRadiusKm} km of ${profile.serviceCentreLabel}`;
