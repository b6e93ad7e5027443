// One ViewportController for the life of a screen.
import { useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { INITIAL_VIEWPORT, ViewportController } from './ViewportController';

export function useViewportController(): ViewportController {
  const liveViewport = useSharedValue(INITIAL_VIEWPORT);
  return useState(() => new ViewportController(liveViewport))[0];
}
