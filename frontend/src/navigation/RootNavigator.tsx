import { useLiveData } from '../hooks/useLiveData';
import { OperatorProfileContext, UserContext } from '../hooks/useUser';
import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { getOperatorProfileSource, getUserSource } from '../services/sources/userSources';
import { useAccountStore } from '../store/accountStore';
import { AdminNavigator } from './AdminNavigator';
import { SetupNavigator, SignInNavigator } from './AuthNavigators';
import { NavigationRoot } from './NavigationRoot';
import { OperatorNavigator } from './OperatorNavigator';
import { RiderNavigator } from './RiderNavigator';

/** The account selects one navigator. Each has its own key, so that no history crosses accounts. */
export function RootNavigator() {
  const account = useAccountStore((state) => state.account);
  if (!account) {
    return (
      <NavigationRoot key="signIn">
        <SignInNavigator />
      </NavigationRoot>
    );
  }
  if (account.isAdmin) {
    return (
      <NavigationRoot key="admin">
        <AdminNavigator />
      </NavigationRoot>
    );
  }
  return <MemberNavigator key={account.userId} userId={account.userId} />;
}

function MemberNavigator({ userId }: { userId: string }) {
  const user = useLiveData(getUserSource(userId));
  const isOperator = user.data?.role === 'operator';
  const profile = useLiveData(isOperator ? getOperatorProfileSource(userId) : null);

  if (user.data === undefined) return <AccountLoadingScreen loadable={user} />;
  if (user.data === null) {
    return (
      <NavigationRoot key="setup">
        <SetupNavigator />
      </NavigationRoot>
    );
  }
  if (user.data.deletedAt !== null) return <AccountLoadingScreen loadable={user} isDeleted />;
  if (isOperator && !profile.data) return <AccountLoadingScreen loadable={profile} />;
  return (
    <UserContext value={user.data}>
      <OperatorProfileContext value={profile.data ?? null}>
        <NavigationRoot>{isOperator ? <OperatorNavigator /> : <RiderNavigator />}</NavigationRoot>
      </OperatorProfileContext>
    </UserContext>
  );
}
