import {
  addItem,
  button,
  createProject,
  expectAmount,
  expectLines,
  field,
  heading,
  lineRow,
  openApp,
  projectRow,
  setRates,
  shownText,
  swipeLeft,
} from './steps/app';
import { numberedLines, openSeededProject } from './support/seed';
import { expect, test } from './support/test';

// Checks 3, 4, 6, 7, 8 and 12 stand with the features that they exercise.
test.describe('acceptance', { tag: '@acceptance' }, () => {
  test('1: a fresh install with no network shows company setup, then an empty list', async ({
    page,
    context,
  }) => {
    await page.goto('/');
    await expect(heading(page, 'Company setup')).toBeVisible();
    await context.setOffline(true);
    await expect(page.getByText(/sign in|log in|account|password/i)).toHaveCount(0);
    await button(page, 'Save').click();
    await expect(page.getByRole('alert').getByText('Required')).toBeVisible();
    await field(page, 'Company name').fill('Sample Trades');
    await button(page, 'Save').click();
    await expect(heading(page, 'No projects yet')).toBeVisible();
  });

  test('2: markup and tax are worked out', async ({ page }) => {
    await openApp(page);
    await createProject(page);
    await addItem(page, 'Tap', '2', '50.00');
    await addItem(page, 'Hose', '3', '10.00');
    await setRates(page, '10', '10');
    await expectAmount(page, 'Subtotal', '$130.00');
    await expectAmount(page, 'Markup', '$13.00');
    await expectAmount(page, 'Taxable amount', '$143.00');
    await expectAmount(page, 'Tax', '$14.30');
    await expectAmount(page, 'Total', '$157.30');
  });

  test('5: a dragged order is kept, and deleting a line updates the totals', async ({ page }) => {
    await openApp(page);
    await openSeededProject(page, {}, numberedLines(3));
    const first = await lineRow(page, 'Item 1').boundingBox();
    await lineRow(page, 'Item 3').getByTestId('drag-handle').hover();
    await page.mouse.down();
    await expect(lineRow(page, 'Item 3')).toHaveCSS('background-color', 'rgb(243, 250, 234)');
    await page.mouse.move(30, (first?.y ?? 0) - 10, { steps: 30 });
    await page.mouse.up();
    await expectLines(page, ['Item 3', 'Item 1', 'Item 2']);

    await button(page, 'Back').click();
    await expect(projectRow(page, 'Sample job')).toBeVisible();
    await page.reload();
    await projectRow(page, 'Sample job').click();
    await expectLines(page, ['Item 3', 'Item 1', 'Item 2']);
    await expectAmount(page, 'Total', '$34.50');

    await swipeLeft(page, lineRow(page, 'Item 1'));
    await expectLines(page, ['Item 3', 'Item 2']);
    await expectAmount(page, 'Total', '$24.00');
  });

  test('9: yen show no decimals', async ({ page }) => {
    await openApp(page);
    await createProject(page, { currency: 'JPY' });
    await addItem(page, 'Tap', '2', '1500');
    await expectAmount(page, 'Total', '¥3,000');
  });

  test('10: a quantity of 0 shows an error and disables Save', async ({ page }) => {
    await openApp(page);
    await createProject(page);
    await addItem(page, 'Tap', '2', '50');
    await button(page, 'Edit Tap').click();
    await expect(button(page, 'Save')).toBeEnabled();
    await field(page, 'Quantity').fill('0');
    await expect(shownText(page, 'Must be more than 0 and at most 1,000,000')).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  });

  test('11: a Sent project can be Declined from the menu, but not Accepted', async ({ page }) => {
    await openApp(page);
    await createProject(page);
    await button(page, 'Status: Draft').click();
    await button(page, 'Sent').click();
    await button(page, 'Status: Sent').click();
    await expect(button(page, 'Declined')).toBeVisible();
    await expect(button(page, 'Accepted')).toHaveCount(0);
    await button(page, 'Declined').click();
    await expect(button(page, 'Status: Declined')).toBeVisible();
  });
});
