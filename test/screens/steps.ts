import { expect } from '@playwright/test';
import type { Phone } from '../support/phone';
import type { Samples } from './samples';

/** The name of a button to tap, or any other action. */
export type Step = string | RegExp | ((phone: Phone, samples: Samples) => Promise<unknown>);

/**
 * The steps from the tab bar to each view. A key is the name of a route, optionally followed by
 * a colon and the segment, sheet or state that is shown.
 */
export type StepsByView = Record<string, Step[]>;

export function getRouteName(view: string) {
  return view.split(':')[0];
}

export function tapTabs(...names: string[]): Step {
  return async (phone) => {
    for (const name of names) await phone.tapTab(name);
  };
}

export function openLink(name: keyof Samples['links']): Step {
  return (phone, { links }) => phone.openLink(links[name]);
}

export function fillField(label: string, text: string): Step {
  return (phone) => phone.fillField(label, text);
}

export function waitForText(text: string | RegExp): Step {
  return (phone) => phone.getText(text).first().waitFor();
}

export async function openView(phone: Phone, samples: Samples, view: string, steps: Step[]) {
  for (const step of steps) {
    if (typeof step === 'function') await step(phone, samples);
    else await phone.tapButton(step);
  }
  // React Navigation sets the document's title to the name of the current route.
  await expect(phone.page).toHaveTitle(getRouteName(view));
  await expect(phone.page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
}

export async function returnToTabs(phone: Phone) {
  const cancelButton = phone.dialog.getByRole('button', { name: 'Cancel', exact: true });
  const closeButtons = phone.getButton('Back').or(cancelButton);
  while ((await closeButtons.count()) > 0) await closeButtons.last().click();
}
