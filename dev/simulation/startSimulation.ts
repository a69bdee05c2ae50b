import type { MailGateway } from '../../backend/src/gateways/mailGateway';
import type { ServiceContext } from '../../backend/src/services/context';
import type { EmulatorPorts } from '../client/emulatorClient';
import type { Lifecycle } from '../runner/lifecycle';
import { startRepeatingTask } from '../runner/repeatingTask';
import { SIMULATED_OPERATORS, SIMULATED_RIDER } from '../seed/accounts';
import { acceptSimulatedQuotes, createTripFollower } from './bookSimulatedTrips';
import { driveSimulatedTrips } from './driveSimulatedTrips';
import { postSimulatedRequests } from './postSimulatedRequests';
import { sendSimulatedQuotes } from './sendSimulatedQuotes';
import { signInSimulatedUser } from './simulatedUser';

const STEP_INTERVAL_MS = 1500;

interface SimulationOptions {
  /** Only observes; every change goes through a callable or the rules. */
  context: ServiceContext;
  ports: EmulatorPorts;
  mail: MailGateway;
}

export async function startSimulation(
  lifecycle: Lifecycle,
  { context, ports, mail }: SimulationOptions,
): Promise<void> {
  const repeatStep = (runStep: () => Promise<void>) =>
    startRepeatingTask(lifecycle, 'simulation', STEP_INTERVAL_MS, runStep);

  for (const [index, account] of SIMULATED_OPERATORS.entries()) {
    const user = await signInSimulatedUser(lifecycle, ports, account.id);
    repeatStep(() => sendSimulatedQuotes(context, { user, account, index }));
    repeatStep(() => driveSimulatedTrips(context, user));
  }

  const rider = await signInSimulatedUser(lifecycle, ports, SIMULATED_RIDER.id);
  repeatStep(() => postSimulatedRequests(context, rider));
  repeatStep(() => acceptSimulatedQuotes(context, rider));
  repeatStep(createTripFollower(context, rider, mail));
}
