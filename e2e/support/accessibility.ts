import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_ROLES = [
  'button',
  'link',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'menuitem',
  'slider',
];

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 160)}`),
  );
}

function findSmallTargets(page: Page) {
  const selector = ['input', 'textarea', ...CONTROL_ROLES.map((role) => `[role=${role}]`)].join();
  return page.locator(selector).evaluateAll(
    (controls, minimumSize) =>
      controls.flatMap((control) => {
        const { width, height } = control.getBoundingClientRect();
        const size = Math.round(Math.min(width, height));
        if (size === 0 || size >= minimumSize || control.closest('[aria-hidden=true]')) return [];
        return [`target of ${size} points: ${control.ariaLabel ?? control.textContent}`];
      }),
    MIN_TARGET_SIZE,
  );
}

/** Lists WCAG 2.2 AA violations and controls smaller than 44 points. */
export async function findAccessibilityFaults(page: Page) {
  return [...(await findAxeViolations(page)), ...(await findSmallTargets(page))];
}
