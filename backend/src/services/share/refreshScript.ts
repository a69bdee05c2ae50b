import { SECOND_MS } from '@farelane/domain';

export const REFRESH_INTERVAL_MS = 4 * SECOND_MS;
const REFRESH_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Runs in the visitor's browser. It fetches the page again and replaces only the nodes that
 * changed, which keeps the scroll position, the selection and a screen reader's position.
 */
export const refreshScript = `
const hasSameShape = (first, second) =>
  first.cloneNode().isEqualNode(second.cloneNode()) &&
  first.childNodes.length === second.childNodes.length;

function patchNode(current, next) {
  if (!hasSameShape(current, next)) return current.replaceWith(next);
  [...next.childNodes].forEach((child, index) => patchNode(current.childNodes[index], child));
}

async function refreshPage() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(${REFRESH_TIMEOUT_MS}) });
  if (![200, 404, 410].includes(response.status)) throw new Error('HTTP ' + response.status);
  const nextDocument = new DOMParser().parseFromString(await response.text(), 'text/html');
  const focusedId = document.activeElement.id;
  patchNode(document.getElementById('page'), nextDocument.getElementById('page'));
  document.title = nextDocument.title;
  if (focusedId) document.getElementById(focusedId)?.focus({ preventScroll: true });
}

let isRefreshing = false;

async function refreshIfVisible() {
  if (isRefreshing || document.hidden || !document.querySelector('.refreshable')) return;
  isRefreshing = true;
  const hasFailed = await refreshPage().then(() => false, () => true);
  document.body.classList.toggle('offline', hasFailed);
  isRefreshing = false;
}

setInterval(refreshIfVisible, ${REFRESH_INTERVAL_MS});
document.addEventListener('visibilitychange', refreshIfVisible);
`;
