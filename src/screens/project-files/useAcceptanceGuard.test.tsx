import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildConnection, buildDocument, buildTag } from '../../../test/documentBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { ConnectionFormScreen } from '../connections/ConnectionFormScreen';
import { DuplicateTagsForm } from '../tags/DuplicateTagsForm';

// It needs a navigator, and has no part in saving.
jest.mock('../../hooks/useDiscardGuard', () => ({ useDiscardGuard: () => () => undefined }));

const tag = buildTag({ name: 'Pump1', access: 'ReadWrite' });
const connection = buildConnection({ id: 'plc', tags: [tag] });
const opcUaConnection = buildConnection({ id: 'server', protocol: 'OpcUa', port: 4840 });
const document = buildDocument({
  project: { id: 'project' },
  connections: [connection, opcUaConnection],
});

async function renderInImportedProject(element) {
  const testServices = await createTestServices();
  await testServices.services.acceptance.applyDocument(document, undefined);
  await renderScreen(element, testServices);
  return testServices.services;
}

function renderConnectionForm(params) {
  const route = { params: { projectId: 'project', ...params } };
  const navigation = { goBack: jest.fn() };
  return renderInImportedProject(<ConnectionFormScreen route={route} navigation={navigation} />);
}

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));

test('saving a duplicate of an unaccepted connection opens the review instead', async () => {
  const { acceptance, projects } = await renderConnectionForm({
    connectionId: 'plc',
    isCopy: true,
  });
  fireEvent.changeText(screen.getByLabelText('Port'), '503');
  await press('Save');
  expect(projects.getDocument('project')).toBe(document);
  expect(acceptance.promptedProjectId.get()).toBe('project');
});

test('the duplicate is saved once the review is accepted', async () => {
  const { acceptance, projects } = await renderConnectionForm({
    connectionId: 'plc',
    isCopy: true,
  });
  await act(() => acceptance.accept(document));
  fireEvent.changeText(screen.getByLabelText('Port'), '503');
  await press('Save');
  expect(projects.getDocument('project').connections).toHaveLength(3);
});

test('duplicating an unaccepted tag opens the review instead', async () => {
  const { acceptance, projects } = await renderInImportedProject(
    <DuplicateTagsForm
      document={document}
      connection={connection}
      tags={[tag]}
      onDone={jest.fn()}
    />,
  );
  fireEvent.changeText(screen.getByLabelText('In names, replace'), '1');
  fireEvent.changeText(screen.getByLabelText('New name part'), '2');
  fireEvent.changeText(screen.getByLabelText('Address offset'), '1');
  await press('Add 1 tag');
  expect(projects.getDocument('project')).toBe(document);
  expect(acceptance.promptedProjectId.get()).toBe('project');
});

test('Find endpoints does not contact an unaccepted host', async () => {
  const { acceptance, security } = await renderConnectionForm({ connectionId: 'server' });
  const findEndpoints = jest.spyOn(security, 'findEndpoints');
  await press('Find endpoints');
  expect(findEndpoints).not.toHaveBeenCalled();
  expect(acceptance.promptedProjectId.get()).toBe('project');
});
