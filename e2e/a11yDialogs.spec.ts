import type { Page } from '@playwright/test';

import { answer, button, chip, field, heading, openApp, question, tab } from './steps/app';
import { pickFiles } from './steps/photos';
import { COMPANY, LINE, LINES, openEditor, PROJECT, testOnSite, TITLE } from './steps/onSite';
import { enterSizes, reviewNewProject, seen } from './steps/review';
import { insertTemplateRow, templateRow } from './steps/templates';
import { editDatabase } from './support/database';
import { expect } from './support/test';

const dialog = (page: Page) => page.getByRole('dialog');

async function close(page: Page, label: string) {
  await button(dialog(page), label).click();
  await expect(dialog(page)).toBeHidden();
}

testOnSite('the editor’s dialogs and sheets are usable on site', async (page, check) => {
  await openEditor(page);
  await button(page, 'Edit project details').click();
  await button(page, /^Currency: /).click();
  await check('Project details');
  await close(page, 'Cancel');

  await button(page, 'Status: Draft').click();
  await button(dialog(page), 'Sent').hover();
  await check('Status');
  await close(page, 'Close');

  await button(page, 'Add item').click();
  await button(dialog(page), /, .*\$/)
    .first()
    .waitFor();
  await check('Add item');
  await close(page, 'Close');

  await button(page, `Options for ${LINE}`).click();
  await check('Line options');

  await button(page, 'Share').click();
  await question(page).waitFor();
  await check('Unmeasured lines');
  await answer(page, 'Cancel');

  await button(page, 'Save as template').click();
  await check('Save as template');
  await close(page, 'Cancel');

  await button(page, 'Delete project').click();
  await question(page).waitFor();
  await check('Delete project');
});

testOnSite('the template screens and dialogs are usable on site', async (page, check) => {
  const projectId = await openEditor(page);
  const id = await editDatabase(page, (db) => insertTemplateRow(db, { name: TITLE, currency: 'GBP' }, LINES));
  await page.goto(`/project/${projectId}`);
  await button(page, 'Insert template').click();
  await templateRow(page, TITLE).waitFor();
  await check('Template picker');
  await templateRow(page, TITLE).click();
  await button(page, 'Insert').waitFor();
  await check('Insert template');

  await page.goto(`/template/${id}`);
  await button(page, 'Use').waitFor();
  await check('Template editor');
  await button(page, 'Use').click();
  await button(page, 'Create project').waitFor();
  await check('Use template');

  await page.goto('/template/starters');
  await button(page, 'Add all').waitFor();
  await check('Starter templates');
});

testOnSite('the review’s dialogs are usable on site', async (page, check) => {
  await openApp(page, COMPANY);
  await reviewNewProject(page, { ...PROJECT, trade: 'painting' }, [[seen('interior_room')]]);
  await button(page, /^Price of /)
    .first()
    .click();
  await check('Price');
  await close(page, 'Cancel');

  await button(page, /^Measure /)
    .first()
    .click();
  await chip(page, 'Feet').click();
  const sizes = { Length: '1240.5', Width: '310.25', Height: '12', 'Height, inches': '10.5' };
  await enterSizes(page, sizes);
  await button(page, 'Add another room').click();
  await enterSizes(page, sizes);
  await check('Measure');
  await button(page, 'Cancel').click();
  await check('Discard');
  await answer(page, 'Discard');

  await button(page, 'Photo 1').click();
  await check('Enlarged photo');
});

testOnSite('the catalogue’s dialogs are usable on site', async (page, check) => {
  await openApp(page, COMPANY);
  await tab(page, 'Catalogue').click();
  await button(page, /, .*\$/)
    .first()
    .click();
  await check('My price');
  await close(page, 'Cancel');

  await button(page, 'New item').click();
  await field(page, 'Unit price').fill('9999999999');
  await check('New item');
});

testOnSite('empty and error states are usable on site', async (page, check) => {
  await openApp(page, COMPANY);
  await check('No projects');
  await tab(page, 'Templates').click();
  await heading(page, 'No templates yet').waitFor();
  await check('No templates');
  await field(page, 'Search by name or item').fill(TITLE);
  await heading(page, 'Nothing matches').waitFor();
  await check('No matches');

  await page.goto('/project/gone');
  await heading(page, 'This cannot be opened').waitFor();
  await check('Cannot open');

  const id = await reviewNewProject(page, PROJECT, [null]);
  await heading(page, 'Every photo failed').waitFor();
  await check('Every photo failed');

  await page.goto(`/project/${id}/capture`);
  await pickFiles(page, [{ name: `${TITLE}.jpg`, buffer: Buffer.from(LINE) }]);
  await button(page, 'Dismiss').waitFor();
  await check('Refused photo');
});
