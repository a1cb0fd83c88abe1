import AxeBuilder from '@axe-core/playwright';
import type {Page} from '@playwright/test';
import {TOUCH_TARGET_SIZE} from '../../src/theme/layout';

const CONTROL_SELECTOR =
  '#phone :is(button, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox]):visible';

/** Returns axe's serious and critical findings, one line each. */
export async function findAccessibilityViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .include('#phone')
    .exclude('iframe')
    .options({resultTypes: ['violations']})
    // A phone scrolls by touch, so a scroll view needs no keyboard focus.
    // A video is mounted only by a tap, so its `autoplay` attribute is not automatic playback.
    .disableRules(['scrollable-region-focusable', 'no-autoplay-audio'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(node => `${id}: ${node.failureSummary} ${node.html}`),
    );
}

/** Returns the name and size of each control that is too small for a thumb. */
export function findSmallTouchTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls: HTMLElement[], minimumSize) =>
        controls
          .filter(
            control =>
              Math.min(control.offsetWidth, control.offsetHeight) < minimumSize,
          )
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}x${control.offsetHeight}`,
          ),
      TOUCH_TARGET_SIZE,
    );
}
