import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import { serve } from '../apps/server/src/testing/process.ts';
import { button, openShift, sheet, signIn, visit } from './support/app.ts';
import { cashierOf, fillCart, ownerOf, screensOf } from './support/demo.ts';

const test = base.extend<{ url: string }>({
  async url({ browserName: _ }, provide, { outputDir }) {
    mkdirSync(outputDir, { recursive: true });
    // With no recorder program the demo plays no video, which has tests of its own.
    const demo = await serve({ args: ['demo'], cwd: outputDir, env: { MEDIAMTX: 'not-installed' } });
    await provide(demo.url);
    await demo.stop();
  },
});
test.use({ viewport: { width: 360, height: 640 } });
test.slow();

/** Runs in the page. */
function layoutFaults() {
  const roles = ['button', 'tab', 'radio', 'checkbox', 'switch', 'link'].map((role) => `[role=${role}]`);
  const small = [...document.querySelectorAll<HTMLElement>(`button, input, textarea, ${roles.join()}`)]
    .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < 44)
    .map((control) => `under 44 px: ${control.ariaLabel ?? control.innerText}`);
  const keys = document.body.innerText.match(/^[a-z]+\.[a-z]\w+$|\{\{.*/gim) ?? [];
  const overflow = document.documentElement.scrollWidth > innerWidth ? ['wider than the phone'] : [];
  return [...small, ...keys.map((key) => `raw text key: ${key}`), ...overflow];
}

async function inspect(page: Page, place: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  const faults = await page.evaluate(layoutFaults);
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
    // Only the colours differ in the dark.
    const { violations } = await (colorScheme === 'dark' ? axe.withRules('color-contrast') : axe).analyze();
    for (const { id, impact, nodes } of violations)
      if (impact === 'serious' || impact === 'critical') faults.push(`${colorScheme} ${id}: ${nodes[0].html}`);
  }
  expect.soft(faults, place).toEqual([]);
}

async function walk(page: Page, screens: string[]) {
  for (const screen of screens) {
    await visit(page, screen);
    await inspect(page, screen);
  }
}

test("a cashier's screens are accessible on a small phone, in light and dark", async ({ page, url }) => {
  const cashier = await cashierOf(url);
  const { till } = await screensOf(await ownerOf(url), cashier);
  await page.goto(url);
  await button(page, 'Sign in').waitFor();
  await inspect(page, 'sign-in');
  await signIn(page, cashier);
  await openShift(page);
  await fillCart(page, cashier);
  await walk(page, till);

  for (const [screen, action] of [
    ['/sales', 'Pay'],
    ['/debts', 'New debt'],
  ]) {
    await visit(page, screen);
    await button(page, action).click();
    await sheet(page).waitFor();
    await inspect(page, action);
    await page.keyboard.press('Escape');
  }
});

test("an owner's screens are accessible on a small phone, in light and dark", async ({ page, url }) => {
  const owner = await ownerOf(url);
  const { office } = await screensOf(owner, await cashierOf(url));
  await signIn(page, owner);
  await walk(page, office);
});
