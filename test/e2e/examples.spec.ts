import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/fixtures';

async function runExample(app: AppPage, name: string) {
  await app.open();
  await app.tap('Examples', 'tab');
  await app.tap(`Run ${name}`);
  await expect(app.findText('Connected (Simulated)')).toBeVisible();
}

/** The canvas receives every touch, so a widget is tapped by its position. */
async function tapWidget(app: AppPage, name: string | RegExp, xFraction = 0.5) {
  const box = await app.page
    .getByTestId('panel-canvas')
    .getByLabel(name, { exact: true })
    .last()
    .boundingBox();
  await app.page.touchscreen.tap(box!.x + box!.width * xFraction, box!.y + box!.height * 0.6);
}

/** The canvas ignores a touch directly after a navigation, so the first one may need a repeat. */
async function tapUntilVisible(
  app: AppPage,
  name: string | RegExp,
  expectedName: string | RegExp,
  xFraction?: number,
) {
  await expect(async () => {
    await tapWidget(app, name, xFraction);
    await expect(app.find('img', expectedName)).toBeVisible({ timeout: 2000 });
  }).toPass();
}

test('Stop in the booster station stops the pump and closes the valve', async ({ app }) => {
  await runExample(app, 'Booster station');
  await expect(app.find('img', 'P-101: On')).toBeVisible();
  await tapUntilVisible(app, 'Stop', 'P-101: Off');
  await expect(app.find('img', 'V-201: Closed')).toBeVisible();
});

test('the heating mode Off in the house stops the heat pump', async ({ app }) => {
  await runExample(app, 'House');
  await tapUntilVisible(app, 'Heating', /^Living room: /);
  await expect(async () => {
    await tapWidget(app, /^Heating mode: /, 0.15);
    await expect(app.find('radiogroup', 'Heating mode: Off')).toBeVisible({ timeout: 2000 });
  }).toPass();
  await expect(app.find('img', 'Heat pump: Off')).toBeVisible();
});

test('a set button in the widget tour moves the actual value', async ({ app }) => {
  await runExample(app, 'Widget tour');
  await tapUntilVisible(app, 'Controls', 'Actual value: 50.0 %');
  await tapUntilVisible(app, 'Set to 75', /^Actual value: [67]\d/);
});
