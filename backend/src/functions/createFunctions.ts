import { CommandError, FUNCTIONS_REGION, isCommandName } from '@farelane/domain';
import { onSchedule } from 'firebase-functions/scheduler';

import type { Gateways } from '../gateways/gateways';
import type { ServiceContext } from '../services/context';
import { processDeadlines } from '../services/deadlines/processDeadlines';
import { executeCommand } from '../services/executeCommand';
import { estimateRoute } from '../services/places/estimateRoute';
import { searchPlaces } from '../services/places/searchPlaces';
import { createCallable, requireSignIn } from './createCallable';
import { createServiceContext } from './createServiceContext';
import { createShareFunction } from './createShareFunction';
import { createSignInFunctions } from './createSignInFunctions';

// `maxInstances` caps the bill; each instance serves 80 calls at once.
const options = { region: FUNCTIONS_REGION, memory: '512MiB', maxInstances: 20 } as const;

export function createFunctions(gateways: Gateways) {
  let context: ServiceContext | undefined;
  // Created on first use: the CLI loads this module without credentials to discover the functions.
  const getContext = (): ServiceContext => (context ??= createServiceContext(gateways));

  return {
    ...createSignInFunctions(options, getContext),

    searchAddress: createCallable(
      'searchAddress',
      options,
      ({ query, referenceLocation }, request) => {
        requireSignIn(request);
        return {
          places: searchPlaces({ query, referenceLocation: referenceLocation ?? undefined }),
        };
      },
    ),

    routeDistance: createCallable('routeDistance', options, ({ pickup, dropoff }, request) => {
      requireSignIn(request);
      return estimateRoute(pickup, dropoff);
    }),

    runCommand: createCallable('runCommand', options, ({ commandName, input }, request) => {
      const { uid, token } = requireSignIn(request);
      if (!isCommandName(commandName)) {
        throw new CommandError(
          'unknownCommand',
          `Unknown commandName ${JSON.stringify(commandName)}`,
        );
      }
      const commandContext = {
        ...getContext(),
        callerId: uid,
        hasAdminClaim: token.admin === true,
      };
      return executeCommand(commandContext, commandName, input ?? {});
    }),

    serveSharePage: createShareFunction(options, getContext),

    processDeadlines: onSchedule(
      { ...options, maxInstances: 1, schedule: 'every 1 minutes', timeoutSeconds: 300 },
      async () => {
        await processDeadlines(getContext());
      },
    ),
  };
}
