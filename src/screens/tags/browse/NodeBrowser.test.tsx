import { screen } from '@testing-library/react-native';
import { createTestServices } from '../../../../test/createTestServices';
import { buildConnection } from '../../../../test/documentBuilders';
import { renderScreen } from '../../../../test/renderScreen';
import { NodeBrowser } from './NodeBrowser';

jest.mock('../../../hooks/useDiscardGuard', () => ({ useDiscardGuard: jest.fn() }));

test('the nodes of a device say when their values are simulated', async () => {
  const testServices = await createTestServices();
  const { runtime } = testServices;
  const connection = buildConnection({ protocol: 'Logix' });
  const tag = { name: 'Level', address: 'Level', dataType: 'Int16' };
  const nodes = [{ id: 'Level', name: 'Level', hasChildren: false, tag }];
  runtime.openBrowser = () => ({ browse: async () => nodes, close: jest.fn() });
  await runtime.simulation.setSimulating('project', connection.id, true);
  await renderScreen(<NodeBrowser projectId="project" connection={connection} />, testServices);
  expect(screen.getByText(/values are simulated/)).toBeTruthy();
});
