import { expect, type Locator, type Page } from '@playwright/test';

export const PIN = '2580';

type Scope = Page | Locator;

/** A string must match the whole name. Screens that are covered or in another tab are not searched. */
export const button = (scope: Scope, name: string | RegExp) => scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, label: string) =>
  scope.getByLabel(label, { exact: true }).filter({ visible: true }).last();
export const text = (scope: Scope, shown: string | RegExp) =>
  scope.getByText(shown, { exact: true }).filter({ visible: true }).first();
export const sheet = (page: Page) => page.getByRole('dialog').last();
export const openTab = (page: Page, name: string) => page.getByRole('tab', { name, exact: true }).click();

export async function pressKeys(scope: Scope, digits: string) {
  for (const digit of digits) await button(scope, digit).click();
}

/** Signs in and sets the PIN, as a user does on a new phone. */
export async function signIn(
  page: Page,
  { url, user, password }: { url: string; user: { login: string }; password: string },
) {
  await page.goto(url);
  await field(page, 'Login').fill(user.login);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
  await pressKeys(page, PIN);
  await button(page, 'Continue').click();
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

/** Goes to a screen within the running app. Loading its address would lock the app first. */
export async function visit(page: Page, path: string) {
  await page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

export async function openFromMenu(page: Page, name: string) {
  await openTab(page, 'More');
  await button(page, new RegExp(`^${name}`)).click();
}

export async function openShift(page: Page) {
  await openTab(page, 'Sales');
  await button(page, 'Open shift').click();
  await expect(button(page, 'Open shift')).toBeHidden();
}
