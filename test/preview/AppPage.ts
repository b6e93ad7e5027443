// Drives the app in one browser page, by accessibility role and label, with touch.
import type { Locator, Page } from '@playwright/test';
import type { FakeStoreState } from '../../dev/FakeBilling';
import type { PreviewSeed } from '../../dev/preview/previewSetup';
import type { PreviewServer } from './servePreview';

type Role = Parameters<Page['getByRole']>[0];

export class AppPage {
  constructor(
    readonly page: Page,
    private readonly preview: PreviewServer,
  ) {}

  /** Starts the app as a fresh installation that already holds seed. */
  async open(seed: PreviewSeed = {}): Promise<void> {
    const setup = { bridgeUrl: this.preview.bridge.url, seed };
    await this.page.addInitScript(`globalThis.tagdeckSetup = ${JSON.stringify(setup)}`);
    await this.page.goto(this.preview.url);
    await this.page.getByRole('heading').first().waitFor({ timeout: 60_000 });
  }

  /** A string must be the whole label. Of several matches, the last one is in the top sheet. */
  find(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).last();
  }

  tap(name: string | RegExp, role: Role = 'button'): Promise<void> {
    return this.find(role, name).tap();
  }

  fill(label: string, text: string): Promise<void> {
    return this.find('textbox', label).fill(text);
  }

  /** Opens a select field or row and chooses an option. */
  async select(label: string, option: string | RegExp): Promise<void> {
    await this.tap(new RegExp(`^${label},`));
    await this.tap(option, 'radio');
  }

  /** Opens a project of the Projects tab. */
  openProject(name: string): Promise<void> {
    return this.tap(`Open ${name}`);
  }

  setOnline(isOnline: boolean): Promise<void> {
    return this.page.evaluate((value) => tagdeckControls!.isOnline.set(value), isOnline);
  }

  setActive(isActive: boolean): Promise<void> {
    return this.page.evaluate((value) => tagdeckControls!.isActive.set(value), isActive);
  }

  updateStore(changes: Partial<FakeStoreState>): Promise<void> {
    return this.page.evaluate((value) => tagdeckControls!.billing.update(value), changes);
  }
}
