import { readdirSync } from 'node:fs';
import { basename } from 'node:path';
import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { ADJACENT_PAGE_SELECTOR } from '../support/phone';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'tab', 'switch', 'checkbox', 'radio']
  .map((role) => `[role=${role}]`)
  .concat('button', 'input', 'textarea')
  .join();

const NAMESPACES = readdirSync('mobile/locales/en').map((file) => basename(file, '.json'));
/** A translation key, a placeholder, a missing value or a snake_case enum value. */
const RAW_TEXT_PATTERN = new RegExp(
  String.raw`\b(${NAMESPACES.join('|')})\.[a-z][\w.]+|{{\w+}}|\b(undefined|null|NaN)\b|^[a-z]+(_[a-z]+)+$`,
  'gm',
);

async function listAxeViolations(page: Page) {
  // Frames hold other sites' pages.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ iframes: false });
  // A phone gives no focus to an `aria-hidden` page, though a browser does.
  const { violations } = await axe.exclude(ADJACENT_PAGE_SELECTOR).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function listRawTexts(page: Page) {
  const text = await page.locator('body').innerText();
  const labels = await page
    .locator('[aria-label]')
    .evaluateAll((elements) => elements.map((element) => element.ariaLabel));
  const rawTexts = [text, ...labels].join('\n').match(RAW_TEXT_PATTERN) ?? [];
  return rawTexts.map((rawText) => `raw text: ${rawText}`);
}

/** Text and controls that cross a side of the viewport, outside a horizontal scroll view. */
function listOverflows(page: Page) {
  const candidates = page
    .locator(`${CONTROL_SELECTOR}, :text-matches(".")`)
    .and(page.locator(`:not(${ADJACENT_PAGE_SELECTOR} *)`));
  return candidates.filter({ visible: true }).evaluateAll((elements) => {
    function isInHorizontalScrollView(element) {
      if (!element) return false;
      const { overflowX, overflowY } = getComputedStyle(element);
      const scrollsHorizontally = overflowX === 'auto' && overflowY === 'hidden';
      return scrollsHorizontally || isInHorizontalScrollView(element.parentElement);
    }
    return elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < 0 || right > innerWidth) && !isInHorizontalScrollView(element);
      })
      .map((element) => `overflow: ${element.ariaLabel ?? element.textContent}`);
  });
}

function listSmallTargets(page: Page, minTargetSize: number) {
  const controls = page.locator(CONTROL_SELECTOR).filter({ visible: true });
  return controls.evaluateAll(
    (elements: HTMLElement[], minSize) =>
      elements
        .filter((element) => !element.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map(
          ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
            `target of ${offsetWidth}x${offsetHeight}: ${ariaLabel ?? textContent}`,
        ),
    minTargetSize,
  );
}

/** Describes each accessibility or layout defect of what `page` shows. */
export async function listDefects(page: Page, minTargetSize = MIN_TARGET_SIZE) {
  return [
    ...(await listAxeViolations(page)),
    ...(await listRawTexts(page)),
    ...(await listOverflows(page)),
    ...(await listSmallTargets(page, minTargetSize)),
  ];
}
