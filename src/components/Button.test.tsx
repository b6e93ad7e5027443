import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from './Button';

jest.mock('@expo/vector-icons/MaterialIcons', () => 'MaterialIcons');

test('a press is ignored until the promise of the previous press has settled', async () => {
  let resolveSave;
  const save = jest.fn(() => new Promise((resolve) => (resolveSave = resolve)));
  render(<Button label="Save" onPress={save} />);

  fireEvent.press(screen.getByRole('button'));
  fireEvent.press(screen.getByRole('button'));
  expect(save).toHaveBeenCalledTimes(1);

  await act(async () => resolveSave());
  fireEvent.press(screen.getByRole('button'));
  expect(save).toHaveBeenCalledTimes(2);
});
