// One finger on a running panel. Only a momentary button writes before the finger lifts, so a pinch
// or pan that starts on a control writes nothing.
import type { CanvasTouch, TouchSession } from '../../../canvas/canvasTouch';
import type { Clock } from '../../../domain/clock';
import { clamp, containsPoint, type Point } from '../../../domain/geometry';
import type { MomentaryPress } from '../../../runtime/runtimeSession';
import type { Widget, WidgetOf } from '../../../widgets/definitions';
import type { ControlAction } from '../../../widgets/widgetDefinition';
import { isControl, requiresConfirmation } from '../../../widgets/widgetOperations';
import type { ControlCommands } from './ControlCommands';
import type { WidgetStatuses } from './WidgetStatuses';

export const ARM_DELAY_MS = 120;
/** In screen points. */
const MIN_CONTROL_SIZE = 24;
const THUMB_GRAB_DISTANCE = 28;

export interface ControlTouchContext {
  /** From back to front. */
  widgets: readonly Widget[];
  zoom: number;
  clock: Clock;
  commands: ControlCommands;
  statuses: WidgetStatuses;
}

function toWidgetPoint(widget: Widget, { panelPoint }: CanvasTouch): Point {
  return { x: panelPoint.x - widget.x, y: panelPoint.y - widget.y };
}

/** A label lets touches through. Any other widget hides the controls behind it. */
function findTouchedWidget(widgets: readonly Widget[], point: Point): Widget | undefined {
  return widgets.findLast((widget) => widget.type !== 'label' && containsPoint(widget, point));
}

function isTooSmall(widget: Widget, zoom: number): boolean {
  const segmentCount = widget.type === 'selector' ? widget.props.states.length : 1;
  return Math.min(widget.w / segmentCount, widget.h) * zoom < MIN_CONTROL_SIZE;
}

function createTapSession(onTap: () => void): TouchSession {
  return { onUp: onTap, onCancel: () => undefined };
}

/** A tap writes only what it meant when the finger came down: Stop must not turn into Start. */
function finishTap(
  widget: Widget,
  point: Point,
  startAction: ControlAction | null,
  commands: ControlCommands,
): void {
  const action = commands.resolveAction(widget, point);
  const isWrite = action?.kind === 'write' || action?.kind === 'toggle';
  if (isWrite && (startAction?.kind !== action.kind || startAction.value !== action.value)) {
    commands.refuse({ key: 'run.confirmation.stateChanged' });
  } else {
    commands.activate(widget, point);
  }
}

function startMomentarySession(widget: Widget, context: ControlTouchContext): TouchSession {
  let isArmed = false;
  let press: MomentaryPress | null = null;
  const cancelArming = context.clock.setTimer(ARM_DELAY_MS, () => {
    isArmed = true;
    press = context.commands.press(widget);
  });
  const release = (): void => {
    cancelArming();
    press?.release();
  };
  return {
    allowsOtherFingers: true,
    onCancel: release,
    onUp() {
      release();
      if (!isArmed) context.commands.activate(widget);
    },
  };
}

/** Only a sideways drag of the thumb slides. Any other drag pans. */
function startSliderSession(
  widget: WidgetOf<'slider'>,
  start: CanvasTouch,
  { commands, statuses, zoom }: ControlTouchContext,
): TouchSession {
  const startPoint = toWidgetPoint(widget, start);
  let isDragged = false;
  let dragValue: number | undefined;

  /** Undefined while the slider is hatched, which it can become in the middle of a drag. */
  function getValueAt(x: number): number | undefined {
    const action = commands.resolveAction(widget, { x, y: startPoint.y });
    return action?.kind === 'slide' ? action.value : undefined;
  }

  function isOnThumb(): boolean {
    const value = commands.getValue(widget)?.value;
    if (typeof value !== 'number') return false;
    const { min, max } = widget.props;
    const thumbValue = clamp(value, min, max);
    const grabDistance = THUMB_GRAB_DISTANCE / zoom;
    const tolerance = widget.props.step / 2;
    const lowValue = getValueAt(startPoint.x - grabDistance) ?? Infinity;
    const highValue = getValueAt(startPoint.x + grabDistance) ?? -Infinity;
    return thumbValue >= lowValue - tolerance && thumbValue <= highValue + tolerance;
  }

  const clearDragValue = (): void => statuses.update(widget.id, { dragValue: undefined });
  return {
    claimDrag({ screenPoint }) {
      const deltaX = Math.abs(screenPoint.x - start.screenPoint.x);
      const deltaY = Math.abs(screenPoint.y - start.screenPoint.y);
      return deltaX > deltaY && isOnThumb() && !commands.getBlockReason(widget);
    },
    onMove(touch) {
      isDragged = true;
      dragValue = getValueAt(toWidgetPoint(widget, touch).x);
      statuses.update(widget.id, { dragValue });
    },
    onUp() {
      if (!isDragged) {
        commands.activate(widget, startPoint);
      } else if (dragValue === undefined || getValueAt(startPoint.x) === undefined) {
        clearDragValue();
        commands.refuse({ key: 'widgets.refusals.stateUnknown' });
      } else {
        void commands.slide(widget, dragValue).then(clearDragValue);
      }
    },
    onCancel: clearDragValue,
  };
}

function addPressedLook(
  widget: Widget,
  session: TouchSession,
  statuses: WidgetStatuses,
): TouchSession {
  statuses.addFingers(widget.id, 1);
  return {
    ...session,
    onUp(touch) {
      session.onUp(touch);
      statuses.addFingers(widget.id, -1);
    },
    onCancel() {
      session.onCancel();
      statuses.addFingers(widget.id, -1);
    },
  };
}

export function startControlTouch(
  touch: CanvasTouch,
  context: ControlTouchContext,
): TouchSession | null {
  const { commands, statuses } = context;
  const widget = findTouchedWidget(context.widgets, touch.panelPoint);
  if (!widget || (isControl(widget) && commands.isDoubleTapGuardActive())) return null;
  if (isControl(widget) && isTooSmall(widget, context.zoom)) {
    return createTapSession(() => commands.refuse({ key: 'run.zoomIn' }));
  }
  const point = toWidgetPoint(widget, touch);
  const action = commands.resolveAction(widget, point);
  let session = createTapSession(() => finishTap(widget, point, action, commands));
  if (!action || action.kind === 'openTrend') return session;
  if (widget.type === 'slider') session = startSliderSession(widget, touch, context);
  else if (action.kind === 'momentary' && !requiresConfirmation(widget)) {
    session = startMomentarySession(widget, context);
  }
  return addPressedLook(widget, session, statuses);
}
