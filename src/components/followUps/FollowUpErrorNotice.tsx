import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUps } from '../../hooks/followUps/useFollowUps';
import { QueryErrorNotice } from '../ui/feedback/QueryErrorNotice';

/** Shown in place of the follow-ups when their query has failed. */
export function FollowUpErrorNotice(): ReactElement {
  const { t } = useTranslation();
  const query = useFollowUps();
  return (
    <QueryErrorNotice
      query={query}
      title={t('followUps.loadFailed')}
      message={t('failure.loadMessage')}
    />
  );
}
