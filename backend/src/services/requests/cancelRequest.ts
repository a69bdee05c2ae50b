import type { CommandHandler } from '../context';
import { runUnitOfWork } from '../unitOfWork';
import { closeRequest } from './closeRequest';
import { assertRequestOpen, readOwnRequest } from './requestGuards';

export const cancelRequest: CommandHandler<'cancelRequest'> = (context, { requestId }) =>
  runUnitOfWork(context, async (unit) => {
    const request = await readOwnRequest(unit, context.callerId, requestId);
    if (request.status === 'cancelled') return null;
    assertRequestOpen(request, unit.now);
    await closeRequest(unit, requestId, 'cancelled');
    return null;
  });
