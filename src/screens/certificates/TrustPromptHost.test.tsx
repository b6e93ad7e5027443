import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { renderScreen } from '../../../test/renderScreen';
import { DOUBLE_TAP_GUARD_MS } from '../../domain/doubleTapGuard';
import { TrustPromptHost } from './TrustPromptHost';

test('a double tap on Trust does not trust the next server too', async () => {
  const testServices = await createTestServices();
  const { clock, services } = testServices;
  const addCertificate = jest.spyOn(services.security.trustStore, 'add').mockResolvedValue();
  const certificate = { thumbprint: 'ab'.repeat(20), validFromMs: 0, validUntilMs: 0 };
  for (const host of ['first', 'second']) {
    void services.security.requestTrust({ host, port: 4840 }, certificate);
  }
  await renderScreen(<TrustPromptHost />, testServices);
  for (const elapsedMs of [DOUBLE_TAP_GUARD_MS, 100]) {
    await act(() => clock.advance(elapsedMs));
    fireEvent.press(screen.getByRole('button', { name: 'Trust' }));
    await act(() => clock.advance(0));
  }
  expect(addCertificate.mock.calls).toEqual([[{ host: 'first', port: 4840 }, certificate]]);
});
