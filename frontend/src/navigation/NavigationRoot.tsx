import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { useTheme } from '../hooks/useTheme';

export function NavigationRoot({ children }: { children: ReactNode }) {
  const { isDark, colors } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      background: colors.background,
      card: colors.surface,
      primary: colors.primary,
    },
  };
  return (
    <NavigationContainer
      theme={theme}
      onReady={() => void hideAsync()}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
