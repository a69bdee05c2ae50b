import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { setAdminClaim } from '../src/services/admin/setAdminClaim';

const USAGE = 'Usage: npm run grant:admin -- --project PROJECT_ID [--revoke] EMAIL|PHONE|UID';

async function grantAdmin(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { project: { type: 'string' }, revoke: { type: 'boolean', default: false } },
    allowPositionals: true,
  });
  const [account] = positionals;
  if (!values.project || !account || positionals.length > 1) throw new Error(USAGE);

  // Uses Application Default Credentials.
  const app = initializeApp({ projectId: values.project });
  const uid = await setAdminClaim(
    { auth: getAuth(app), firestore: getFirestore(app) },
    { account, isAdmin: !values.revoke, signInSecret: process.env.SIGN_IN_SECRET },
  );
  console.log(
    values.revoke
      ? `Revoked the admin claim of user ${uid}.`
      : `Granted the admin claim to user ${uid}. It applies from their next sign-in.`,
  );
}

grantAdmin().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
