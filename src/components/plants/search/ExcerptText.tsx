import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Excerpt } from '../../../utils/domain/search/findExcerpt';
import { Text } from '../../ui/Text';

/** Names the field that matched a search, and emphasises the matched text. */
export function ExcerptText({ field, prefix, match, suffix }: Excerpt): ReactElement {
  const { t } = useTranslation();
  const fieldLabel = t(`fields.${field}`);
  return (
    <Text variant="caption" color="textSecondary">
      {`${fieldLabel} · ${prefix}`}
      <Text variant="label">{match}</Text>
      {suffix}
    </Text>
  );
}
