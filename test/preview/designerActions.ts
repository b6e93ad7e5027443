// Steps through the Designer, for specs.
import { buildConnection, buildDocument, buildPanel, buildTag } from '../documentBuilders';
import type { AppPage } from './AppPage';
import { CanvasPage, READY_CANVAS_SELECTOR } from './CanvasPage';
import { expect } from './fixtures';

const PUMP_TAGS = [1, 2].flatMap((number) => [
  buildTag({
    id: `run${number}`,
    name: `P10${number}_Run`,
    address: `coil:${10 + number}`,
    dataType: 'Bool',
  }),
  buildTag({
    id: `speed${number}`,
    name: `P10${number}_Speed`,
    address: `hr:${10 + number}`,
    unit: 'rpm',
  }),
]);

export async function openDesigner(app: AppPage, panels = [buildPanel()], port = 0) {
  const connections = port ? [buildConnection({ port, tags: PUMP_TAGS })] : [];
  await app.open({ projects: [buildDocument({ panels, connections })] });
  await app.openProject('Test rig');
  await app.tap('Design Overview');
  await expect(app.page.locator(READY_CANVAS_SELECTOR)).toBeVisible();
  return new CanvasPage(app.page);
}

/** The accessible name of a widget starts with its caption. */
export function findWidgets(app: AppPage, name: RegExp) {
  return app.page.locator(READY_CANVAS_SELECTOR).getByLabel(name);
}

export async function getCenter(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

export const expectSelectedCount = (app: AppPage, count: number) =>
  expect(app.page.getByTestId('selected-widget')).toHaveCount(count);
