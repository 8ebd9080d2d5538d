import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../Button';
import { Notice } from './Notice';

interface QueryErrorNoticeProps {
  query: Pick<UseQueryResult, 'isFetching' | 'refetch'>;
  title: string;
  message?: string;
}

/** The failure of a query without which the rest of the screen still works. */
export function QueryErrorNotice({ query, ...texts }: QueryErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice icon="alert-circle-outline" tone="danger" {...texts}>
      <Button
        variant="text"
        tone="danger"
        label={t('common.retry')}
        isDisabled={query.isFetching}
        onPress={() => void query.refetch()}
      />
    </Notice>
  );
}
