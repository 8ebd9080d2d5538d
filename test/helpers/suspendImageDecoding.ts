/** Runs in the page. Every later photo operation stays pending, and so keeps its progress visible. */
export function suspendImageDecoding() {
  window.createImageBitmap = () => new Promise(() => undefined);
}
