import { expect, type Page } from '@playwright/test';
import { setFlightMode } from '../../dev/web/browser';
import type { Stack } from '../../dev/web/stack';

type Name = string | RegExp;

/** The content of the calendar's offscreen pages. */
export const ADJACENT_PAGE_SELECTOR = '[data-testid=pager] > * > [aria-hidden=true]';

/** One device. Its methods do only what a person could do. */
export class Phone {
  constructor(
    readonly page: Page,
    private readonly stack: Stack,
  ) {}

  /** The topmost dialog or picker. */
  get dialog() {
    return this.page.getByRole('dialog').last();
  }

  get notifications() {
    return this.page.getByRole('log', { name: 'Notification' });
  }

  /** Visible text: screens below the current one and pages beside it stay mounted. */
  getText(text: Name) {
    const outsideAdjacentPages = this.page.locator(`:not(${ADJACENT_PAGE_SELECTOR} *)`);
    return this.page
      .getByText(text, { exact: true })
      .and(outsideAdjacentPages)
      .filter({ visible: true });
  }

  getButton(name: Name) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Of several buttons with one name, taps the topmost. */
  async tapButton(name: Name) {
    await this.getButton(name).last().click();
  }

  async tapTab(name: string) {
    await this.page
      .getByRole('tab', { name: new RegExp(`^${name}`) })
      .first()
      .click();
  }

  async tapSwitch(name: string) {
    await this.page.getByRole('switch', { name }).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByRole('textbox', { name: label, exact: true }).last().fill(text);
  }

  /** Opens the picker behind a form row. */
  async openField(label: string) {
    await this.tapButton(new RegExp(`^${label}: `));
  }

  async selectOption(label: string, option: Name) {
    await this.openField(label);
    await this.dialog.getByRole('radio', { name: option }).first().click();
  }

  async toggleOptions(label: string, options: Name[]) {
    await this.openField(label);
    for (const name of options) await this.dialog.getByRole('checkbox', { name }).first().click();
    await this.tapButton('Done');
  }

  /** `value` is `YYYY-MM-DD` or `HH:mm`. */
  async pickDateOrTime(label: string, value: string) {
    await this.openField(label);
    await this.dialog.locator('input').fill(value);
    await this.tapButton('Done');
  }

  async goOffline() {
    await setFlightMode(this.page, this.stack, true);
  }

  async goOnline() {
    await setFlightMode(this.page, this.stack, false);
  }

  async restartApp() {
    // Lets the write that the last tap started reach IndexedDB, as a person's pace would.
    await this.page.waitForTimeout(300);
    await this.page.reload();
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  async openLink(path: string) {
    await this.page.evaluate((hash) => (location.hash = hash), path);
  }

  /** Moves the clock of a phone that was opened with `now`, firing the timers that fall due. */
  async advanceClockTo(instant: string) {
    const nowMs = await this.page.evaluate(() => Date.now());
    await this.page.clock.fastForward(Date.parse(instant) - nowMs);
  }

  /** The reminders that the local push gateway holds and has not yet delivered. */
  listPendingReminders() {
    return this.page.evaluate(() =>
      JSON.parse(localStorage.getItem('pending-notifications') ?? '[]'),
    );
  }
}
