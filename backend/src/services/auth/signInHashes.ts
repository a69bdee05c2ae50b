import { createHmac } from 'node:crypto';

const computeHmac = (secret: string, message: string): string =>
  createHmac('sha256', secret).update(message).digest('hex');

/** `identifier` is the normalised value that `parseIdentifier` returns. */
export const hashIdentifier = (secret: string, identifier: string): string =>
  computeHmac(secret, `identifier:${identifier}`);

export const hashOrigin = (secret: string, origin: string): string =>
  computeHmac(secret, `origin:${origin}`);

export const hashCode = (secret: string, challengeId: string, code: string): string =>
  computeHmac(secret, `code:${challengeId}:${code}`);
