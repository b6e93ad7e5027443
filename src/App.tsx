// The composition root: builds the services, then shows the app.
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { FailureScreen } from './components/FailureScreen';
import { AppServicesContext } from './hooks/useAppServices';
import { useAsyncResult } from './hooks/useAsyncResult';
import { createI18n } from './locales/createI18n';
import { selectLanguage } from './locales/languages';
import { AppNavigation } from './navigation/AppNavigation';
import type { AppDependencies } from './services/appDependencies';
import { createAppServices } from './services/createAppServices';
import { loadFonts } from './theme/loadFonts';

void SplashScreen.preventAutoHideAsync();

export function App({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const [translations] = useState(() =>
    createI18n(selectLanguage(dependencies.getPreferredLanguages())),
  );
  const start = useAsyncResult(
    useCallback(async () => {
      const [services] = await Promise.all([
        createAppServices(dependencies, translations),
        loadFonts(),
      ]);
      return services;
    }, [dependencies, translations]),
  );

  useEffect(() => {
    if (start.status !== 'loading') SplashScreen.hide();
  }, [start.status]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <I18nextProvider i18n={translations}>
            <StatusBar style="light" />
            {start.status === 'failed' && (
              <FailureScreen kind="start" error={start.error} onRetry={start.reload} />
            )}
            {start.status === 'loaded' && (
              <AppServicesContext value={start.value}>
                <AppNavigation />
              </AppServicesContext>
            )}
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
