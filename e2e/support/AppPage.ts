import type { Locator, Page, WebSocketRoute } from '@playwright/test';
import { createInstance, type ParseKeys, type TFunction } from 'i18next';

import { en } from '@/locales/en';
import { ta } from '@/locales/ta';
import type { Locale } from '@/store/api/generated';

import { API_URL } from './Account';

type Role = Parameters<Page['getByRole']>[0];

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ta: { translation: ta } },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** The app in one browser, driven by the labels that a member reads. */
export class AppPage {
  readonly t: TFunction;
  private isOffline = false;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(
    readonly page: Page,
    locale: Locale,
  ) {
    this.t = i18n.getFixedT(locale);
  }

  /** Routes the app's traffic through this object, so that `setOffline` can cut it. */
  async interceptNetwork(): Promise<void> {
    await this.page.route(`${API_URL}/**`, (route) => (this.isOffline ? route.abort() : route.continue()));
    await this.page.routeWebSocket(/\/ws$/, (socket) => {
      if (this.isOffline) return socket.close();
      this.sockets.push(socket, socket.connectToServer());
    });
  }

  async setOffline(isOffline: boolean): Promise<void> {
    this.isOffline = isOffline;
    if (isOffline) await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }

  findControl(role: Role, name: string | RegExp): Locator {
    return this.page.getByRole(role, { name, exact: true });
  }

  /** Screens further down the stack stay in the page, so only visible text counts. */
  findText(text: string | RegExp): Locator {
    return this.page.getByText(text).filter({ visible: true }).first();
  }

  /** Presses the first control whose label starts with the text of `key`. */
  async press(key: ParseKeys, role: Role = 'button'): Promise<void> {
    const label = String(this.t(key)).replace(/[.?()]/g, '\\$&');
    await this.findControl(role, new RegExp(`^${label}($|[,:])`))
      .first()
      .click();
  }

  /** Presses a button of the open dialog. */
  async confirm(key: ParseKeys): Promise<void> {
    await this.page
      .getByRole('alertdialog')
      .getByRole('button', { name: String(this.t(key)) })
      .click();
  }

  async save(): Promise<void> {
    await this.press('common.save');
    await this.findText(this.t('common.saved')).waitFor();
  }

  async sendMessage(text: string): Promise<void> {
    await this.fill('chat.messageLabel', text);
    await this.press('chat.send');
  }

  async fill(key: ParseKeys, text: string): Promise<void> {
    const input = this.findControl('textbox', String(this.t(key)));
    // Unlike fill, a click waits for a sheet to stop moving.
    await input.click();
    await input.fill(text);
  }
}
