/**
 * Runs in the page. Sets click timestamps independently of the speed of the machine:
 * two `click` calls are separate taps, and a `dblclick` is a double tap.
 */
export function emulateClickTiming(): void {
  let timeStamp = 0;
  addEventListener(
    'click',
    (event) => {
      timeStamp += event.detail === 2 ? 150 : 1000;
      Object.defineProperty(event, 'timeStamp', { value: timeStamp });
    },
    { capture: true },
  );
}
