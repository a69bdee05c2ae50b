import { durations } from '@farelane/domain';

import { SAMPLE_NOW } from '../../support/builders/samples';
import { createShareScenario } from './createShareScenario';

test.each(['/share/{token}', '/share/{token}/', '/share/{token}?utm_source=chat', '/{token}'])(
  'serves the trip at %s',
  async (path) => {
    const { origin, shareToken } = await createShareScenario();

    const response = await fetch(origin + path.replace('{token}', shareToken));

    expect(await response.text()).toContain('KA 01 AB 1234');
  },
);

test.each([
  ['an unknown token', 'a'.repeat(22)],
  ['no token', ''],
  ['a short token', 'abc'],
  ['a very long token', 'a'.repeat(2000)],
  ['a token with a slash', `${'a'.repeat(22)}/private/secrets`],
  ['a token with markup', `${'a'.repeat(22)}%3Cb%3E`],
  ['an id that Firestore reserves', `__${'a'.repeat(22)}__`],
])('answers %s with the 404 page', async (_title, token) => {
  const { origin } = await createShareScenario();

  const response = await fetch(`${origin}/share/${token}`);

  expect(response.status).toBe(404);
  expect(await response.text()).toContain('This link doesn’t work');
});

describe.each(['completed', 'cancelled'] as const)('a %s trip', (status) => {
  async function fetchAfterEnd(elapsedMs: number) {
    const { clock, shareUrl } = await createShareScenario({ status, endedAt: SAMPLE_NOW });
    clock.advance(elapsedMs);
    return fetch(shareUrl);
  }

  test('is served until an hour after its end', async () => {
    expect((await fetchAfterEnd(durations.shareLinkAfterEnd - 1)).status).toBe(200);
  });

  test('gets the 410 page from then on', async () => {
    const response = await fetchAfterEnd(durations.shareLinkAfterEnd);

    expect(response.status).toBe(410);
    expect(await response.text()).toContain('This link has expired');
  });
});

test('forbids caching, referrers and indexing', async () => {
  const { shareUrl } = await createShareScenario();

  const { headers } = await fetch(shareUrl);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': 'noindex',
  });
});

test('allows only the hashed script and stylesheet', async () => {
  const { shareUrl } = await createShareScenario();

  const { headers } = await fetch(shareUrl);

  expect(headers.get('content-security-policy')).toMatch(
    /^default-src 'none'; style-src 'sha256-[^']+'; script-src 'sha256-[^']+';/,
  );
});

test.each([
  ['HEAD', 200],
  ['POST', 405],
  ['DELETE', 405],
])('answers %s with %i', async (method, expectedStatus) => {
  const { shareUrl } = await createShareScenario();

  expect((await fetch(shareUrl, { method })).status).toBe(expectedStatus);
});

test('answers with the 503 page when the database fails', async () => {
  const { collections, shareUrl } = await createShareScenario();
  jest.spyOn(collections, 'getPings').mockImplementation(() => {
    throw new Error('Firestore is unavailable');
  });

  const response = await fetch(shareUrl);

  expect(response.status).toBe(503);
  expect(await response.text()).toContain('We can’t load this trip');
});

test('serves the account deletion instructions', async () => {
  const { origin } = await createShareScenario();

  const response = await fetch(`${origin}/delete-account`);

  expect(await response.text()).toContain('Delete your Farelane account');
});
