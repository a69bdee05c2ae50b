/** Every value that depends on the launch region. Amounts are in minor units (paise). */
export const region = {
  currency: 'INR',
  currencySymbol: '₹',
  locale: 'en-IN',
  timeZone: 'Asia/Kolkata',
  /** The zone has no daylight saving, and Hermes cannot resolve zone names without polyfills. */
  utcOffsetMinutes: 330,
  phoneCountry: 'IN',
  emergencyNumber: '112',
  /** Where a map opens while the phone's location is unknown. */
  defaultMapCentre: { lat: 12.9716, lng: 77.5946 },
  fareRates: {
    hatchback: { baseFare: 200_00, oneWayPerKm: 15_00, roundTripPerKm: 11_00 },
    sedan: { baseFare: 250_00, oneWayPerKm: 17_00, roundTripPerKm: 13_00 },
    suv: { baseFare: 400_00, oneWayPerKm: 22_00, roundTripPerKm: 17_00 },
    van: { baseFare: 900_00, oneWayPerKm: 32_00, roundTripPerKm: 24_00 },
  },
  /** Outstation operators bill a multi-day trip for at least this distance each day. */
  minBillableKmPerDay: 200,
  driverAllowancePerNight: 400_00,
} as const;
