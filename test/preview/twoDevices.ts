// The `test` of specs that move a project from one installation to another.
import { AppPage } from './AppPage';
import { expect, test as baseTest } from './modbusPanel';

export const test = baseTest.extend<{ otherApp: AppPage }>({
  /** A second installation, with storage of its own. */
  otherApp: async ({ browser, preview }, use) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    const pageErrors: string[] = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack ?? error.message));
    await use(new AppPage(page, preview));
    await context.close();
    expect(pageErrors).toEqual([]);
  },
});

export { expect };
