import './disableMetadataProbe';

import { FUNCTIONS_REGION } from '@farelane/domain';
import { onRequest } from 'firebase-functions/https';

import { createFunctions } from '../../backend/src/functions/createFunctions';
import { developmentGateways } from './gateways';

const functions = createFunctions(developmentGateways);

export const { requestCode, verifyCode, searchAddress, routeDistance, runCommand, serveSharePage } =
  functions;

/** The emulator fires no schedules, so a timer or a test requests each run over HTTP. */
export const processDeadlines = onRequest(
  { region: FUNCTIONS_REGION },
  async (_request, response) => {
    await functions.processDeadlines.run({ scheduleTime: new Date().toISOString() });
    response.sendStatus(204);
  },
);
