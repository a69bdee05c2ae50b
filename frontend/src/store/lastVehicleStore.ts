import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const lastVehicleSchema = z.object({ plate: z.string(), driverName: z.string() });
export type LastVehicle = z.infer<typeof lastVehicleSchema>;

/** The car and driver that this phone last sent, which the next quote preselects. */
export const useLastVehicleStore = createPersistedStore<LastVehicle>({
  name: 'lastVehicle',
  scope: 'account',
  schema: lastVehicleSchema,
  initialState: { plate: '', driverName: '' },
});
