import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The rules that also apply to a native screen. Contrast is tested on the theme's tokens. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-required-attr',
  'aria-roles',
  'aria-toggle-field-name',
  'button-name',
  'label',
  'nested-interactive',
  'role-img-alt',
];

const MIN_TARGET_POINTS = 44;

/** Links inside a sentence are exempt from the target size, as in WCAG. */
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'slider', 'switch', 'tab']
  .map((role) => `[role="${role}"]`)
  .concat('input', 'textarea')
  .join();

function findSmallTargets(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter((control) => !control.closest('[aria-hidden="true"], [aria-label="Dev menu"]'))
          .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            (control) =>
              `target ${control.offsetWidth}x${control.offsetHeight}: ${control.ariaLabel ?? control.innerText}`
          ),
      MIN_TARGET_POINTS
    );
}

/** Lists the visible controls that lack a name, a valid role, a state or a 44-point target. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)
    ),
    ...(await findSmallTargets(page)),
  ];
}
