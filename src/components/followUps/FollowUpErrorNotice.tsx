import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFollowUps } from '../../hooks/followUps/useFollowUps';
import { Button } from '../ui/Button';
import { Notice } from '../ui/feedback/Notice';

/** Shown in place of the follow-ups when their query has failed. */
export function FollowUpErrorNotice(): ReactElement {
  const { t } = useTranslation();
  const { isFetching, refetch } = useFollowUps();
  return (
    <Notice
      icon="alert-circle-outline"
      tone="danger"
      title={t('followUps.loadFailed')}
      message={t('failure.loadMessage')}
    >
      <Button
        variant="text"
        tone="danger"
        label={t('common.retry')}
        isDisabled={isFetching}
        onPress={() => void refetch()}
      />
    </Notice>
  );
}
