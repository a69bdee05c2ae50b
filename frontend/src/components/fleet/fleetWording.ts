import { type Car, carTypeLabels, seatCountByCarType } from '@farelane/domain';

/** "KA 01 AB 1234 · Sedan · 4 seats" */
export const formatCarDetails = ({ plate, carType }: Car): string =>
  `${plate} · ${carTypeLabels[carType]} · ${seatCountByCarType[carType]}\u00a0seats`;

export const appendBookedNote = (detail: string, isBooked: boolean): string =>
  isBooked ? `${detail}\nBooked at this time` : detail;
