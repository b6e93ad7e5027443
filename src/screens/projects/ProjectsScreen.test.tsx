import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';
import { ProjectRepository } from '../../storage/ProjectRepository';
import { ProjectsScreen } from './ProjectsScreen';

async function renderAfterFailedLoad() {
  jest.spyOn(console, 'warn').mockImplementation(() => undefined);
  jest.spyOn(ProjectRepository.prototype, 'listIds').mockRejectedValueOnce(new Error('I/O error'));
  const testServices = await createTestServices();
  await renderScreen(<ProjectsScreen />, testServices);
  return testServices.services;
}

afterEach(() => jest.restoreAllMocks());

test('a failed load is shown until a retry succeeds', async () => {
  await renderAfterFailedLoad();
  expect(screen.getByText('Your projects could not be loaded')).toBeTruthy();
  await act(async () => fireEvent.press(screen.getByLabelText('Try again')));
  expect(screen.getByText('No projects yet')).toBeTruthy();
});

test('no project can be created while the stored ones cannot be counted', async () => {
  const { entitlements } = await renderAfterFailedLoad();
  expect(screen.queryByLabelText('New project')).toBeNull();
  await expect(entitlements.requestAccess({ kind: 'createProject' })).rejects.toThrow(
    'project read failed',
  );
});
