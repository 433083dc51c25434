import AxeBuilder from '@axe-core/playwright';

import {
  addFromCatalogue,
  answer,
  button,
  chip,
  expectAmount,
  expectLines,
  field,
  heading,
  lineRow,
  openApp,
  question,
  shownText,
} from './steps/app';
import {
  addToEstimate,
  checkbox,
  enterSizes,
  jobCard,
  jobTick,
  reviewNewProject,
  reviewRun,
  runningTotal,
  seen,
} from './steps/review';
import { insertTemplateRow } from './steps/templates';
import { editDatabase } from './support/database';
import { expect, test } from './support/test';

const PLUMBING = { trade: 'plumbing' } as const;
const PAINTING = { trade: 'painting' } as const;
const TAP_LINES = ['Mixer tap', 'Flexible hoses and stop valves, pair', 'Remove old tap and fit new'];
const ROOM = { Length: '4', Width: '3', Height: '2.4' };
const KITCHEN = [
  'cabinet',
  'benchtop',
  'kitchen_sink',
  'tap',
  'cooker',
  'range_hood',
  'dishwasher',
  'downlight',
  'power_outlet',
  'wall_tiles',
  'tiled_floor',
  'window',
];

test.describe('review', { tag: '@review' }, () => {
  test.beforeEach(({ page }) => openApp(page));

  test('jobs stand under their photos with bands, and only ticked lines are added', async ({ page }) => {
    const run = [[seen('tap', 0.6, 2), seen('toilet', 0.499)], null, [seen('tap', 0.795), seen('roof')]];
    await reviewNewProject(page, { ...PLUMBING, markupPct: '10', taxPct: '10' }, run);
    await expect(shownText(page, 'Analysis failed on photo 2')).toBeVisible();
    await expect(shownText(page, /no usual job in this trade: Roof/)).toBeVisible();
    await expect(heading(page, /job from photo/)).toHaveText(['1 job from photo 1', '1 job from photo 3']);
    await expect(lineRow(page, 'Mixer tap')).toContainText(
      /Material.*79% Possible.*\$260\.00.*\$130\.00 \/ each/,
    );
    await expect(lineRow(page, 'Toilet suite, close-coupled')).toContainText('49% Unsure');
    await expect(checkbox(page, 'Toilet suite, close-coupled')).not.toBeChecked();
    await expect(runningTotal(page)).toContainText('$641.30');

    await button(page, 'Photo 3').click();
    await expect(page.getByRole('dialog').getByRole('img', { name: 'Photo 3' })).toBeVisible();
    await button(page, 'Close').click();

    await checkbox(page, TAP_LINES[1]!).click();
    await expect(jobTick(page, 'Tap')).toHaveAttribute('aria-checked', 'mixed');
    await checkbox(page, 'Call-out').click();
    await addToEstimate(page);
    await expectLines(page, ['Mixer tap', 'Remove old tap and fit new', 'Attend site (plumber call-out)']);
    await expectAmount(page, 'Total', '$663.99');
    await expect(lineRow(page, 'Mixer tap')).toContainText('79% Possible');
  });

  test('the next draft starts on the last choice and on "my price"', async ({ page }) => {
    await reviewNewProject(page, PLUMBING, [[seen('tap')]]);
    await chip(page, 'Repair dripping tap').click();
    await button(page, /^Price of Tap cartridge/).click();
    await field(page, 'Unit price (each)').fill('-1');
    await expect(button(page, 'Save')).toBeDisabled();
    await field(page, 'Unit price (each)').fill('27,50');
    await page.getByRole('switch', { name: 'Keep as my price' }).click();
    await button(page, 'Save').click();
    await button(page, /^Price of Repair dripping tap/).click();
    await field(page, 'Unit price (each)').fill('100');
    await button(page, 'Save').click();
    await addToEstimate(page);
    await expectAmount(page, 'Total', '$127.50');

    await reviewNewProject(page, PLUMBING, [[seen('tap')]]);
    await expect(chip(page, 'Repair dripping tap')).toBeChecked();
    await expect(runningTotal(page)).toContainText('$90.50');
  });

  test('one measurement fills in a room, and a shared lot goes in once', async ({ page }) => {
    await reviewNewProject(page, PAINTING, [[seen('interior_room'), seen('door', 0.8)]]);
    await expect(jobCard(page, 'Door')).toContainText('Included above');
    await button(page, 'Measure Interior wall paint').click();
    await enterSizes(page, { ...ROOM, Height: '0.1' });
    await expect(shownText(page, /take up all of the wall/)).toBeVisible();
    await expect(button(page, 'Set quantities')).toBeDisabled();
    await enterSizes(page, ROOM);
    await expect(page.getByRole('dialog')).toContainText(/Wall area30\.26 m²Interior wall paint7 L/);
    await button(page, 'Set quantities').click();
    await expect(field(page, 'Quantity of Paint walls, two coats')).toHaveValue('30.26');
    await addToEstimate(page);
    await expect(button(page, /^Measure /)).toHaveCount(0);
    await expectAmount(page, 'Total', '$604.12');
  });

  test('the editor measures a whole job in feet, and remembers them for a catalogue line', async ({
    page,
  }) => {
    await reviewNewProject(page, PAINTING, [[seen('interior_room')]]);
    await addToEstimate(page);
    await button(page, 'Measure Paint walls, two coats').click();
    await chip(page, 'Feet').click();
    await button(page, 'Fewer Windows').click();
    await enterSizes(page, { Length: '12', Width: '10', Height: '8' });
    await button(page, 'Set quantities').click();
    await expect(field(page, 'Quantity of Fill, sand and mask walls')).toHaveValue('30.75');

    await page.reload();
    await expect(field(page, 'Quantity of Interior wall paint')).toHaveValue('7');
    await addFromCatalogue(page, 'Ceiling paint');
    await button(page, 'Measure Ceiling paint').click();
    await expect(chip(page, 'Feet')).toBeChecked();
    await chip(page, 'Quantity').click();
    await enterSizes(page, { Quantity: '2.5' });
    await button(page, 'Set quantities').click();
    await expect(field(page, 'Quantity of Ceiling paint')).toHaveValue('2.5');
  });

  test('a measured job can be measured again, and inches do not follow it into metres', async ({ page }) => {
    await reviewNewProject(page, PAINTING, [[seen('interior_room')]]);
    await addToEstimate(page);
    await button(page, 'More Interior wall paint').click();
    await button(page, 'Options for Interior wall paint').click();
    await button(page, 'Measure again').click();
    await chip(page, 'Feet').click();
    await enterSizes(page, { ...ROOM, 'Length, inches': '6' });
    await chip(page, 'Metres').click();
    await button(page, 'Add another room').click();
    await chip(page, 'Area').click();
    await enterSizes(page, { 'Total area': '10' });
    await button(page, 'Set quantities').click();
    await expect(field(page, 'Quantity of Paint walls, two coats')).toHaveValue('40.26');
  });

  test('a dozen jobs are a checklist, from which two take four taps', async ({ page }) => {
    await reviewNewProject(page, { trade: 'general' }, [
      KITCHEN.map((label, rank) => seen(label, 0.98 - rank / 20)),
    ]);
    await expect(heading(page, '12 jobs from photo 1')).toBeVisible();
    await button(page, 'Untick all').click();
    await jobTick(page, 'Tap').click();
    await jobTick(page, 'Dishwasher').click();
    await expect(jobCard(page, 'Tap')).toContainText('Mixer tap (material)1 each × $130.00');
    expect(
      (await new AxeBuilder({ page }).analyze()).violations.filter(({ impact }) => impact !== 'moderate'),
    ).toEqual([]);
    await addToEstimate(page);
    await expect(button(page, /^Options for /)).toHaveCount(5);
  });

  test('a missed item is added in place, and a half-typed quantity counts', async ({ page }) => {
    await reviewNewProject(page, PLUMBING, [[seen('tap')]]);
    await addFromCatalogue(page, 'Bathroom basin');
    await expect(lineRow(page, 'Bathroom basin')).toBeInViewport();
    await field(page, 'Quantity of Bathroom basin').fill('0');
    await button(page, 'Add to estimate').click();
    await expect(shownText(page, 'Correct the marked field first.')).toBeVisible();
    await field(page, 'Quantity of Bathroom basin').fill('3');
    // A dispatched click leaves the focus in the field, as a tap does with the keyboard up.
    await button(page, 'Add to estimate').dispatchEvent('click');
    await expectAmount(page, 'Total', '$715.00');
  });

  test('the draft outlasts a reload, and leaving asks before edits are lost', async ({ page }) => {
    await reviewNewProject(page, PLUMBING, [[seen('tap')]]);
    await page.reload();
    await button(page, 'More Replace tap jobs').click();
    await expect(runningTotal(page)).toContainText('$530.00');
    await button(page, 'Back').click();
    await answer(page, 'Keep editing');
    await expect(runningTotal(page)).toContainText('$530.00');
    await button(page, 'Back').click();
    await answer(page, 'Discard');
    await expect(heading(page, 'Review suggestions')).toBeHidden();
    await expect(question(page)).toBeHidden();
  });

  test('analysing again neither changes nor repeats a line', async ({ page }) => {
    const id = await reviewNewProject(page, PLUMBING, [[seen('tap')]]);
    await addToEstimate(page);
    await reviewRun(page, id, [[seen('tap', 0.99, 3)]]);
    await expect(jobCard(page, 'Tap')).toContainText('Already in the estimate');
    await button(page, 'Add nothing').click();
    await expectLines(page, TAP_LINES);
    await expectAmount(page, 'Total', '$265.00');
    await page.goto(`/project/${id}/review`);
    await expect(heading(page, 'No photos to review')).toBeVisible();
  });

  test("the user's template takes the place of the built-in job, once for two things", async ({ page }) => {
    const lines = [{ name: 'Basin and mixer set', unitPrice: '400' }];
    const template = { ...PLUMBING, name: 'Basin and tap swap', currency: 'GBP' } as const;
    await editDatabase(page, (db) => insertTemplateRow(db, template, lines));
    await reviewNewProject(page, PLUMBING, [[seen('tap'), seen('basin', 0.7)]]);
    await expect(jobCard(page, 'Tap')).toContainText('This template was saved in GBP');
    await expect(jobCard(page, 'Basin')).toContainText('in the draft already');
    await addToEstimate(page);
    await expectLines(page, ['Basin and mixer set']);
  });

  test('nothing recognised and every photo failed are told apart', async ({ page }) => {
    await reviewNewProject(page, PLUMBING, [null, null]);
    await expect(heading(page, 'Every photo failed')).toBeVisible();
    await expect(shownText(page, /^Analysis failed on photo [12]$/)).toHaveCount(2);

    await reviewNewProject(page, { ...PLUMBING, title: 'Bare wall' }, [[seen('tap', 0.249)]]);
    await expect(heading(page, 'Nothing recognised — add items manually')).toBeVisible();
    await button(page, 'Add items manually').click();
    await expect(heading(page, 'Bare wall')).toBeVisible();
  });
});
