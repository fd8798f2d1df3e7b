import type { Page } from '@playwright/test';

/** Enlarges the text on the page and nothing else, as a phone's largest font setting does. */
export const doubleTheText = (page: Page) =>
  page.evaluate(() => {
    const texts = [...document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea')];
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return {
        fontSize: `${2 * parseFloat(fontSize)}px`,
        lineHeight: `${2 * parseFloat(lineHeight)}px`,
      };
    });
    texts.forEach((text, index) => Object.assign(text.style, sizes[index]));
  });

/**
 * The texts that pass the left or right edge of the window. The app never scrolls sideways as a
 * whole, so these are cut off. Strips that scroll and lines that end in an ellipsis do not count.
 */
export const textOffTheSides = (page: Page) =>
  page.evaluate(() => {
    const isMeant = (element: Element | null): boolean => {
      if (!element) return false;
      const { overflowX, textOverflow } = getComputedStyle(element);
      return overflowX === 'auto' || textOverflow === 'ellipsis' || isMeant(element.parentElement);
    };
    const found = [];
    const range = document.createRange();
    const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let text = texts.nextNode(); text; text = texts.nextNode()) {
      range.selectNode(text);
      const { left, right } = range.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !isMeant(text.parentElement)) {
        found.push(text.textContent);
      }
    }
    return found;
  });
