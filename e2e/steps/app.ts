import { expect, type Locator, type Page } from '@playwright/test';

type Scope = Page | Locator;

// Roles skip the screens that are hidden further down the stack.
export const button = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });
export const field = (scope: Scope, name: string) => scope.getByRole('textbox', { name, exact: true });
export const chip = (scope: Scope, name: string) => scope.getByRole('radio', { name, exact: true });
export const heading = (scope: Scope, name: string | RegExp) =>
  scope.getByRole('heading', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });
export const shownText = (scope: Scope, text: string | RegExp) =>
  scope.getByText(text).filter({ visible: true });
export const question = (page: Page) => page.getByRole('alertdialog');
export const answer = (page: Page, label: string) => button(question(page), label).click();
export const lineRow = (page: Page, name: string) => page.getByRole('group', { name, exact: true });
export const projectRow = (page: Page, title: string) => page.getByRole('button', { name: `${title}, ` });

/** Goes through first launch. Pass null to skip company setup. */
export async function openApp(page: Page, company: string | null = 'Sample Trades') {
  await page.goto('/');
  if (company !== null) await field(page, 'Company name').fill(company);
  await button(page, company === null ? 'Skip for now' : 'Save').click();
  await expect(heading(page, 'No projects yet')).toBeVisible();
}

export async function chooseCurrency(scope: Scope, currency: string) {
  await button(scope, /currency: /i).click();
  await chip(scope, currency).click();
}

interface NewProject {
  title?: string;
  client?: string;
  trade?: string;
  currency?: string;
  start?: 'Blank' | 'Start from photos' | 'Start from template';
}

/** From the Projects tab. */
export async function createProject(
  page: Page,
  { title = 'Sample job', client, trade, currency, start = 'Blank' }: NewProject = {},
) {
  await button(page, 'New Project').click();
  await field(page, 'Title').fill(title);
  if (client) await field(page, 'Client name').fill(client);
  if (trade) await chip(page, trade).click();
  if (currency) await chooseCurrency(page, currency);
  await button(page, start).click();
  if (start === 'Blank') await expect(heading(page, title)).toBeVisible();
}

/** From an editor. */
export async function addItem(page: Page, name: string, quantity: string, unitPrice: string) {
  await button(page, 'Add item').click();
  await button(page, 'Blank item').click();
  await field(page, 'Name').fill(name);
  await field(page, 'Quantity').fill(quantity);
  await field(page, 'Unit price').fill(unitPrice);
  await button(page, 'Save').click();
  await expect(lineRow(page, name)).toBeVisible();
}

export async function addFromCatalogue(page: Page, name: string) {
  await button(page, 'Add item').click();
  await field(page, 'Search the catalogue').fill(name);
  await page
    .getByRole('dialog')
    .getByRole('button', { name: `${name}, ` })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function setRates(page: Page, markup: string, tax: string) {
  await field(page, 'Markup %').fill(markup);
  await field(page, 'Tax %').fill(tax);
  await field(page, 'Tax %').blur();
}

/** Checks a row of a totals panel, such as ("Total", "$157.30"). */
export const expectAmount = (page: Page, label: string, amount: string) =>
  expect(page.getByRole('group', { name: `${label} ${amount}`, exact: true })).toBeVisible();

/** The editor's lines that are on screen, in order. */
export const expectLines = (page: Page, names: string[]) =>
  expect
    .poll(() =>
      button(page, /^Options for /).evaluateAll((all) =>
        all.map((one) => one.ariaLabel?.replace('Options for ', '')),
      ),
    )
    .toEqual(names);

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover({ position: { x: 220, y: 20 } });
  const { x = 0, y = 0 } = (await row.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + 40, y + 20, { steps: 12 });
  await page.mouse.up();
}
