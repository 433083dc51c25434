import type { Page } from '@playwright/test';

import type { LineItem, Template } from '../domain/types';

import {
  addFromCatalogue,
  addItem,
  answer,
  button,
  chip,
  chooseCurrency,
  createProject,
  expectAmount,
  expectLines,
  field,
  heading,
  openApp,
  question,
  setRates,
  shownText,
  swipeLeft,
  tab,
} from './steps/app';
import { expectListed, insertTemplateRow, saveAsTemplate, templateRow } from './steps/templates';
import { editDatabase } from './support/database';
import { numberedLines, openSeededProject } from './support/seed';
import { expect, test } from './support/test';

type Seed = [Partial<Template>, Partial<LineItem>[]];

const CALL_OUT: Partial<LineItem> = { name: 'Call-out', kind: 'labour', unit: 'lot', unitPrice: '80' };
const SOCKET: Seed = [
  { name: 'Socket', trade: 'electrical', markupPct: '50' },
  [
    CALL_OUT,
    { name: 'Double socket', unitPrice: '20' },
    { name: 'Cable', quantity: '2.5', unit: 'm', unitPrice: '2' },
  ],
];

const dialog = (page: Page) => page.getByRole('dialog');

async function seed(page: Page, templates: Seed[], path = '/') {
  await editDatabase(page, (db) => templates.map(([fields, lines]) => insertTemplateRow(db, fields, lines)));
  await page.goto(path);
}

async function openPicker(page: Page) {
  await button(page, 'New Project').click();
  await button(page, 'Start from template').click();
}

test.beforeEach(({ page }) => openApp(page));

test(
  '8. an estimate saved as a template is listed under its trade, and a new project copies it',
  { tag: ['@acceptance', '@templates'] },
  async ({ page }) => {
    await createProject(page, { title: 'Smith ensuite', client: 'Sample Client', trade: 'Plumbing' });
    await addItem(page, 'Basin mixer', '2', '50');
    await addItem(page, 'Flexible hose', '3', '10');
    await setRates(page, '10', '10');
    await saveAsTemplate(page, 'Bathroom tap swap');
    await expect(shownText(page, 'Saved template “Bathroom tap swap”')).toBeVisible();

    await page.goto('/templates');
    await expectListed(page, ['Templates', 'Plumbing', 'Bathroom tap swap']);
    await expect(button(page, 'Bathroom tap swap, Plumbing, 2 items, $157.30')).toBeVisible();
    await button(page, 'Use Bathroom tap swap').click();
    await expect(field(page, 'Title')).toHaveValue('Bathroom tap swap');
    await expect(chip(page, 'Plumbing')).toBeChecked();
    await expect(field(page, 'Client name')).toHaveValue('');
    await button(page, 'Create project').click();

    await expectLines(page, ['Basin mixer', 'Flexible hose']);
    await expect(field(page, 'Quantity of Flexible hose')).toHaveValue('3');
    await expectAmount(page, 'Subtotal', '$130.00');
    await expectAmount(page, 'Total', '$157.30');
  },
);

test.describe('templates', { tag: '@templates' }, () => {
  test('a repeat job is priced in four taps, with no typing', async ({ page }) => {
    await seed(page, [SOCKET]);
    const counts = await page.evaluateHandle(() => {
      const seen = { pointerdown: 0, input: 0 };
      for (const type of ['pointerdown', 'input'] as const) addEventListener(type, () => seen[type]++, true);
      return seen;
    });
    await openPicker(page);
    await templateRow(page, 'Socket').click();
    await button(page, 'Use template').click();

    await expectLines(page, ['Call-out', 'Double socket', 'Cable']);
    await expectAmount(page, 'Total', '$157.50');
    await expect(heading(page, 'Socket')).toBeVisible();
    await expect(shownText(page, 'Electrical · USD')).toBeVisible();
    expect(await counts.jsonValue()).toEqual({ pointerdown: 4, input: 0 });
  });

  test('the picker keeps what was typed, and says when the currency differs', async ({ page }) => {
    await seed(page, [SOCKET]);
    await button(page, 'New Project').click();
    await field(page, 'Title').fill('Garage');
    await field(page, 'Client name').fill('Sample Client');
    await chip(page, 'Carpentry').click();
    await chooseCurrency(page, 'JPY');
    await button(page, 'Start from template').click();
    await templateRow(page, 'Socket').click();
    await expect(shownText(page, /saved in USD.*used as JPY.*not converted/)).toBeVisible();
    await button(page, 'Use template').click();

    await expect(heading(page, 'Garage')).toBeVisible();
    await expect(shownText(page, 'Sample Client')).toBeVisible();
    await expect(shownText(page, 'Carpentry · JPY')).toBeVisible();
    await expectAmount(page, 'Total', '¥158');
  });

  test('starters are offered, but listed only once added', async ({ page }) => {
    await openPicker(page);
    await field(page, 'Search by name or item').fill('blocked');
    await templateRow(page, 'Blocked drain').click();
    await button(page, 'Use template').click();
    await expect(button(page, /^Options for /)).toHaveCount(4);

    await button(page, 'Back').click();
    await tab(page, 'Templates').click();
    await expect(shownText(page, /choose “Save as template”/)).toBeVisible();
    await button(page, 'Browse starter templates').click();
    await button(page, 'Add Toilet replacement').click();
    await expect(shownText(page, /^Added$/)).toBeVisible();
    await chip(page, 'General').click();
    await expect(templateRow(page, 'Site clean-up')).toBeVisible();
    await button(page, 'Add all').click();
    await expect(button(page, 'Add all')).toBeHidden();
    await button(page, 'Back').click();
    await field(page, 'Search by name or item').fill('re');
    await expect(templateRow(page, 'Toilet replacement')).toBeVisible();
    await expect(templateRow(page, 'Roof leak repair')).toBeVisible();
  });

  test('inserting six multiplies all but the call-out, keeps the rates, and can be undone', async ({
    page,
  }) => {
    await seed(page, [SOCKET]);
    await openSeededProject(page, { markupPct: '10' }, [CALL_OUT]);
    await button(page, 'Insert template').click();
    await templateRow(page, 'Socket').click();
    await expect(shownText(page, 'Already in the estimate')).toBeVisible();
    await field(page, 'Quantity of jobs').fill('6');
    await button(page, 'Insert').click();

    await expectLines(page, ['Call-out', 'Double socket', 'Cable']);
    await expect(field(page, 'Quantity of Cable')).toHaveValue('15');
    await expectAmount(page, 'Total', '$253.00');
    await button(page, 'Undo').click();
    await expectLines(page, ['Call-out']);
  });

  test('an insert past a limit adds nothing, and says why', async ({ page }) => {
    await seed(page, [SOCKET, [{ name: 'Long' }, numberedLines(200)]]);
    await openSeededProject(page, {}, numberedLines(1));
    await button(page, 'Insert template').click();
    await templateRow(page, 'Long').click();
    await button(page, 'Insert').click();
    await expect(shownText(page, /holds up to 200 items/)).toBeVisible();

    await button(dialog(page), 'Back').click();
    await templateRow(page, 'Socket').click();
    await field(page, 'Quantity of jobs').fill('500000');
    await button(page, 'Insert').click();
    await expect(shownText(page, /cannot be over 1,000,000/)).toBeVisible();
    await page.reload();
    await expectLines(page, ['Item 1']);
  });

  test('a moved catalogue price shows old and new, and changes only on request', async ({ page }) => {
    await tab(page, 'Templates').click();
    await button(page, 'New template').click();
    await field(page, 'Template name').fill('Tap');
    await button(page, 'Save').click();
    await addFromCatalogue(page, 'Mixer tap');
    await expectAmount(page, 'Total', '$130.00');
    await editDatabase(page, (db) =>
      db.run("UPDATE catalogueItems SET userPrice = '150' WHERE name = 'Mixer tap'"),
    );

    await page.goto('/templates');
    await page.getByRole('button', { name: '$130.00, Prices changed' }).click();
    await expect(shownText(page, '$130.00 → $150.00')).toBeVisible();
    await expectAmount(page, 'Total', '$130.00');
    await button(page, 'Update prices').click();
    await expectAmount(page, 'Total', '$150.00');
    await expect(button(page, 'Update prices')).toBeHidden();
  });

  test('the picker puts the trade and recent templates first, searches items, and previews', async ({
    page,
  }) => {
    await seed(page, [
      SOCKET,
      [{ name: 'Basin', trade: 'plumbing' }, [CALL_OUT]],
      [{ name: 'Valve', trade: 'plumbing', lastUsedAt: '2026-05-01T00:00:00.000Z' }, [CALL_OUT]],
    ]);
    await button(page, 'New Project').click();
    await chip(page, 'Plumbing').click();
    await button(page, 'Start from template').click();
    await expect(
      dialog(page)
        .getByRole('button', { name: / items?, / })
        .first(),
    ).toContainText('Valve');
    await expect(dialog(page).getByRole('heading')).toContainText([
      'Your Plumbing templates',
      'Your other templates',
      'Starter templates',
    ]);

    await field(page, 'Search by name or item').fill(' DOUBLE sócket ');
    await expectListed(dialog(page), [
      'Choose a template',
      'Your other templates',
      'Socket',
      'Starter templates',
      'Two new power outlets',
    ]);
    await templateRow(page, 'Socket').click();
    await expect(dialog(page).getByRole('listitem')).toContainText([
      'Call-out',
      'Double socket',
      '2.5 m × $2.00',
    ]);
    await expectAmount(page, 'Total', '$157.50');
    await button(dialog(page), 'Back').click();
    await expect(field(page, 'Search by name or item')).toHaveValue(' DOUBLE sócket ');
  });

  test('saving needs a name and an item, and asks about a name that is taken', async ({ page }) => {
    await seed(page, [SOCKET]);
    await createProject(page, { trade: 'Electrical' });
    await button(page, 'Save as template').click();
    await expect(shownText(page, 'Add at least one item to the estimate first')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
    await button(page, 'Cancel').click();

    await addItem(page, 'USB socket', '1', '45');
    await saveAsTemplate(page, '  ');
    await expect(shownText(page, 'Required')).toBeVisible();
    await field(page, 'Template name').fill('socket');
    await button(page, 'Save').click();
    await answer(page, 'Keep both');
    await expect(dialog(page)).toBeHidden();
    await saveAsTemplate(page, 'Socket');
    await answer(page, 'Replace');
    await expect(dialog(page)).toBeHidden();

    await page.goto('/templates');
    await expectListed(page, ['Templates', 'Electrical', 'Socket', 'socket (2)']);
    await expect(templateRow(page, 'Socket')).toContainText('$45.00');
  });

  test('a template is duplicated, renamed, moved to another trade and deleted', async ({ page }) => {
    await seed(page, [SOCKET], '/templates');
    await templateRow(page, 'Socket').click();
    await expect(button(page, /Sign|Status|Preview/)).toHaveCount(0);
    await button(page, 'Duplicate').click();
    await expect(heading(page, 'Socket (2)')).toBeVisible();
    await button(page, 'Rename or change trade').click();
    await field(page, 'Template name').fill('Shed power');
    await chip(page, 'General').click();
    await button(page, 'Save').click();
    await button(page, 'More Cable').click();
    await expectAmount(page, 'Total', '$160.50');
    await button(page, 'Back').click();
    await expectListed(page, ['Templates', 'Electrical', 'Socket', 'General', 'Shed power']);
    await expect(templateRow(page, 'Socket')).toContainText('$157.50');

    await swipeLeft(page, templateRow(page, 'Socket'));
    await expect(question(page)).toContainText('Delete “Socket”?');
    await answer(page, 'Delete');
    await templateRow(page, 'Shed power').click();
    await button(page, 'Delete template').click();
    await answer(page, 'Delete');
    await expect(heading(page, 'No templates yet')).toBeVisible();
  });
});
