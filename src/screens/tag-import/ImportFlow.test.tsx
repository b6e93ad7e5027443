import { act, fireEvent, screen } from '@testing-library/react-native';
import { strToU8 } from 'fflate';
import { createTestServices } from '../../../test/createTestServices';
import { buildConnection } from '../../../test/documentBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { planImport } from '../../services/tag-import/planImport';
import { ImportFlow } from './ImportFlow';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  usePreventRemove: jest.fn(),
}));
jest.mock('../../services/tag-import/planImport');
// Beside Node's Buffer, the library takes Expo's TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding.js', () => ({
  ...jest.requireActual('node:util'),
  getBOMEncoding: () => null,
  legacyHookDecode: (bytes) => Buffer.from(bytes).toString(),
}));

test('an answer that changes while the files are read cancels their preview', async () => {
  const bytes = strToU8('Name,Register,Type\nLevel,12,U16\n');
  const file = { name: 'map.csv', byteCount: bytes.length, readBytes: async () => bytes };
  const testServices = await createTestServices({
    fileExchange: { pickFiles: async () => [file] },
  });
  const { clock, i18n } = testServices;
  let finishPlan;
  jest.mocked(planImport).mockReturnValue(new Promise((resolve) => (finishPlan = resolve)));
  await renderScreen(
    <ImportFlow projectId="project" connection={buildConnection()} />,
    testServices,
  );
  for (const text of [i18n.t('tagImport.pick.action'), 'From 0', 'Preview', 'From 1']) {
    fireEvent.press(screen.getByText(text));
    await act(() => clock.advance(0));
  }
  finishPlan({ newRows: [], updates: [], missingTags: [], skippedRows: [] });
  await act(() => clock.advance(0));
  expect(screen.getByRole('radio', { name: /From 1/ })).toBeChecked();
});
