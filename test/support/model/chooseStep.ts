import {
  CommandError,
  type CommandName,
  DAY_MS,
  durations,
  HOUR_MS,
  isAwaitingPickup,
  isCommandName,
  MINUTE_MS,
} from '@farelane/domain';

import { processDeadlines } from '../../../backend/src/services/deadlines/processDeadlines';
import { executeCommand } from '../../../backend/src/services/executeCommand';
import { accountModels } from './accountModels';
import { ADMIN_ID, type CommandModels, type StepContext } from './commandModel';
import { requestModels } from './requestModels';
import { tripModels } from './tripModels';

export interface Step {
  name: string;
  description: string;
  /** Resolves to "succeeded" or the reason of a refusal. Any other failure rejects. */
  execute(): Promise<string>;
}

const commandModels: CommandModels = { ...accountModels, ...requestModels, ...tripModels };
const commandNames = Object.keys(commandModels).filter(isCommandName);

const CLOCK_JUMPS_MS = [
  MINUTE_MS,
  MINUTE_MS,
  5 * MINUTE_MS,
  durations.paymentWindow,
  durations.paymentWindow,
  HOUR_MS,
  2 * HOUR_MS,
  3 * DAY_MS,
];

function pickWeighted<Item>({ pickItem }: StepContext, entries: [Item, number][]): Item {
  return pickItem(entries.flatMap(([item, weight]) => Array<Item>(weight).fill(item)));
}

function createCommandStep(
  { backend }: StepContext,
  name: CommandName,
  callerId: string,
  input: unknown,
): Step {
  const context = { ...backend.context, callerId, hasAdminClaim: callerId === ADMIN_ID };
  return {
    name,
    description: `${callerId} calls ${name} ${JSON.stringify(input)}`,
    execute: () =>
      executeCommand(context, name, input).then(
        () => 'succeeded',
        (error) => {
          if (error instanceof CommandError) return error.reason;
          throw error;
        },
      ),
  };
}

async function chooseSuitableCall(context: StepContext): Promise<Step> {
  const listCalls = (name: CommandName) =>
    commandModels[name].listCalls(context).filter(({ isSuitable }) => isSuitable);
  const names = commandNames.filter((name) => listCalls(name).length > 0);
  const name = pickWeighted(
    context,
    names.map((candidate) => [candidate, commandModels[candidate].weight]),
  );
  const { callerId, buildInput } = context.pickItem(listCalls(name));
  return createCommandStep(context, name, callerId, await buildInput());
}

/** Any command on any of its documents, sometimes by another user. */
async function chooseArbitraryCall(context: StepContext): Promise<Step> {
  const { users, pickItem } = context;
  const listCalls = (name: CommandName) => [...commandModels[name].listCalls(context)];
  const name = pickItem(commandNames.filter((candidate) => listCalls(candidate).length > 0));
  const { callerId, buildInput } = pickItem(listCalls(name));
  const actualCallerId = pickItem([callerId, callerId, pickItem(users).id]);
  return createCommandStep(context, name, actualCallerId, await buildInput());
}

function createEnvironmentStep(name: string, argument: string, performAction: () => unknown): Step {
  return {
    name,
    description: `${name} ${argument}`,
    async execute() {
      await performAction();
      return 'succeeded';
    },
  };
}

function chooseClockJump({ backend, trips, now, pickItem }: StepContext): Step {
  // Past a pickup time, the refund rules for a late driver and an absent rider apply.
  const pickupJumpsMs = trips
    .filter(isAwaitingPickup)
    .map(({ pickupAt }) => Math.max(0, pickupAt - now) + durations.riderAbsentGrace);
  const jumpMs = pickItem(
    pickupJumpsMs.length > 0 ? pickItem([CLOCK_JUMPS_MS, pickupJumpsMs]) : CLOCK_JUMPS_MS,
  );
  return createEnvironmentStep('advanceClock', `${jumpMs} ms`, () => backend.clock.advance(jumpMs));
}

function chooseDeadlineRun({ backend }: StepContext): Step {
  return createEnvironmentStep('processDeadlines', '', () => processDeadlines(backend.context));
}

function choosePaymentFault({ backend, pickItem }: StepContext): Step {
  const method = pickItem(['charge', 'refund', 'refund', 'findCharge'] as const);
  const fault = pickItem(['requestLost', 'replyLost'] as const);
  return createEnvironmentStep('injectPaymentFault', `${method} ${fault}`, () =>
    backend.payment.injectFault(method, fault),
  );
}

function choosePushFault({ backend, pickItem }: StepContext): Step {
  const isFailing = pickItem([true, false]);
  return createEnvironmentStep('setPushFailing', String(isFailing), () =>
    backend.push.setFailing(isFailing),
  );
}

/** `previousStep` may be chosen again, as after a double tap or a lost reply. */
export async function chooseStep(context: StepContext, previousStep?: Step): Promise<Step> {
  const chooseStepOfKind = pickWeighted<(context: StepContext) => Step | Promise<Step>>(context, [
    [chooseSuitableCall, 66],
    [chooseArbitraryCall, 14],
    [() => previousStep ?? chooseSuitableCall(context), 5],
    [chooseClockJump, 5],
    [chooseDeadlineRun, 5],
    [choosePaymentFault, 4],
    [choosePushFault, 1],
  ]);
  return chooseStepOfKind(context);
}
