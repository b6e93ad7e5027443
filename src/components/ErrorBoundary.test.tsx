import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Text } from 'react-native';
import { createI18n } from '../locales/createI18n';
import { ErrorBoundary } from './ErrorBoundary';

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');

test('a render error is shown, and "Try again" renders the screen again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let isBroken = true;
  function Content() {
    if (isBroken) throw new Error('render failed');
    return <Text>Recovered</Text>;
  }
  render(
    <I18nextProvider i18n={createI18n()}>
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    </I18nextProvider>,
  );
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Recovered')).toBeTruthy();
});
