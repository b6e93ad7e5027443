// A running panel without its screen: fingers go through the real router, controls and runtime.
import { TouchRouter } from '../src/canvas/TouchRouter';
import type { Protocol } from '../src/domain/connection';
import { indexTags } from '../src/domain/documentQueries';
import type { Tag } from '../src/domain/tag';
import { ControlCommands } from '../src/screens/panel/run/ControlCommands';
import { startControlTouch } from '../src/screens/panel/run/startControlTouch';
import { WidgetStatuses } from '../src/screens/panel/run/WidgetStatuses';
import { buildTags, createTestRuntime, startTestSession } from './createTestRuntime';
import { buildConnection, buildDocument, buildPanel, buildWidget } from './documentBuilders';

const TAGS: Record<string, Partial<Tag>> = {
  motor: { dataType: 'Bool' },
  fan: { dataType: 'Bool' },
  permit: { dataType: 'Bool' },
  speed: { dataType: 'Int16' },
  exponent: { dataType: 'Int16' },
  power: { dataType: 'Int16', scaleFactorTagId: 'exponent' },
  batch: { dataType: 'String', stringLength: 4 },
  locked: { dataType: 'Bool', access: 'Read' },
};

/** Widget n is 248 x 80 at y = 100 n, unless its fields say otherwise. */
export async function startTestPanel(
  widgetFields: Record<string, unknown>[],
  { zoom = 1, testRuntime = createTestRuntime(), protocol = 'ModbusTcp' as Protocol } = {},
) {
  const widgets = widgetFields.map((fields, index) =>
    buildWidget({ x: 0, y: index * 100, w: 248, h: 80, ...fields }),
  );
  const connections = [buildConnection({ protocol, tags: buildTags(TAGS) })];
  const document = buildDocument({ panels: [buildPanel({ widgets })], connections });
  const run = await startTestSession(document, testRuntime);
  const { clock, session } = run;
  const messageKeys: string[] = [];
  const openedPanelIds: string[] = [];
  const statuses = new WidgetStatuses();
  const commands = new ControlCommands(session, clock, indexTags(connections), {
    haptics: { play: () => undefined },
    showMessage: ({ key }) => messageKeys.push(key),
    openPanel: (panelId) => openedPanelIds.push(panelId),
    openTrend: () => undefined,
  });
  const router = new TouchRouter(clock, () => undefined);
  router.setTouchHandler((touch) =>
    startControlTouch(touch, { widgets, zoom, clock, commands, statuses }),
  );

  let sequenceId = 0;
  const createTouch = (x: number, y: number) => ({
    panelPoint: { x, y },
    screenPoint: { x: x * zoom, y: y * zoom },
  });
  /** Finger 0 starts a new sequence. */
  function press(x = 40, y = 40, fingerId = 0) {
    if (fingerId === 0) sequenceId += 1;
    let touch = createTouch(x, y);
    router.handleDown(sequenceId, fingerId, touch);
    return {
      moveTo: (nextX: number, nextY = y) =>
        router.handleMove(fingerId, (touch = createTouch(nextX, nextY))),
      lift: () => router.handleUp(fingerId, touch),
    };
  }
  async function tap(x?: number, y?: number) {
    press(x, y).lift();
    await clock.advance(0);
  }
  return { ...run, widgets, commands, statuses, router, messageKeys, openedPanelIds, press, tap };
}
