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

/** Does what a phone's text size setting does. Icons keep their size there too. */
export const doubleText = (page: Page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir], input, textarea')]
      .map((element) => ({ element, style: getComputedStyle(element) }))
      .filter(({ style }) => style.fontFamily.includes('Roboto-'))
      .map(({ element, style }) => ({ element, size: parseFloat(style.fontSize) }));
    for (const { element, size } of texts) element.style.fontSize = `${2 * size}px`;
    return texts.length;
  });
