// Makes an empty panel that fits this screen and theme.
import { DARK_PANEL_BACKGROUND, LIGHT_PANEL_BACKGROUND, type Panel } from '../domain/panel';
import { useTheme } from '../theme/useTheme';
import { useAppServices } from './useAppServices';
import { useScreenPanelSize } from './useScreenPanelSize';

export function useBlankPanel(): (name: string) => Panel {
  const { createId } = useAppServices();
  const size = useScreenPanelSize();
  const background = useTheme().isDark ? DARK_PANEL_BACKGROUND : LIGHT_PANEL_BACKGROUND;
  return (name) => ({ id: createId(), name, ...size, background, widgets: [] });
}
