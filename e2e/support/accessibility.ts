import type { Frame, Page } from '@playwright/test';

const CONTROL_ROLES = [
  'button',
  'checkbox',
  'combobox',
  'option',
  'radio',
  'slider',
  'switch',
  'tab',
  'textbox',
] as const;
const NAMED_ROLES = [...CONTROL_ROLES, 'alertdialog', 'dialog', 'link', 'progressbar', 'region'] as const;

const MIN_TARGET_SIZE = 44;

/**
 * A switch's whole row toggles it, and More → Values lists each inline value as a row. The browser's date and time
 * fields only stand in for the system's pickers.
 */
const EXEMPT_TARGETS = '[role=switch], .inline-value, [type=date], [type=time]';

async function findFrameFaults(frame: Frame): Promise<string[]> {
  const getByRoles = (roles: readonly (typeof NAMED_ROLES)[number][], options = {}) =>
    roles.map((role) => frame.getByRole(role, options)).reduce((all, locator) => all.or(locator));
  const faults = await Promise.all([
    getByRoles(NAMED_ROLES, { name: /^$/ }).evaluateAll((elements) =>
      elements.map(({ outerHTML }) => `No name: ${outerHTML.slice(0, 200)}`),
    ),
    // react-native-web puts everything that can be pressed in the tab order.
    frame
      .locator('div[tabindex="0"]:not([role], [aria-hidden=true], [aria-hidden=true] *)')
      .evaluateAll((elements) => elements.map(({ outerHTML }) => `No role: ${outerHTML.slice(0, 200)}`)),
    getByRoles(CONTROL_ROLES).evaluateAll(
      (elements: HTMLElement[], { minSize, exemptSelector }) =>
        elements
          .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < minSize)
          .filter((element) => !element.matches(exemptSelector))
          .map(
            ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
              `Target of ${offsetWidth} by ${offsetHeight}: ${ariaLabel ?? textContent}`,
          ),
      { minSize: MIN_TARGET_SIZE, exemptSelector: EXEMPT_TARGETS },
    ),
  ]);
  return faults.flat();
}

/** Describes each control of the app and its embedded pages that lacks a name, a role or a thumb-sized target. */
export async function findAccessibilityFaults(page: Page): Promise<string[]> {
  return (await Promise.all(page.frames().map(findFrameFaults))).flat();
}
