import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useErrorLog } from '../../hooks/errorLog/useErrorLog';
import { RowCard } from '../ui/layout/Card';
import { ListRow } from '../ui/layout/ListRow';
import { Section } from '../ui/layout/Section';

export function ErrorLogSection(): ReactElement {
  const { t } = useTranslation();
  const { entryCount, isSharing, shareLog } = useErrorLog();
  return (
    <Section label={t('errorLog.title')}>
      <RowCard>
        {entryCount === 0 ? (
          <ListRow
            icon="check-circle-outline"
            label={t('errorLog.emptyTitle')}
            description={t('errorLog.emptyMessage')}
          />
        ) : (
          <ListRow
            icon="file-document-alert-outline"
            label={t('errorLog.share')}
            value={t('errorLog.count', { count: entryCount })}
            description={t('errorLog.description')}
            isDisabled={isSharing}
            onPress={shareLog}
          />
        )}
      </RowCard>
    </Section>
  );
}
