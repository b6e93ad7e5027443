// Brings the widget of an alarm into view, and rings it for a moment.
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { toScreenRect } from '../../canvas/viewport';
import type { ViewportController } from '../../canvas/ViewportController';
import type { Rect } from '../../domain/geometry';
import { useAppServices } from '../../hooks/useAppServices';
import { useObservable } from '../../hooks/useObservable';
import { radius } from '../../theme/tokens';
import { createThemedStyles } from '../../theme/useTheme';

const HIGHLIGHT_MS = 3000;
const RING_OFFSET = 7;

interface WidgetHighlightProps {
  rect: Rect;
  controller: ViewportController;
  /** Must keep its identity between renders. */
  onEnd(): void;
}

export function WidgetHighlight({ rect, controller, onEnd }: WidgetHighlightProps): ReactElement {
  const { clock } = useAppServices();
  const styles = useStyles();
  const { x, y, w, h } = toScreenRect(useObservable(controller.viewport), rect);
  useEffect(() => {
    controller.revealRect(rect);
    return clock.setTimer(HIGHLIGHT_MS, onEnd);
  }, [clock, controller, onEnd, rect]);
  const size = { width: w + 2 * RING_OFFSET, height: h + 2 * RING_OFFSET };
  return (
    <View
      testID="widget-highlight"
      style={[styles.ring, size, { left: x - RING_OFFSET, top: y - RING_OFFSET }]}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  ring: {
    position: 'absolute',
    borderWidth: 4,
    borderColor: colors.selection,
    borderRadius: radius.card + RING_OFFSET,
  },
}));
