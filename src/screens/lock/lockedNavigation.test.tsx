import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { BackHandler } from 'react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildDocument, buildPanel } from '../../../test/documentBuilders';
import { AppServicesContext } from '../../hooks/useAppServices';
import { AppNavigation } from '../../navigation/AppNavigation';

const mockCanvas = { hasFault: false, navigation: null };

// A canvas that can crash, and that hands out the navigation object of its screen.
jest.mock('../../canvas/PanelCanvas', () => ({
  PanelCanvas() {
    mockCanvas.navigation = jest.requireActual('@react-navigation/native').useNavigation();
    if (mockCanvas.hasFault) throw new Error('render fault');
    return null;
  },
}));

// Tag import's decoder sees Node's Buffer here, and so takes Expo's TextDecoder for a complete one.
jest.mock('@exodus/bytes/encoding.js', () => ({}));

async function renderLockedApp() {
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  const { clock, i18n, services } = await createTestServices();
  const document = buildDocument({ project: { id: 'a' }, panels: [buildPanel()] });
  await services.projects.putProject(document);
  render(
    <I18nextProvider i18n={i18n}>
      <AppServicesContext value={services}>
        <AppNavigation />
      </AppServicesContext>
    </I18nextProvider>,
  );
  const runAction = (action) => act(async () => (await action(), clock.advance(0)));
  await runAction(() => undefined);
  await runAction(() => fireEvent.press(screen.getByLabelText('Open Test rig')));
  await runAction(() => fireEvent.press(screen.getByLabelText('Run')));
  await runAction(() => services.operatorLock.lock('a', '2580'));
  const pressHardwareBack = () => addBackListener.mock.lastCall[1]();
  const listRouteNames = () => mockCanvas.navigation.getState().routes.map(({ name }) => name);
  return { listRouteNames, pressHardwareBack, runAction };
}

afterEach(() => jest.restoreAllMocks());

test("Android's back button asks for the PIN", async () => {
  const { listRouteNames, pressHardwareBack, runAction } = await renderLockedApp();
  await runAction(pressHardwareBack);
  expect(screen.getByText('Enter the PIN')).toBeTruthy();
  expect(listRouteNames()).toEqual(['Tabs', 'Project', 'Panel']);
});

test('a retry after a crash opens the locked panel again', async () => {
  const { listRouteNames, runAction } = await renderLockedApp();
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  mockCanvas.hasFault = true;
  await runAction(() => mockCanvas.navigation.setParams({ mode: 'run' }));
  mockCanvas.hasFault = false;
  await runAction(() => fireEvent.press(screen.getByLabelText('Try again')));
  expect(listRouteNames()).toEqual(['Tabs', 'Panel']);
  await runAction(() => fireEvent.press(screen.getByLabelText('Back')));
  expect(screen.getByText('Enter the PIN')).toBeTruthy();
});

test('a screen that is pushed above the panel does not show', async () => {
  const { runAction } = await renderLockedApp();
  await runAction(() => mockCanvas.navigation.push('AlarmForm', { projectId: 'a' }));
  expect(screen.getByText('This screen needs the PIN.')).toBeTruthy();
  expect(screen.queryByText('New alarm')).toBeNull();
});

test('the design mode parameter does not open the Designer', async () => {
  const { runAction } = await renderLockedApp();
  await runAction(() => mockCanvas.navigation.setParams({ mode: 'design' }));
  expect(screen.getByLabelText('Menu')).toBeTruthy();
});
