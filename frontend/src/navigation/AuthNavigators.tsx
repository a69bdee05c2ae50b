import { RoleSetupScreen } from '../screens/auth/RoleSetupScreen';
import { VerifyCodeScreen } from '../screens/auth/VerifyCodeScreen';
import { WelcomeScreen } from '../screens/auth/WelcomeScreen';
import { AppStack, screenOptions } from './appStack';

export function SignInNavigator() {
  return (
    <AppStack.Navigator screenOptions={screenOptions}>
      <AppStack.Screen name="Welcome" component={WelcomeScreen} />
      <AppStack.Screen name="VerifyCode" component={VerifyCodeScreen} />
    </AppStack.Navigator>
  );
}

export function SetupNavigator() {
  return (
    <AppStack.Navigator screenOptions={screenOptions}>
      <AppStack.Screen name="RoleSetup" component={RoleSetupScreen} />
    </AppStack.Navigator>
  );
}
