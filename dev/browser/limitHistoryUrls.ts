const MAX_URL_LENGTH = 2000;

/**
 * In a browser, the navigator writes route parameters into the URL. With thousands of plant ids,
 * Chromium then blocks the page for over 100 ms, which a phone does not. Call before rendering.
 */
export function limitHistoryUrls(): void {
  for (const methodName of ['pushState', 'replaceState'] as const) {
    const writeEntry = history[methodName].bind(history);
    history[methodName] = (state, title, url) =>
      writeEntry(state, title, url?.toString().slice(0, MAX_URL_LENGTH));
  }
}
