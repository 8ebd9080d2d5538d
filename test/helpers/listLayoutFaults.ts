import type { Page } from '@playwright/test';
import { MIN_TOUCH_SIZE } from '../../src/constants/theme';

// The `list…` functions that take elements run in the page, so they cannot share code.

/** A screen below the focused one stays mounted, with `aria-hidden`. So does an icon's glyph. */
const EXPOSED = ':visible:not([aria-hidden="true"], [aria-hidden="true"] *)';
const CONTROL_ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = `:is(input, textarea, ${CONTROL_ROLES.map((role) => `[role="${role}"]`)})`;
/** react-native-web gives each outermost `Text` a `dir` attribute. */
const TEXT_SELECTOR = '[dir="auto"]:not(input, textarea)';

function listBrokenWords(texts: Element[]) {
  const brokenWords = [];
  for (const text of texts) {
    const walker = document.createTreeWalker(text, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      for (const { 0: word, index } of node.textContent.matchAll(/[\p{Script=Latin}\d]+/gu)) {
        const range = document.createRange();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) brokenWords.push(`Broken word: ${word}`);
      }
    }
  }
  return brokenWords;
}

function listCutOffTexts(texts: Element[]) {
  /** A glyph may be taller than its line, so only a hidden half line counts. */
  function isTruncated(text: Element) {
    const { overflowX, fontSize } = getComputedStyle(text);
    const hiddenWidth = text.scrollWidth - text.clientWidth;
    const hiddenHeight = text.scrollHeight - text.clientHeight;
    return overflowX !== 'visible' && (hiddenWidth > 1 || hiddenHeight > parseFloat(fontSize) / 2);
  }

  /** True if an ancestor hides a part of `text` that no scrolling along `axis` can reveal. */
  function isClipped(text: Element, axis: 'X' | 'Y') {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    const bounds = text.getBoundingClientRect();
    for (let parent = text.parentElement; parent; parent = parent.parentElement) {
      const overflow = getComputedStyle(parent)[`overflow${axis}`];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      if (overflow === 'visible') continue;
      const clip = parent.getBoundingClientRect();
      const isOutside = bounds[end] <= clip[start] || bounds[start] >= clip[end];
      if (isOutside) return false;
      if (bounds[start] < clip[start] - 1 || bounds[end] > clip[end] + 1) return true;
    }
    return false;
  }

  return texts
    .filter((text) => isTruncated(text) || isClipped(text, 'X') || isClipped(text, 'Y'))
    .map((text) => `Cut-off text: ${text.textContent}`);
}

function listUnlabelledControls(controls: HTMLElement[]) {
  // An icon's glyph is a private-use character.
  const hasLabel = (control) => /[\p{L}\p{N}]/u.test(control.ariaLabel ?? control.textContent);
  return controls
    .filter((control) => !hasLabel(control))
    .map((control) => `Control without a label: ${control.cloneNode().outerHTML}`);
}

function listSmallTargets(controls: HTMLElement[], minSize: number) {
  return controls
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(
      ({ offsetWidth, offsetHeight, ariaLabel, textContent }) =>
        `Target of ${offsetWidth} × ${offsetHeight} pt: ${ariaLabel ?? textContent}`,
    );
}

/** Describes each cut-off text, broken word, unlabelled control and small target on the screen. */
export async function listLayoutFaults(page: Page): Promise<string[]> {
  const texts = page.locator(TEXT_SELECTOR + EXPOSED);
  const controls = page.locator(CONTROL_SELECTOR + EXPOSED);
  return [
    ...(await texts.evaluateAll(listCutOffTexts)),
    ...(await texts.evaluateAll(listBrokenWords)),
    ...(await controls.evaluateAll(listUnlabelledControls)),
    ...(await controls.evaluateAll(listSmallTargets, MIN_TOUCH_SIZE)),
  ];
}
