// Outlines, handles, guides and the marquee. They are in screen points, so zoom does not scale them.
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { toScreenPoint, toScreenRect } from '../../../canvas/viewport';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { getHandlePoint, HANDLES } from '../../../designer/transform';
import { calculateBounds, type Rect } from '../../../domain/geometry';
import { useObservable } from '../../../hooks/useObservable';
import { radius, spacing } from '../../../theme/tokens';
import { createThemedStyles } from '../../../theme/useTheme';
import { CanvasHint } from './CanvasHint';
import type { DesignerProps } from './designer';
import { useRevealSelection } from './useRevealSelection';
import { useSelectedWidgets } from './useSelectedWidgets';

const HANDLE_SIZE = 16;
const GUIDE_COLOR = '#ec4899';
const READOUT_OFFSET = 36;

export function SelectionOverlay({ designer }: DesignerProps): ReactElement {
  const { ui, viewportController } = designer;
  const styles = useStyles();
  const viewport = useObservable(viewportController.viewport);
  const canvasSize = useObservable(viewportController.canvasSize);
  const previewRects = useObservable(designer.previewRects);
  const drag = useObservable(ui.drag);
  const widgets = useSelectedWidgets(designer).map((widget) => ({
    ...widget,
    ...previewRects.get(widget.id),
  }));
  useRevealSelection(designer);

  const movableWidgets = widgets.filter((widget) => !widget.isLocked);
  const bounds =
    movableWidgets.length > 0 && !drag?.marquee ? calculateBounds(movableWidgets) : null;

  function getBoxStyle(rect: Rect): { left: number; top: number; width: number; height: number } {
    const { x, y, w, h } = toScreenRect(viewport, rect);
    return { left: x, top: y, width: w, height: h };
  }

  return (
    <>
      {drag?.guides.map(({ axis, position }) => {
        const { x, y } = toScreenPoint(viewport, { x: position, y: position });
        const line =
          axis === 'x'
            ? { left: x - 0.5, top: 0, width: 1, height: canvasSize.h }
            : { left: 0, top: y - 0.5, width: canvasSize.w, height: 1 };
        return <View key={axis + position} testID="guide" style={[styles.guide, line]} />;
      })}
      {widgets.map((widget) => (
        <View
          key={widget.id}
          testID="selected-widget"
          style={[styles.outline, widget.isLocked && styles.locked, getBoxStyle(widget)]}
        >
          {widget.isLocked && (
            <View style={styles.lock}>
              <Icon name="lock" size={12} color="surface" />
            </View>
          )}
        </View>
      ))}
      {bounds && <View testID="selection" style={[styles.bounds, getBoxStyle(bounds)]} />}
      {bounds &&
        HANDLES.map((handle, index) => {
          const { x, y } = toScreenPoint(viewport, getHandlePoint(bounds, handle));
          return <View key={index} testID="handle" style={[styles.handle, { left: x, top: y }]} />;
        })}
      {bounds && drag?.readout && (
        <View
          style={[
            styles.readout,
            {
              left: Math.max(getBoxStyle(bounds).left, spacing.xs),
              top: Math.max(getBoxStyle(bounds).top - READOUT_OFFSET, spacing.xs),
            },
          ]}
        >
          <AppText variant="label" color="onTopBar">
            {drag.readout === 'size' ? `${bounds.w} × ${bounds.h}` : `${bounds.x}, ${bounds.y}`}
          </AppText>
        </View>
      )}
      {drag?.marquee && <View style={[styles.marquee, getBoxStyle(drag.marquee)]} />}
      <CanvasHint designer={designer} />
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  guide: { position: 'absolute', backgroundColor: GUIDE_COLOR },
  outline: { position: 'absolute', borderWidth: 1, borderColor: colors.selection },
  locked: { borderWidth: 2, borderStyle: 'dashed', alignItems: 'flex-end' },
  lock: { padding: 3, backgroundColor: colors.selection },
  bounds: { position: 'absolute', borderWidth: 2, borderColor: colors.selection },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    margin: -HANDLE_SIZE / 2,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.selection,
    backgroundColor: '#ffffff',
  },
  readout: {
    position: 'absolute',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.badge,
    backgroundColor: colors.topBar,
  },
  marquee: {
    position: 'absolute',
    borderWidth: 1,
    borderColor: colors.selection,
    backgroundColor: `${colors.selection}22`,
  },
}));
