/*
 * A phone keeps the layout of a covered screen. In a browser the stack navigator gives it
 * `display: none`, so FlashList measures every row as 0 high and mounts them all.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * On a phone, a gesture leaves scrolling alone until it activates. In a browser, Gesture Handler
 * disables touch scrolling on its view: a row of the list, or the month grid.
 */
[style*='touch-action: none']:is([tabindex], :has(button)):not([role='dialog'] *) {
  touch-action: pan-y !important;
}

/* The container of an input draws its focus indicator. */
input,
textarea {
  outline: none;
}
