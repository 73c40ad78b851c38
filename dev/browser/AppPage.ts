import type { Locator, Page } from 'playwright-core';
import type { FakeSettings } from '../fakes/FakeSettings';
import { createScenario } from '../homes/scenarios';
import type { DevGlobals } from '../preview/DevGlobals';

type Role = Parameters<Page['getByRole']>[0];

/** Drives the dev app in a browser page as a user would: by role, visible text and touch. */
export class AppPage {
  readonly page: Page;
  /** Console errors, uncaught exceptions and requests to any host but the dev server. */
  readonly errors: string[] = [];

  constructor(page: Page, serverUrl: string) {
    this.page = page;
    page.on('pageerror', (error) => this.errors.push(error.message));
    page.on('console', (message) => {
      if (message.type() === 'error') this.errors.push(message.text());
    });
    page.on('request', (request) => {
      const url = request.url();
      if (url.startsWith('http') && new URL(url).origin !== serverUrl) {
        this.errors.push(`Outside request: url=${url}`);
      }
    });
  }

  /** A string must match the whole name. Of several matches, the last is on the topmost screen. */
  findControl(name: string | RegExp, role: Role = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();
  }

  async tapControl(name: string | RegExp, role: Role = 'button'): Promise<void> {
    await this.findControl(name, role).tap();
  }

  async fillField(label: string | RegExp, text: string): Promise<void> {
    const field = this.page.getByLabel(label, { exact: true }).and(this.page.locator('input'));
    // Focusing first keeps selectTextOnFocus from selecting the new text.
    await field.tap();
    await field.fill(text);
  }

  async waitForText(text: string | RegExp): Promise<void> {
    await this.page.getByText(text).filter({ visible: true }).last().waitFor();
  }

  async scrollToText(text: string | RegExp): Promise<void> {
    const element = this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
    await element.evaluate((node) => node.scrollIntoView({ block: 'start' }));
  }

  async openTab(name: 'Graph' | 'Devices' | 'Batteries' | 'Faults'): Promise<void> {
    await this.tapControl(new RegExp(`^${name}`), 'tab');
  }

  async openMenuItem(name: string): Promise<void> {
    await this.tapControl('More');
    await this.tapControl(name, 'menuitem');
  }

  /** Taps the center of a graph node, whatever lies on top of it. */
  async tapGraphNode(deviceName: string): Promise<void> {
    await this.findControl(new RegExp(`^${deviceName},`)).tap({ force: true });
  }

  /** Goes through the Devices tab, which also lists accessories that have no graph node. */
  async openDevice(deviceName: string): Promise<void> {
    await this.openTab('Devices');
    await this.fillField(/^Search/, deviceName);
    await this.tapControl(new RegExp(`^${deviceName}`));
  }

  async goBack(): Promise<void> {
    await this.page.getByLabel(/back$/i).filter({ visible: true }).last().tap();
  }

  async changeSettings(settings: Partial<FakeSettings>): Promise<void> {
    await this.page.evaluate((json) => {
      (globalThis as DevGlobals).fakeSettingsStore?.setState(JSON.parse(json) as FakeSettings);
    }, JSON.stringify(settings));
  }

  /** Taps Scan, after switching to `scenarioName` if given, and waits for the scan to end. */
  async runScan(scenarioName?: string): Promise<void> {
    if (scenarioName) await this.changeSettings({ capture: createScenario(scenarioName) });
    await this.tapControl('Scan');
    await this.page.evaluate(() => new Promise(requestAnimationFrame));
    await this.findControl('Scan').waitFor();
  }
}
