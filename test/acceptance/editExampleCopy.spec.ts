// A copy of an example is the user's own.
import { expect, test } from '../preview/fixtures';

test('check 3: editing a label in the copy of an example leaves the example unchanged', async ({
  app,
  page,
}) => {
  await app.open();
  await app.tap('Open examples');
  await app.tap('Copy Booster station to my projects');
  await app.tap('Design Overview');
  const panel = page.getByTestId('panel-frame').filter({ visible: true });
  const { x, y, height } = (await panel.getByLabel(/^Booster station/).boundingBox())!;
  await page.touchscreen.tap(x + 40, y + height / 2);
  await app.fill('Text', 'North well');
  await expect(panel.getByText('North well')).toBeVisible();

  await app.tap('Back');
  await app.tap('Back');
  await app.tap(/Examples/, 'tab');
  await app.tap('Run Booster station');
  await expect(panel.getByText(/^Booster station/)).toBeVisible();
  await expect(panel.getByText('North well')).toHaveCount(0);
});
