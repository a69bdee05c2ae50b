import { coordinatesSchema, limits, type LocationPing } from '@farelane/domain';
import { z } from 'zod';

import { createPersistedStore } from './persistedStore';

const pingSchema = coordinatesSchema.extend({
  tripId: z.string(),
  deviceId: z.string(),
  heading: z.number().nullable(),
  at: z.int(),
});

/** The pings that the server has not acknowledged, oldest first. */
export const usePingBuffer = createPersistedStore<{ pings: LocationPing[] }>({
  name: 'pingBuffer',
  scope: 'account',
  schema: z.object({ pings: z.array(pingSchema) }),
  initialState: { pings: [] },
});

export const getBufferedPings = (): LocationPing[] => usePingBuffer.getState().pings;

/** A full buffer drops its oldest ping. */
export function bufferPing(ping: LocationPing): void {
  const pings = [...getBufferedPings(), ping].sort((first, second) => first.at - second.at);
  usePingBuffer.setState({ pings: pings.slice(-limits.maxBufferedPings) });
}

export function removeBufferedPing(ping: LocationPing): void {
  usePingBuffer.setState({ pings: getBufferedPings().filter((other) => other !== ping) });
}
