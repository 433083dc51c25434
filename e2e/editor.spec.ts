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
  projectRow,
  shownText,
  swipeLeft,
  tab,
} from './steps/app';
import { editDatabase } from './support/database';
import { insertProject, numberedLines, openSeededProject } from './support/seed';
import { expect, test } from './support/test';

test.beforeEach(({ page }) => openApp(page));

test('projects are searched, filtered and deleted', async ({ page }) => {
  await editDatabase(page, (db) => {
    insertProject(db, { title: 'Older', clientName: 'Åsa Müller', updatedAt: '2026-01-01T00:00:00.000Z' });
    insertProject(db, { title: '50% deposit', status: 'Sent' });
  });
  await page.goto('/');
  const rows = button(page, /, General, /);
  await expect(rows).toHaveText([/50% deposit/, /Older/]);
  await field(page, 'Search by client or title').fill(' asa MULLER ');
  await expect(rows).toHaveText([/Older/]);
  await field(page, 'Search by client or title').fill('%');
  await expect(rows).toHaveText([/50% deposit/]);
  await field(page, 'Search by client or title').fill('');
  await chip(page, 'Draft').click();
  await expect(rows).toHaveText([/Older/]);
  await page.reload();
  await expect(rows).toHaveText([/Older/]);
  await swipeLeft(page, projectRow(page, 'Older'));
  await answer(page, 'Delete');
  await expect(heading(page, 'No Draft projects')).toBeVisible();
});

test('a search says when the status filter may hide its match', async ({ page }) => {
  await editDatabase(page, (db) => insertProject(db, { title: 'Older', status: 'Sent' }));
  await page.goto('/');
  await chip(page, 'Draft').click();
  await field(page, 'Search by client or title').fill('older');
  await expect(heading(page, 'No Draft project matches')).toBeVisible();
  await button(page, 'Show all').click();
  await expect(projectRow(page, 'Older')).toBeVisible();
});

test('a refused form brings its error into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 480 });
  await button(page, 'New Project').click();
  await chooseCurrency(page, 'NOK');
  await expect(field(page, 'Title')).not.toBeInViewport();
  await button(page, 'Blank').click();
  await expect(field(page, 'Title')).toBeFocused();
  await expect(shownText(page, 'Required')).toBeInViewport();
});

test('lines are moved, deleted and restored with buttons', async ({ page }) => {
  await openSeededProject(page, {}, numberedLines(3));
  await button(page, 'Options for Item 2').click();
  await button(page, 'Move up').click();
  await expectLines(page, ['Item 2', 'Item 1', 'Item 3']);
  await button(page, 'Delete').click();
  await expectLines(page, ['Item 1', 'Item 3']);
  await button(page, 'Undo').click();
  await expectLines(page, ['Item 2', 'Item 1', 'Item 3']);
});

test('commas are read as decimals, and another currency keeps the numbers', async ({ page }) => {
  await createProject(page);
  await addItem(page, 'Pipe', '1,5', '12,50');
  await expectAmount(page, 'Total', '$18.75');
  await button(page, 'Edit project details').click();
  await chooseCurrency(page, 'GBP');
  await expect(shownText(page, 'The numbers stay as they are')).toBeVisible();
  await button(page, 'Save').click();
  await expectAmount(page, 'Total', '£18.75');
});

test('a rate saved on the way to an invalid one is taken back', async ({ page }) => {
  await openSeededProject(page, {}, [{ name: 'Tap', unitPrice: '100' }]);
  await field(page, 'Markup %').fill('25');
  await expectAmount(page, 'Total', '$125.00');
  await field(page, 'Markup %').fill('250');
  await expect(shownText(page, 'Must be from 0 to 200')).toBeVisible();
  await expectAmount(page, 'Total', '$100.00');
});

for (const timezoneId of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });
    test('valid-until stays on its day', async ({ page }) => {
      await openSeededProject(page, {}, numberedLines(1));
      await page.getByLabel('Valid until', { exact: true }).fill('2027-03-01');
      await button(page, 'More Item 1').click();
      await expectAmount(page, 'Total', '$21.00');
      await page.reload();
      await button(page, 'Preview PDF').click();
      await expect(page.frameLocator('iframe').getByText('1 March 2027')).toBeVisible();
    });
  });
}

test('the catalogue takes own prices, rates and items', async ({ page }) => {
  await tab(page, 'Catalogue').click();
  await field(page, 'Electrical hourly rate').fill('123');
  await field(page, 'Search the catalogue').fill('electric');
  await button(page, /\$123\.00 per hr$/)
    .first()
    .click();
  await field(page, 'My price').fill('99');
  await button(page, 'Save').click();
  await button(page, /\$99\.00 per hr$/).click();
  await button(page, 'Reset').click();
  await expect(button(page, /\$99\.00 per hr$/)).toHaveCount(0);

  await button(page, 'New item').click();
  await field(page, 'Name').fill('Electric widget');
  await field(page, 'Unit price').fill('7');
  await button(page, 'Save').click();
  await tab(page, 'Projects').click();
  await createProject(page);
  await addFromCatalogue(page, 'Electric widget');
  await expectAmount(page, 'Total', '$7.00');

  await button(page, 'Back').click();
  await tab(page, 'Catalogue').click();
  await button(page, /^Electric widget, /).click();
  await button(page, 'Delete').click();
  await answer(page, 'Delete');
  await expect(page.getByText('Electric widget')).toHaveCount(0);
});

test('a list scrolls to its end, and a search starts again from the top', async ({ page }) => {
  await editDatabase(page, (db) => {
    for (let age = 0; age < 60; age++)
      insertProject(db, { title: `Job ${age}`, updatedAt: new Date(2026, 0, 1, -age).toISOString() });
  });
  await page.goto('/');
  await projectRow(page, 'Job 0').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(projectRow(page, 'Job 59')).toBeInViewport({ timeout: 300 });
  }).toPass();
  await field(page, 'Search by client or title').fill('job');
  await expect(projectRow(page, 'Job 0')).toBeInViewport();
});

test('a screen that fails offers a way back', async ({ page }) => {
  await editDatabase(page, (db) => {
    insertProject(db, {}, numberedLines(1));
    db.exec("UPDATE lineItems SET quantity = 'garbled'");
  });
  await page.goto('/');
  await projectRow(page, 'Sample job').click();
  await expect(heading(page, 'Something went wrong')).toBeVisible();
  await button(page, 'Back to projects').click();
  await expect(projectRow(page, 'Sample job')).toBeVisible();
});
