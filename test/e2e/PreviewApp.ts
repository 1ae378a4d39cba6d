import { test as baseTest, type Locator, type Page } from '@playwright/test';

import type {} from '@/dev/controls/devBridge';
import type { Preferences } from '@/src/core/domain/preferences/preferences';

/** The first request waits for Metro to build the bundle. */
const LAUNCH_TIMEOUT_MS = 400_000;
const PHONE_INSETS = { top: 47, bottom: 34 };

interface LaunchOptions {
  /** Initial values of dev controls, such as `{ network: 'offline' }`. */
  controls?: Record<string, string>;
  /** Onboarding counts as complete unless this says otherwise. */
  preferences?: Partial<Preferences>;
}

/** Drives the app in the browser preview. Each test gets an empty browser profile, which is a fresh install. */
export class PreviewApp {
  readonly uncaughtErrors: Error[] = [];

  constructor(readonly page: Page) {
    page.on('pageerror', (error) => this.uncaughtErrors.push(error));
  }

  async launch(url = '/', { controls = {}, preferences = {} }: LaunchOptions = {}): Promise<void> {
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: PHONE_INSETS });
    // An edit to the source must not reload the page during a test.
    await this.page.routeWebSocket(/\/(hot|message)/, () => undefined);
    await this.page.addInitScript(
      (initial) => {
        globalThis.initialDevControls = initial.controls;
        for (const [name, value] of Object.entries(initial.preferences)) {
          localStorage[`preferences.${name}`] ??= JSON.stringify(value);
        }
      },
      { controls, preferences: { isOnboardingComplete: true, ...preferences } },
    );
    await this.relaunch(url);
  }

  /** Reloads the page, as killing and reopening the app would. Stored data stays. */
  async relaunch(url = '/'): Promise<void> {
    await this.page.goto(url, { timeout: LAUNCH_TIMEOUT_MS });
    await this.page.waitForFunction(() => document.body.innerText.trim() !== '', null, { timeout: 60_000 });
  }

  navigateTo(url: string): Promise<void> {
    return this.page.evaluate((target) => devBridge.navigateTo(target), url);
  }

  setControl(name: string, value: string): Promise<void> {
    return this.page.evaluate((control) => devBridge.setControl(control.name, control.value), {
      name,
      value,
    });
  }

  runAction(name: string): Promise<void> {
    return this.page.evaluate((actionName) => devBridge.runAction(actionName), name);
  }

  updatePreferences(changes: Partial<Preferences>): Promise<void> {
    return this.page.evaluate((values) => devBridge.services.preferences.update(values), changes);
  }

  /** Finds a control by its accessibility label. A string must match exactly. */
  getControl(label: string | RegExp): Locator {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async drag(from: { x: number; y: number }, to: { x: number; y: number }): Promise<void> {
    await this.page.mouse.move(from.x, from.y);
    await this.page.mouse.down();
    await this.page.mouse.move(to.x, to.y, { steps: 8 });
    await this.page.mouse.up();
  }

  longPress(point: { x: number; y: number }): Promise<void> {
    return this.page.mouse.click(point.x, point.y, { delay: 900 });
  }
}

export const test = baseTest.extend<{ app: PreviewApp }>({
  app: async ({ page }, runTest) => {
    const app = new PreviewApp(page);
    await runTest(app);
    if (app.uncaughtErrors.length > 0) throw app.uncaughtErrors[0];
  },
});

export { expect } from '@playwright/test';
