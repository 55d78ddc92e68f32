import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { API_URL } from '../support/Account';
import type { AppPage } from '../support/AppPage';
import { type AppOptions, test } from '../support/fixtures';
import { type DemoName, getDemoAccount } from './demoLogins';

const SETTLE_TIME_MS = 1200;
const PHONE_WIDTH = 390;
const NARROW_VIEWPORT = { width: 320, height: 700 };

export interface Scene extends AppOptions {
  demo?: DemoName;
  /** Arranges data on the server, and returns the options that depend on it. */
  arrange?: () => Promise<AppOptions>;
  /** Replaces the server's answer to the requests whose path starts with the key. */
  responses?: Record<string, 'pending' | 'failed' | object>;
  act?: (app: AppPage) => Promise<unknown>;
  isOffline?: boolean;
}

async function replaceResponses(page: Page, responses: NonNullable<Scene['responses']>): Promise<void> {
  for (const [path, response] of Object.entries(responses)) {
    await page.route(`${API_URL}${path}*`, async (route) => {
      if (response === 'failed') await route.abort();
      else if (response !== 'pending')
        await route.fulfill({ json: response, status: 'code' in response ? 403 : 200 });
    });
  }
}

/** Gives a phone-sized page the status bar and home indicator of a phone. */
async function emulateSafeArea(page: Page): Promise<void> {
  if (page.viewportSize()?.width !== PHONE_WIDTH) return;
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 40, bottom: 22 } });
}

async function capturePage(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(SETTLE_TIME_MS);
  await page.screenshot({ path: `screenshots/${fileName}.png` });
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 300)} ${nodes[0]?.failureSummary}`);
  expect.soft(seriousViolations, fileName).toEqual([]);
}

function defineCapture(fileName: string, scene: Scene, hasLightTheme: boolean): void {
  test(fileName, async ({ openApp }) => {
    const app = await openApp({
      account: scene.demo && getDemoAccount(scene.demo),
      ...scene,
      ...(await scene.arrange?.()),
      browser: { deviceScaleFactor: 2, ...scene.browser },
      preparePage: (page) => emulateSafeArea(page).then(() => replaceResponses(page, scene.responses ?? {})),
    });
    await app.page.getByRole('button').or(app.page.getByRole('tab')).first().waitFor();
    await scene.act?.(app);
    if (!Object.values(scene.responses ?? {}).includes('pending')) {
      await expect(app.findControl('progressbar', app.t('common.loading'))).toHaveCount(0);
    }
    if (scene.isOffline) {
      await app.page.waitForTimeout(SETTLE_TIME_MS);
      await app.setOffline(true);
    }
    await capturePage(app.page, fileName);
    if (!hasLightTheme) return;
    await app.page.emulateMedia({ colorScheme: 'light' });
    await capturePage(app.page, `${fileName}.light`);
  });
}

/** Captures each screen's content in both themes, and in Tamil on the narrowest phone. axe checks every capture. */
export function captureScreens(scenes: Record<string, Scene>): void {
  for (const [name, scene] of Object.entries(scenes)) {
    defineCapture(name, scene, true);
    defineCapture(
      `${name}.tamil`,
      { ...scene, locale: 'ta', browser: { viewport: NARROW_VIEWPORT, ...scene.browser } },
      false,
    );
  }
}

export function captureStates(scenes: Record<string, Scene>): void {
  for (const [name, scene] of Object.entries(scenes)) defineCapture(`${name}.state`, scene, false);
}

/** Returns the loading, error and offline scenes of a screen that reads `apiPaths`. */
export function getNetworkStates(name: string, scene: Scene, ...apiPaths: string[]): Record<string, Scene> {
  const respondWith = (response: 'pending' | 'failed'): Scene => ({
    ...scene,
    responses: Object.fromEntries(apiPaths.map((path) => [path, response])),
  });
  return {
    [`${name}-loading`]: respondWith('pending'),
    [`${name}-error`]: respondWith('failed'),
    [`${name}-offline`]: { ...scene, isOffline: true },
  };
}
