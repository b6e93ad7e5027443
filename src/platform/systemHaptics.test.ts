import { impactAsync } from 'expo-haptics';
import { flushPromises } from '../../test/FakeClock';
import { systemHaptics } from './systemHaptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(() => Promise.reject(new Error('no vibrator'))),
  ImpactFeedbackStyle: { Medium: 'medium' },
}));

test('a press asks for an impact, and survives a device without a vibrator', async () => {
  systemHaptics.play('press');
  await flushPromises();
  expect(impactAsync).toHaveBeenCalledWith('medium');
});
