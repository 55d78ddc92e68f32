import {
  type BrowserContext,
  type BrowserContextOptions,
  expect,
  type Page,
  test as base,
} from '@playwright/test';

import type { Locale, Tokens } from '@/store/api/generated';
import type { Filters } from '@/store/slices/discover';
import type { RootState } from '@/store/types';

import type { Account } from './Account';
import { AppPage } from './AppPage';

export interface AppOptions {
  account?: Account;
  path?: string;
  locale?: Locale;
  /** Persisted slices that the app finds at its first start. */
  storedState?: Partial<RootState>;
  browser?: BrowserContextOptions;
  /** Runs before the app loads. */
  preparePage?: (page: Page) => unknown;
}

/** Runs in the browser before the app. A reload keeps what the app has stored since. */
function seedStorage({ slices, tokens }: { slices: object; tokens?: Tokens }): void {
  if (localStorage.length > 0) return;
  for (const [name, value] of Object.entries(slices))
    localStorage.setItem(`kurinji.${name}`, JSON.stringify(value));
  if (tokens)
    sessionStorage.setItem(
      'kurinji.tokens',
      JSON.stringify({ ...tokens, expiresAtMs: Date.now() + tokens.expiresInSeconds * 1000 }),
    );
}

export const test = base.extend<{ openApp: (options?: AppOptions) => Promise<AppPage> }>({
  /** Opens the app in a browser of its own. An uncaught error in any of them fails the test. */
  async openApp({ browser }, provide) {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(
      async ({
        account,
        path = '/',
        locale = 'en',
        storedState,
        browser: browserOptions,
        preparePage,
      } = {}) => {
        const context = await browser.newContext({
          viewport: { width: 390, height: 844 },
          colorScheme: 'dark',
          locale: 'en-CA',
          ...browserOptions,
        });
        contexts.push(context);
        const slices = {
          auth: { userId: account?.userId },
          ...storedState,
          preferences: { theme: 'system', locale, ...storedState?.preferences },
        };
        await context.addInitScript(seedStorage, { slices, tokens: account?.tokens });
        const app = new AppPage(await context.newPage(), locale);
        await app.interceptNetwork();
        app.page.on('pageerror', (error) => pageErrors.push(error));
        await preparePage?.(app.page);
        await app.page.goto(path);
        return app;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export const CONSOLE_BROWSER: BrowserContextOptions = {
  viewport: { width: 1280, height: 800 },
  deviceScaleFactor: 1,
};

export function getFilterState(filters: Filters): Partial<RootState> {
  return { discover: { filters, answeredIds: [] } };
}
