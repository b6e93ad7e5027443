// Steps through Runtime's bell, menu and PIN pad, for specs.
import type { Locator } from '@playwright/test';
import type { AppPage } from './AppPage';
import { READY_CANVAS_SELECTOR } from './CanvasPage';
import { expect } from './fixtures';

export const PIN = '2580';

/** Not its twin in a thumbnail of the screens below, and not while the outline stands in for it. */
export function findWidget(app: AppPage, label: string | RegExp): Locator {
  return app.page.locator(READY_CANVAS_SELECTOR).getByLabel(label, { exact: true });
}

export function findBell(app: AppPage): Locator {
  return app.find('button', /^Alarms: /);
}

export function expectAlarmCounts(app: AppPage, total: number, unacknowledged: number) {
  const counts = total === 0 ? 'none' : `${total} listed, ${unacknowledged} unacknowledged`;
  // By label: an open sheet hides the bell from role queries.
  return expect(app.page.getByLabel(`Alarms: ${counts}`)).toBeVisible({ timeout: 30_000 });
}

/** Taps the backdrop of the top sheet. */
export function closeSheet(app: AppPage): Promise<void> {
  return app.find('button', 'Dismiss').tap({ position: { x: 8, y: 8 } });
}

export async function enterPin(app: AppPage, pin: string, submitLabel: string): Promise<void> {
  for (const digit of pin) await app.tap(digit);
  await app.tap(submitLabel);
}

export async function lockRuntime(app: AppPage): Promise<void> {
  await app.tap('Menu');
  await app.tap(/^Lock Runtime/);
  await enterPin(app, PIN, 'Next');
  await enterPin(app, PIN, 'Lock');
  await expect(app.findText('Runtime is locked.')).toBeVisible();
}
