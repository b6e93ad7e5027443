// An image widget with a picture from the system's picker.
import type { Page } from '@playwright/test';
import { buildDocument, buildPanel } from '../documentBuilders';
import type { AppPage } from '../preview/AppPage';
import { expect, test } from '../preview/fixtures';

/** A PNG of 3000 x 1500 pixels: a ring on a transparent background. */
async function drawPicture(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 3000, height: 1500 });
    const context = canvas.getContext('2d')!;
    Object.assign(context, { strokeStyle: '#0f9f9a', lineWidth: 200 });
    context.arc(1500, 750, 600, 0, 2 * Math.PI);
    context.stroke();
    return canvas.toDataURL();
  });
  return Buffer.from(dataUrl.split(',')[1]!, 'base64');
}

async function pickFile(app: AppPage, buttonLabel: string, buffer: Buffer) {
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.tap(buttonLabel)]);
  await chooser.setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

async function expectPicture(page: Page) {
  const image = page.getByTestId('panel-frame').locator('img');
  await expect(image).toHaveJSProperty('naturalWidth', 2048);
  await expect(image).toHaveJSProperty('naturalHeight', 1024);
}

test.beforeEach(async ({ app, page }) => {
  await app.open({ projects: [buildDocument({ panels: [buildPanel()] })] });
  await app.openProject('Test rig');
  await app.tap('Design Overview');
  await app.tap('Add');
  await app.tap('Add Image');
  await pickFile(app, 'Choose image', await drawPicture(page));
  await expectPicture(page);
});

test('a picked picture is scaled down, and shows in run mode after a restart', async ({
  app,
  page,
}) => {
  await expect(app.findText('Saved')).toBeVisible();
  await page.reload();
  await app.openProject('Test rig');
  await app.tap('Design Overview');
  await app.tap('Run');
  await expect(app.find('button', 'Design')).toBeVisible();
  await expectPicture(page);
});

test('an unreadable file is refused, and the previous picture stays', async ({ app, page }) => {
  await pickFile(app, 'Replace image', Buffer.from('not an image'));
  await expect(page.getByRole('alert')).toContainText('This image cannot be read');
  await expectPicture(page);
});
