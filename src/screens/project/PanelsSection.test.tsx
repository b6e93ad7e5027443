import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { buildDocument, buildPanel } from '../../../test/documentBuilders';
import { renderScreen } from '../../../test/renderScreen';
import { ProjectBusyError } from '../../services/acceptance/AcceptanceService';
import { PanelsSection } from './PanelsSection';

jest.mock('./ProjectTopBar', () => ({ ProjectTopBar: () => null }));

test('a revision waits while the form of a panel is open', async () => {
  const testServices = await createTestServices();
  const { clock, i18n, services } = testServices;
  const panel = buildPanel();
  const document = buildDocument({ panels: [panel] });
  await services.projects.putProject(document);
  await renderScreen(<PanelsSection document={document} />, testServices);
  for (const name of [i18n.t('actions.moreFor', { name: panel.name }), i18n.t('panels.edit')]) {
    fireEvent.press(screen.getByRole('button', { name }));
    await act(() => clock.advance(0));
  }
  const revision = { ...document, panels: [{ ...panel, width: 1200 }] };
  await expect(services.acceptance.applyDocument(revision, document)).rejects.toThrow(
    ProjectBusyError,
  );
});
