// The theme, the navigation container, and what is shown above every screen.
import { OverlayProvider } from '@gluestack-ui/core/overlay/aria';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';
import { ConfirmationHost } from '../components/ConfirmationHost';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { SaveFailureBanner } from '../components/SaveFailureBanner';
import { ToastHost } from '../components/ToastHost';
import { useAppServices } from '../hooks/useAppServices';
import { useSetting } from '../hooks/useSetting';
import { TrustPromptHost } from '../screens/certificates/TrustPromptHost';
import { PinPromptHost } from '../screens/lock/PinPromptHost';
import { useLockedNavigationState } from '../screens/lock/useLockedNavigationState';
import { OrphanedReleaseSheet } from '../screens/panel/run/OrphanedReleaseSheet';
import { AcceptanceHost } from '../screens/project-files/AcceptanceHost';
import { UpgradeHost } from '../screens/upgrade/UpgradeHost';
import { darkColors, lightColors } from '../theme/tokens';
import { darkTheme, lightTheme, ThemeContext } from '../theme/useTheme';
import { RootStack } from './RootStack';

const NAVIGATION_THEMES = {
  light: {
    ...DefaultTheme,
    colors: { ...DefaultTheme.colors, background: lightColors.background },
  },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: darkColors.background } },
};

export function AppNavigation(): ReactElement {
  const { projects } = useAppServices();
  const lockedState = useLockedNavigationState();
  const systemScheme = useColorScheme();
  const themeSetting = useSetting('theme');
  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  return (
    <ThemeContext value={isDark ? darkTheme : lightTheme}>
      <ErrorBoundary>
        <NavigationContainer
          initialState={lockedState}
          theme={NAVIGATION_THEMES[isDark ? 'dark' : 'light']}
          onStateChange={() => void projects.flush()}
        >
          <OverlayProvider>
            <RootStack />
            <SaveFailureBanner />
            <AcceptanceHost />
            <ConfirmationHost />
            <OrphanedReleaseSheet />
            <TrustPromptHost />
            <UpgradeHost />
            <PinPromptHost />
          </OverlayProvider>
          <ToastHost />
        </NavigationContainer>
      </ErrorBoundary>
    </ThemeContext>
  );
}
