import type { Page } from '@playwright/test';

/** Returns the Latin words of the focused screen that wrap onto a second line. */
export function listBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (node.parentElement.closest('[aria-hidden="true"]')) continue;
      for (const { 0: word, index } of node.textContent.matchAll(/\p{Script=Latin}+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}
