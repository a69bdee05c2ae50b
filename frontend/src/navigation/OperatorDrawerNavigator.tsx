import { createDrawerNavigator } from '@react-navigation/drawer';

import { OperatorMenu } from '../components/feed/OperatorMenu';
import { radii } from '../constants/theme';
import { createStyles } from '../hooks/useTheme';
import { OperatorHomeScreen } from '../screens/operator/OperatorHomeScreen';
import type { OperatorDrawerRoutes } from './routes';

const Drawer = createDrawerNavigator<OperatorDrawerRoutes>();

export function OperatorDrawerNavigator() {
  const styles = useStyles();
  return (
    <Drawer.Navigator
      drawerContent={(props) => <OperatorMenu {...props} />}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayAccessibilityLabel: 'Close menu',
      }}
    >
      <Drawer.Screen name="OperatorHome" component={OperatorHomeScreen} />
    </Drawer.Navigator>
  );
}

const useStyles = createStyles(({ colors }) => ({
  drawer: {
    borderTopRightRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
