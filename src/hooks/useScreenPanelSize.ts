// The size of a panel that fills this screen in Runtime at 100%.
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TOP_BAR_HEIGHT } from '../components/TopBar';
import { clamp } from '../domain/geometry';
import { MAX_PANEL_SIZE, MIN_PANEL_SIZE, type Panel } from '../domain/panel';

export function useScreenPanelSize(): Pick<Panel, 'width' | 'height'> {
  const { width, height } = useWindowDimensions();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const fit = (size: number): number => clamp(Math.floor(size), MIN_PANEL_SIZE, MAX_PANEL_SIZE);
  return { width: fit(width - left - right), height: fit(height - top - bottom - TOP_BAR_HEIGHT) };
}
