import { coordinatesSchema, limits, type OperatorDetails } from '@farelane/domain';
import { z } from 'zod';

/** An operator's details as typed, valid or not. */
export const businessValuesSchema = z.object({
  companyName: z.string(),
  licenceNo: z.string(),
  serviceCentre: coordinatesSchema.nullable(),
  serviceCentreLabel: z.string(),
  serviceRadiusKm: z.number(),
  lateRefundPercent: z.number(),
});
export type BusinessValues = z.infer<typeof businessValuesSchema>;

export const emptyBusinessValues: BusinessValues = {
  companyName: '',
  licenceNo: '',
  serviceCentre: null,
  serviceCentreLabel: '',
  serviceRadiusKm: limits.defaultServiceRadiusKm,
  lateRefundPercent: limits.defaultLateRefundPercent,
};

/** Drops every other field, since `operatorDetailsSchema` is strict. */
export const toBusinessValues = (source: BusinessValues | OperatorDetails): BusinessValues =>
  businessValuesSchema.parse(source);
