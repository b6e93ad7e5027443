import { buildDocument } from '../../test/documentBuilders';
import { FakeClock } from '../../test/FakeClock';
import { openTestDatabase } from '../../test/openTestDatabase';
import { renameProject } from '../domain/documentEdits';
import { ProjectRepository } from '../storage/ProjectRepository';
import { ProjectsStore } from './ProjectsStore';

const document = buildDocument({ project: { id: 'rig', name: 'Stored' } });

async function createProjects(prepareSql) {
  const database = await openTestDatabase();
  const repository = new ProjectRepository(database);
  await repository.save(document);
  await repository.save(buildDocument({ project: { id: 'other' } }));
  if (prepareSql) await database.run(prepareSql);
  const clock = new FakeClock();
  const projects = new ProjectsStore(repository, clock);
  await projects.loaded;
  return {
    clock,
    projects,
    repository,
    rename: (name) => projects.editProject('rig', (current) => renameProject(current, name)),
    getStoredName: async () => (await repository.load(['rig']))[0].document.project.name,
    getSaveState: () => projects.store.getState().saveStates.rig,
  };
}

test('an edit is saved 1 s after the last change', async () => {
  const { clock, rename, getStoredName } = await createProjects();
  rename('First');
  await clock.advance(900);
  rename('Second');
  await clock.advance(999);
  expect(await getStoredName()).toBe('Stored');
  await clock.advance(1);
  expect(await getStoredName()).toBe('Second');
});

test('continuous editing is saved after 5 s', async () => {
  const { clock, rename, getStoredName } = await createProjects();
  for (let editIndex = 0; editIndex < 10; editIndex += 1) {
    rename(`Edit ${editIndex}`);
    await clock.advance(500);
  }
  expect(await getStoredName()).toBe('Edit 9');
});

test('flush saves without a timer', async () => {
  const { projects, rename, getStoredName } = await createProjects();
  rename('Flushed');
  await projects.flush();
  expect(await getStoredName()).toBe('Flushed');
});

test('a failed save is shown, and retried', async () => {
  const { clock, repository, rename, getStoredName, getSaveState } = await createProjects();
  jest.spyOn(repository, 'save').mockRejectedValueOnce(new Error('disk full'));
  rename('Kept');
  await clock.advance(1000);
  expect(getSaveState()).toBe('Failed');
  await clock.advance(5000);
  expect([getSaveState(), await getStoredName()]).toEqual(['Saved', 'Kept']);
});

test('a project with unsaved edits is not replaced', async () => {
  const { projects, rename } = await createProjects();
  rename('Unsaved');
  await expect(projects.putProject(document)).rejects.toThrow('unsaved edits');
  expect(projects.getDocument('rig').project.name).toBe('Unsaved');
});

test('a pending autosave does not bring a deleted project back', async () => {
  const { clock, projects, repository, rename } = await createProjects();
  rename('Doomed');
  await projects.deleteProject('rig');
  await clock.advance(1000);
  expect(await repository.listIds()).toEqual(['other']);
});

test('an example cannot be edited', async () => {
  const { projects } = await createProjects();
  projects.setExamples([buildDocument({ project: { id: 'example', isExample: true } })]);
  expect(() => projects.editProject('example', (current) => current)).toThrow('not an editable');
});

describe('with an unreadable project', () => {
  const DAMAGE_SQL = "UPDATE projects SET json = 'x' WHERE id = 'rig'";

  test('the others still load', async () => {
    const { projects } = await createProjects(DAMAGE_SQL);
    expect(projects.listDocuments().map(({ project }) => project.id)).toEqual(['other']);
  });

  test('it is never overwritten', async () => {
    const { projects } = await createProjects(DAMAGE_SQL);
    await expect(projects.putProject(document)).rejects.toThrow('unreadable');
  });
});

test('more projects than one page holds all load', async () => {
  const repository = new ProjectRepository(await openTestDatabase());
  for (let index = 0; index < 30; index += 1) await repository.save(buildDocument());
  const projects = new ProjectsStore(repository, new FakeClock());
  await projects.loaded;
  expect(projects.listDocuments()).toHaveLength(30);
});

describe('when the read of one project fails', () => {
  async function createPartlyLoadedProjects() {
    const { clock, repository } = await createProjects();
    const load = repository.load.bind(repository);
    const failingLoad = jest
      .spyOn(repository, 'load')
      .mockImplementation((ids) =>
        ids.includes('other') ? Promise.reject(new Error('disk I/O error')) : load(ids),
      );
    const projects = new ProjectsStore(repository, clock);
    await expect(projects.loaded).rejects.toThrow('project read failed');
    failingLoad.mockRestore();
    const listNames = () => projects.listDocuments().map(({ project }) => project.name);
    return { projects, listNames };
  }

  test('the load fails, and the others are available', async () => {
    const { projects, listNames } = await createPartlyLoadedProjects();
    expect([projects.store.getState().loadState, listNames()]).toEqual(['Failed', ['Stored']]);
  });

  test('it is never overwritten', async () => {
    const { projects } = await createPartlyLoadedProjects();
    const replacement = buildDocument({ project: { id: 'other' } });
    await expect(projects.putProject(replacement)).rejects.toThrow('project read failed');
  });

  test('a retry adds it, and keeps the unsaved edits of the others', async () => {
    const { projects, listNames } = await createPartlyLoadedProjects();
    projects.editProject('rig', (current) => renameProject(current, 'Unsaved'));
    projects.retryLoad();
    await projects.loaded;
    expect(listNames()).toEqual(['Unsaved', 'Test rig']);
  });
});
