import { injectQueryFault } from '../helpers/injectQueryFault';
import type { ScreenDriver } from './screenshotTest';

/** Captures the open screen, whose query fails, and then a retry that stays pending. */
export async function captureQueryStates(
  { page, t, findByRole, pressButton, captureScreen }: ScreenDriver,
  name: string,
) {
  await findByRole('button', t('common.retry')).waitFor();
  await captureScreen(`${name}-query-error`);
  await page.evaluate(injectQueryFault, { state: 'loading' });
  await pressButton(t('common.retry'));
  await captureScreen(`${name}-loading`);
}
