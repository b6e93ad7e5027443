import { OverlayProvider } from '@gluestack-ui/core/overlay/aria';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { createTestServices } from '../../test/createTestServices';
import { AppServicesContext } from '../hooks/useAppServices';
import { ConfirmationHost } from './ConfirmationHost';
import { NameSheet } from './NameSheet';

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');

async function renderFormSheet() {
  const { clock, i18n, services } = await createTestServices();
  const onClose = jest.fn();
  render(
    <I18nextProvider i18n={i18n}>
      <AppServicesContext value={services}>
        <OverlayProvider>
          <NameSheet
            title="Rename"
            initialName=""
            submitLabel="Save"
            onSubmit={jest.fn()}
            onClose={onClose}
          />
          <ConfirmationHost />
        </OverlayProvider>
      </AppServicesContext>
    </I18nextProvider>,
  );
  return { clock, onClose };
}

async function pressButton(name: string) {
  await act(async () => {
    fireEvent.press(screen.getByRole('button', { name }));
  });
}

async function dismissWithTypedText() {
  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'Pumps'));
  await pressButton('Dismiss');
}

test('a form without typed text is dismissed at once', async () => {
  const { onClose } = await renderFormSheet();
  await pressButton('Dismiss');
  expect(onClose).toHaveBeenCalled();
});

test('a form keeps its typed text if the user keeps editing', async () => {
  const { onClose } = await renderFormSheet();
  await dismissWithTypedText();
  await pressButton('Keep editing');
  expect(onClose).not.toHaveBeenCalled();
  expect(screen.getByDisplayValue('Pumps')).toBeTruthy();
});

test('a destructive confirmation ignores the second half of a double tap', async () => {
  const { clock, onClose } = await renderFormSheet();
  await dismissWithTypedText();
  await pressButton('Discard');
  expect(onClose).not.toHaveBeenCalled();

  await act(() => clock.advance(300));
  await pressButton('Discard');
  expect(onClose).toHaveBeenCalled();
});
