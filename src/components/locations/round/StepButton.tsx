import type { ReactElement } from 'react';
import { useHasElapsed } from '../../../hooks/ui/useHasElapsed';
import { Button, type ButtonProps } from '../../ui/Button';

const ENABLE_DELAY_MS = 500;

/**
 * The main button of each step is where the previous one was. It starts disabled, so that a repeated
 * tap cannot water a location that the user has not seen, however long the save took.
 */
export function StepButton(props: Omit<ButtonProps, 'isDisabled'>): ReactElement {
  const isEnabled = useHasElapsed(ENABLE_DELAY_MS);
  return <Button {...props} isDisabled={!isEnabled} />;
}
