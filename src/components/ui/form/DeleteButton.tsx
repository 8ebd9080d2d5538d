import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '../Button';

/** Ends the form or sheet of a stored record. */
export function DeleteButton(
  props: Pick<ButtonProps, 'label' | 'isBusy' | 'onPress'>,
): ReactElement {
  return <Button variant="tinted" tone="danger" icon="trash-can-outline" {...props} />;
}
