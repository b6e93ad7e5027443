// Renders one screen inside the providers of the app, without loading the other screens.
import { OverlayProvider } from '@gluestack-ui/core/overlay/aria';
import { NavigationContainer } from '@react-navigation/native';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { AppServicesContext } from '../src/hooks/useAppServices';
import type { createTestServices } from './createTestServices';

export async function renderScreen(
  element: ReactElement,
  { clock, i18n, services }: Awaited<ReturnType<typeof createTestServices>>,
): Promise<void> {
  render(
    <I18nextProvider i18n={i18n}>
      <AppServicesContext value={services}>
        <NavigationContainer>
          <OverlayProvider>{element}</OverlayProvider>
        </NavigationContainer>
      </AppServicesContext>
    </I18nextProvider>,
  );
  await act(() => clock.advance(0));
}
