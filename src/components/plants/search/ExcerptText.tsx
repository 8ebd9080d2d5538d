import type { ReactElement } from 'react';
import type { LabelledExcerpt } from '../../../hooks/search/useExcerpt';
import { Text } from '../../ui/Text';

/** Names what matched a search, and emphasises the matched text. */
export function ExcerptText({
  origin,
  label,
  prefix,
  match,
  suffix,
}: LabelledExcerpt): ReactElement {
  // The label of a log or photo includes its date, and fills most of a line.
  const separator = typeof origin === 'string' ? ' · ' : '\n';
  return (
    <Text variant="caption" color="textSecondary">
      {label + separator + prefix}
      <Text variant="label">{match}</Text>
      {suffix}
    </Text>
  );
}
