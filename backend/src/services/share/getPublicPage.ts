import { isShareLinkExpired } from '@farelane/domain';

import type { ServiceContext } from '../context';
import { loadSharedTrip } from './loadSharedTrip';
import { renderExpiredPage, renderNotFoundPage } from './messagePages';
import { renderDeleteAccountPage } from './renderDeleteAccountPage';
import { renderTripPage } from './renderTripPage';

interface PublicPage {
  status: 200 | 404 | 410;
  body: string;
}

/** `path` is "/share/{token}" through Hosting, "/{token}" when called directly, or "/delete-account". */
export async function getPublicPage(
  { collections, getNow }: Pick<ServiceContext, 'collections' | 'getNow'>,
  path: string,
): Promise<PublicPage> {
  const pageName = path.replace(/^\/(share\/)?|\/$/g, '');
  if (pageName === 'delete-account') return { status: 200, body: renderDeleteAccountPage() };

  const sharedTrip = await loadSharedTrip(collections, pageName);
  if (!sharedTrip) return { status: 404, body: renderNotFoundPage() };

  const now = getNow();
  if (isShareLinkExpired(sharedTrip.trip, now)) return { status: 410, body: renderExpiredPage() };
  return { status: 200, body: renderTripPage(sharedTrip, now) };
}
