import { exactPlaceSchema } from '@farelane/domain';

export const getAddressError = (address: string): string | undefined =>
  exactPlaceSchema.shape.address.safeParse(address).error?.issues[0]?.message;
