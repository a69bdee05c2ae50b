import { getSignInIdentities } from '../../../backend/src/repositories/signInRecords';
import { setAdminClaim } from '../../../backend/src/services/admin/setAdminClaim';
import { hashIdentifier } from '../../../backend/src/services/auth/signInHashes';
import { createTestBackend, type TestBackend } from '../../support/backend/createTestBackend';

const signInSecret = 'a-sign-in-secret-for-this-test-only';

let backend: TestBackend;

beforeEach(() => {
  backend = createTestBackend();
});

const getClaims = async (userId: string) =>
  (await backend.context.auth.getUser(userId)).customClaims;

describe('setAdminClaim', () => {
  it('grants the claim to a sign-in identifier as it is typed', async () => {
    const { id: userId } = await backend.createSignedInUser();
    await getSignInIdentities(backend.context.firestore)
      .doc(hashIdentifier(signInSecret, 'asha@example.test'))
      .set({ userId });

    await setAdminClaim(backend.context, {
      account: ' Asha@Example.TEST ',
      isAdmin: true,
      signInSecret,
    });

    expect(await getClaims(userId)).toEqual({ admin: true });
  });

  it('revokes the claim of a uid without the secret', async () => {
    const admin = await backend.createAdmin();

    await setAdminClaim(backend.context, {
      account: admin.id,
      isAdmin: false,
      signInSecret: undefined,
    });

    expect(await getClaims(admin.id)).toEqual({ admin: false });
  });

  it('names an identifier that has never signed in', async () => {
    await expect(
      setAdminClaim(backend.context, { account: 'asha@example.test', isAdmin: true, signInSecret }),
    ).rejects.toThrow('asha@example.test has never signed in');
  });
});
