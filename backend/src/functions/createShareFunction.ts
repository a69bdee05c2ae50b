import { type HttpsOptions, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

import type { ServiceContext } from '../services/context';
import { getErrorStack } from '../services/getErrorStack';
import { getPublicPage } from '../services/share/getPublicPage';
import { renderUnavailablePage } from '../services/share/messagePages';
import { pageHeaders } from '../services/share/renderDocument';

const ALLOWED_METHODS = ['GET', 'HEAD'];

/** Serves the pages that need no sign-in: a shared trip, and how to delete an account. */
export function createShareFunction(options: HttpsOptions, getContext: () => ServiceContext) {
  return onRequest(options, async (request, response) => {
    response.set(pageHeaders);
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', ')).status(405).end();
      return;
    }
    try {
      const { status, body } = await getPublicPage(getContext(), request.path);
      response.status(status).send(body);
    } catch (error) {
      // The path holds the share token, so it stays out of the log.
      logger.error('Share page failed', {
        stack: getErrorStack(error),
      });
      response.status(503).send(renderUnavailablePage());
    }
  });
}
