import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { sizes } from '../../theme';

const CONTROLS = [
  'a[href], button, input, select, textarea',
  ...['button', 'checkbox', 'link', 'radio', 'switch', 'tab'].map((role) => `[role="${role}"]`),
].join();

/** Axe cannot run in a frame that forbids scripts, so a frame's document needs a call of its own. */
export async function seriousFindings(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().options({ iframes: false }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`));
}

export async function smallControls(page: Page) {
  const controls = await page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll((all: HTMLElement[]) =>
      all.map((one) => ({
        name: one.ariaLabel ?? one.textContent,
        width: one.offsetWidth,
        height: one.offsetHeight,
      })),
    );
  expect(controls).not.toEqual([]);
  return controls.filter(({ width, height }) => Math.min(width, height) < sizes.touch);
}

/** Text and controls that reach past the screen or past a box around them, unless that box scrolls sideways. */
export const sidewaysOverflow = (page: Page) =>
  page.evaluate((controls) => {
    function spills(element: Element) {
      const { left, right } = element.getBoundingClientRect();
      const { textOverflow } = getComputedStyle(element);
      const isText = element.matches('div[dir]') && textOverflow !== 'ellipsis';
      if (isText && element.scrollWidth > element.clientWidth + 1) return true;
      for (let outer = element.parentElement; outer; outer = outer.parentElement) {
        const { overflowX, display } = getComputedStyle(outer);
        if (overflowX === 'auto') return false;
        const box = outer.getBoundingClientRect();
        if (display !== 'contents' && (left < box.left - 1 || right > box.right + 1)) return true;
      }
      return false;
    }
    return [...document.querySelectorAll(`div[dir], ${controls}`)]
      .filter((element) => element.checkVisibility({ opacityProperty: true, visibilityProperty: true }))
      .filter(spills)
      .map((element) => element.ariaLabel ?? element.textContent);
  }, CONTROLS);

/** Those of the frontmost layer that no scrolling brings out from under a bar, a floating button or the edge. */
export const coveredControls = (page: Page, controls = CONTROLS) =>
  page.evaluate((selector) => {
    const layer = document.querySelector('[role=alertdialog]') ?? document.querySelector('[role=dialog]');
    const isReachable = (control: Element) =>
      (['start', 'center'] as const).some((block) => {
        control.scrollIntoView({ block, inline: 'center' });
        // A script can scroll boxes that a finger cannot.
        for (let outer = control.parentElement; outer; outer = outer.parentElement)
          if (getComputedStyle(outer).overflowY !== 'auto') outer.scrollTop = 0;
        const { left, top, width } = control.getBoundingClientRect();
        return control.contains(document.elementFromPoint(left + width / 3, top + 20));
      });
    return [...(layer ?? document).querySelectorAll(selector)]
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true], [disabled]'))
      .filter((control) => !isReachable(control))
      .map((control) => control.ariaLabel);
  }, controls);

/** Numbers and everyday words that are split over two lines, and numbers that their field or an ellipsis cuts. */
export const brokenText = (page: Page) =>
  page.evaluate(() => {
    const UNSPLITTABLE = /\d[\d.,]*\d|(?<![\p{L}.@-])\p{L}{2,12}(?![\p{L}.@-])/gu;
    const broken = [...document.querySelectorAll<HTMLInputElement>('input[inputmode=decimal]')]
      .filter((input) => input.scrollWidth > input.clientWidth + 1)
      .map(({ value }) => value);
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      const box = text.parentElement;
      if (!box?.checkVisibility()) continue;
      const { right, bottom } = box.getBoundingClientRect();
      for (const { 0: word, index } of text.textContent?.matchAll(UNSPLITTABLE) ?? []) {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + word.length);
        const parts = [...range.getClientRects()];
        const isSplit = new Set(parts.map(({ top }) => top)).size > 1;
        const isCut = parts.some((part) => part.right > right + 1 || part.top >= bottom);
        // Only the user's own long names may end in an ellipsis.
        if (isSplit || (isCut && (text.textContent?.length ?? 0) < 30)) broken.push(word);
      }
    }
    return broken;
  });

/** Sets the browser's font size, which the app follows as it does a phone's text size. It holds from the next load. */
export async function scaleText(page: Page, scale: number) {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 16 * scale } });
}
