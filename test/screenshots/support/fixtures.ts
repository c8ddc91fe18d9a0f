import {join} from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import {expect, type Page} from '@playwright/test';
import {test as base} from '../../e2e/support/fixtures';

const OUTPUT_DIRECTORY = join(__dirname, '../../../screenshots');
const FAILING_IMPACTS = ['serious', 'critical'];

/** Keyboard rules, which do not apply to a phone's scroll views. */
const DISABLED_AXE_RULES = ['scrollable-region-focusable'];

const QUIET_PERIOD_MS = 400;
const SETTLE_TIMEOUT_MS = 3000;

/** Waits until the DOM stops changing, or the timeout for an endless animation. */
async function waitUntilSettled(page: Page) {
  await page.evaluate(
    async ([quietPeriodMs, timeoutMs]) => {
      await new Promise(resolve => {
        let timer = setTimeout(resolve, quietPeriodMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, quietPeriodMs);
        }).observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
        setTimeout(resolve, timeoutMs);
      });
      await document.fonts.ready;
    },
    [QUIET_PERIOD_MS, SETTLE_TIMEOUT_MS],
  );
}

async function findAccessibilityViolations(page: Page) {
  const {violations} = await new AxeBuilder({page})
    .setLegacyMode()
    .options({resultTypes: ['violations']})
    .disableRules(DISABLED_AXE_RULES)
    .analyze();
  return violations
    .filter(({impact}) => FAILING_IMPACTS.includes(impact ?? ''))
    .flatMap(({id, nodes}) =>
      nodes.map(
        ({html, failureSummary}) =>
          `${id}: ${failureSummary}\n${html.slice(0, 300)}`,
      ),
    );
}

interface Fixtures {
  /** Writes screenshots/<project>/<name>.png, and checks accessibility. */
  captureScreen(name: string): Promise<void>;
}

export const test = base.extend<Fixtures>({
  // The insets of an iPhone with a notch, or of one with a home button.
  page: async ({page, viewport}, provide) => {
    const insets = viewport!.height > 700 ? {top: 47, bottom: 34} : {top: 20};
    const session = await page.context().newCDPSession(page);
    await session.send('Emulation.setSafeAreaInsetsOverride', {insets});
    await provide(page);
  },
  captureScreen: async ({page}, provide, {project}) => {
    await provide(async name => {
      await waitUntilSettled(page);
      await page.screenshot({
        path: join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
        animations: 'disabled',
      });
      const violations = await findAccessibilityViolations(page);
      expect.soft(violations, `accessibility of ${name}`).toEqual([]);
    });
  },
});

export {expect};
