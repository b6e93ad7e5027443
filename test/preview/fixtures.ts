// The `test` of every Playwright spec. An uncaught error in the app fails the test.
import { test as baseTest, expect } from '@playwright/test';
import { AppPage } from './AppPage';
import { servePreview, type PreviewServer } from './servePreview';

export const test = baseTest.extend<{ app: AppPage }, { preview: PreviewServer }>({
  preview: [
    async ({}, use) => {
      const preview = await servePreview();
      await use(preview);
      await preview.close();
    },
    { scope: 'worker' },
  ],
  app: async ({ page, preview }, use) => {
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await use(new AppPage(page, preview));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
