// Narrows the canvas by the width of a dock at its side, which is positioned absolutely.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DesignerProps } from './designer';
import { SIDE_DOCK_WIDTHS } from './designerLayout';
import { useDockContent } from './useDockContent';

export function DockSpacer({
  designer,
  layout,
}: DesignerProps & { layout: keyof typeof SIDE_DOCK_WIDTHS }): ReactElement | null {
  const { right } = useSafeAreaInsets();
  const isOpen = useDockContent(designer, layout) !== null;
  return isOpen ? <View style={{ width: SIDE_DOCK_WIDTHS[layout] + right }} /> : null;
}
