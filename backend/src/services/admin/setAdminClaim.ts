import { parseIdentifier } from '@farelane/domain';

import { getSignInIdentities } from '../../repositories/signInRecords';
import { hashIdentifier } from '../auth/signInHashes';
import type { ServiceContext } from '../context';

interface AdminClaimChange {
  /** An e-mail address or phone number that has signed in, or a uid. */
  account: string;
  isAdmin: boolean;
  /** Needed unless `account` is a uid, because identifiers are stored only as HMACs. */
  signInSecret: string | undefined;
}

async function findUserId(
  firestore: ServiceContext['firestore'],
  { account, signInSecret }: AdminClaimChange,
): Promise<string> {
  const identifier = parseIdentifier(account);
  if (identifier === null) return account;
  if (!signInSecret) throw new Error('SIGN_IN_SECRET is required to look up an identifier');

  const identities = getSignInIdentities(firestore);
  const identity = await identities.doc(hashIdentifier(signInSecret, identifier.value)).get();
  const userId = identity.data()?.userId;
  if (userId) return userId;
  throw new Error(`${identifier.value} has never signed in, or SIGN_IN_SECRET is incorrect`);
}

/** For the `grant:admin` script; no command calls it. Returns the account's uid. */
export async function setAdminClaim(
  { auth, firestore }: Pick<ServiceContext, 'auth' | 'firestore'>,
  change: AdminClaimChange,
): Promise<string> {
  const { uid, customClaims } = await auth.getUser(await findUserId(firestore, change));
  await auth.setCustomUserClaims(uid, { ...customClaims, admin: change.isAdmin });
  return uid;
}
