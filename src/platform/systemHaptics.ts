// Haptic feedback, through expo-haptics.
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';
import type { HapticKind, Haptics } from '../services/devicePorts';

const EFFECTS: Record<HapticKind, () => Promise<void>> = {
  press: () => impactAsync(ImpactFeedbackStyle.Medium),
  snap: () => selectionAsync(),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const systemHaptics: Haptics = {
  // A device without a vibrator rejects, and the action that asked for feedback goes on.
  play: (kind) => void Promise.allSettled([EFFECTS[kind]()]),
};
